import {
  getSectionFields,
  GRID_SECTIONS,
  SECTION_LABELS,
  type FieldKey,
  type Level,
} from '@coach/core/grid';
import { getFieldSource, type Note, type NoteEdit } from '@coach/core/tasting';
import { createContext, memo, use, useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';
import { Column } from '../../ui/layout';
import { ScreenScrollView } from '../../ui/screen';
import { Section } from '../../ui/section';
import { SPACE } from '../../ui/theme';
import { FieldRow, type FieldRowProps } from './field-row';
import { useSpokenFieldFocus } from './use-spoken-field-focus';

/** Appearance fills a phone's screen. The other sections render after it has been painted. */
const FIRST_RENDER_SECTION_COUNT = 1;

/** Carries the note past GridLayout, so that a call renders no scroll view or section. */
const NoteContext = createContext<Note | null>(null);

function NoteField(props: Pick<FieldRowProps, 'field' | 'onEdit' | 'registerField'>) {
  const note = use(NoteContext);
  return (
    note && (
      <FieldRow
        {...props}
        level={note.level}
        value={note.grid[props.field]}
        source={getFieldSource(note, props.field)}
      />
    )
  );
}

interface GridProps {
  fields: readonly FieldKey[];
  onEdit: (edit: NoteEdit) => void;
  /** Scrolls with the grid, and comes into view when its size changes. */
  header?: ReactNode;
  footer?: ReactNode;
}

interface GridLayoutProps extends GridProps, ReturnType<typeof useSpokenFieldFocus> {
  level: Level;
}

const GridLayout = memo(function GridLayout({
  level,
  fields,
  onEdit,
  header,
  footer,
  scrollRef,
  contentRef,
  measureViewport,
  registerField,
}: GridLayoutProps) {
  const sections = GRID_SECTIONS.map((section) => ({
    section,
    sectionFields: getSectionFields(section, level).filter((field) => fields.includes(field)),
  })).filter(({ sectionFields }) => sectionFields.length > 0);
  const renderedCount = useDeferredValue(sections.length, FIRST_RENDER_SECTION_COUNT);
  return (
    <ScreenScrollView ref={scrollRef} onLayout={measureViewport}>
      <View ref={contentRef} collapsable={false} style={{ gap: SPACE.xxl }}>
        {header && (
          <Column
            gap="sm"
            onLayout={() => scrollRef.current?.scrollTo({ y: 0 })}
            style={{ marginBottom: -SPACE.lg }}
          >
            {header}
          </Column>
        )}
        {sections.slice(0, renderedCount).map(({ section, sectionFields }) => (
          <Section key={section} title={SECTION_LABELS[section]} gap="xs">
            {sectionFields.map((field) => (
              <NoteField key={field} field={field} onEdit={onEdit} registerField={registerField} />
            ))}
          </Section>
        ))}
      </View>
      {footer}
    </ScreenScrollView>
  );
});

export function NoteGrid({ note, ...props }: GridProps & { note: Note }) {
  const fieldFocus = useSpokenFieldFocus(note);
  return (
    <NoteContext value={note}>
      <GridLayout level={note.level} {...fieldFocus} {...props} />
    </NoteContext>
  );
}

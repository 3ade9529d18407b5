import { getSectionFields, GRID_SECTIONS, SECTION_LABELS, type FieldKey } from '@coach/core/grid';
import { getFieldSource, type Note, type NoteEdit } from '@coach/core/tasting';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column } from '../../ui/layout';
import { ScreenScrollView } from '../../ui/screen';
import { Section } from '../../ui/section';
import { SPACE } from '../../ui/theme';
import { FieldRow } from './field-row';
import { useSpokenFieldFocus } from './use-spoken-field-focus';

interface NoteGridProps {
  note: Note;
  fields: readonly FieldKey[];
  onEdit: (edit: NoteEdit) => void;
  /** Scrolls with the grid, and comes into view when its size changes. */
  header?: ReactNode;
  footer?: ReactNode;
}

export function NoteGrid({ note, fields, onEdit, header, footer }: NoteGridProps) {
  const { scrollRef, contentRef, measureViewport, registerField } = useSpokenFieldFocus(note);
  const sections = GRID_SECTIONS.map((section) => ({
    section,
    sectionFields: getSectionFields(section, note.level).filter((field) => fields.includes(field)),
  })).filter(({ sectionFields }) => sectionFields.length > 0);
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
        {sections.map(({ section, sectionFields }) => (
          <Section key={section} title={SECTION_LABELS[section]} gap="xs">
            {sectionFields.map((field) => (
              <FieldRow
                key={field}
                field={field}
                level={note.level}
                value={note.grid[field]}
                source={getFieldSource(note, field)}
                onEdit={onEdit}
                registerField={registerField}
              />
            ))}
          </Section>
        ))}
      </View>
      {footer}
    </ScreenScrollView>
  );
}

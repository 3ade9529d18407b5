import { getSectionFields, GRID_SECTIONS, SECTION_LABELS, type FieldKey } from '@coach/core/grid';
import { getFieldSource, type Note, type NoteEdit } from '@coach/core/tasting';
import { View } from 'react-native';
import { ScreenScrollView } from '../../ui/screen';
import { Section } from '../../ui/section';
import { SPACE } from '../../ui/theme';
import { FieldRow } from './field-row';
import { useSpokenFieldFocus } from './use-spoken-field-focus';

interface NoteGridProps {
  note: Note;
  fields: readonly FieldKey[];
  onEdit: (edit: NoteEdit) => void;
}

export function NoteGrid({ note, fields, onEdit }: NoteGridProps) {
  const { scrollRef, contentRef, measureViewport, registerField } = useSpokenFieldFocus(note);
  const sections = GRID_SECTIONS.map((section) => ({
    section,
    sectionFields: getSectionFields(section, note.level).filter((field) => fields.includes(field)),
  })).filter(({ sectionFields }) => sectionFields.length > 0);
  return (
    <ScreenScrollView ref={scrollRef} onLayout={measureViewport}>
      <View ref={contentRef} collapsable={false} style={{ gap: SPACE.xxl }}>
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
    </ScreenScrollView>
  );
}

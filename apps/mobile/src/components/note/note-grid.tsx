import { getSectionFields, GRID_SECTIONS, SECTION_LABELS } from '@coach/core/grid';
import { getFieldSource, type Note, type NoteEdit } from '@coach/core/tasting';
import { View } from 'react-native';
import { ScreenScrollView } from '../../ui/screen';
import { Section } from '../../ui/section';
import { SPACE } from '../../ui/theme';
import { FieldRow } from './field-row';
import { useSpokenFieldFocus } from './use-spoken-field-focus';

interface NoteGridProps {
  note: Note;
  onEdit: (edit: NoteEdit) => void;
}

export function NoteGrid({ note, onEdit }: NoteGridProps) {
  const { scrollRef, contentRef, measureViewport, registerField } = useSpokenFieldFocus(note);
  return (
    <ScreenScrollView ref={scrollRef} onLayout={measureViewport}>
      <View ref={contentRef} collapsable={false} style={{ gap: SPACE.xxl }}>
        {GRID_SECTIONS.map((section) => (
          <Section key={section} title={SECTION_LABELS[section]} gap="xs">
            {getSectionFields(section, note.level).map((field) => (
              <View key={field} ref={(view) => registerField(field, view)} collapsable={false}>
                <FieldRow
                  field={field}
                  level={note.level}
                  value={note.grid[field]}
                  source={getFieldSource(note, field)}
                  onEdit={onEdit}
                />
              </View>
            ))}
          </Section>
        ))}
      </View>
    </ScreenScrollView>
  );
}

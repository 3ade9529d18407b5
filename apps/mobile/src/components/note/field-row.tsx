import {
  FIELD_LABELS,
  isDescriptorField,
  isScaleField,
  MAX_NAME_LENGTH,
  type FieldKey,
  type GridValues,
  type Level,
} from '@coach/core/grid';
import type { FieldSource, NoteEdit } from '@coach/core/tasting';
import { suggestGrapes, suggestPlaces } from '@coach/core/wine';
import isEqual from 'fast-deep-equal';
import Lock from 'lucide-react-native/icons/lock';
import Mic from 'lucide-react-native/icons/mic';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { SUGGESTION_COUNT, SuggestionField } from '../../ui/suggestion-field';
import { Text } from '../../ui/text';
import { MIN_TARGET_SIZE, SPACE } from '../../ui/theme';
import { AromaInput } from './aroma-input';
import { ScaleInput } from './scale-input';
import { VintageInput } from './vintage-input';

export interface FieldRowProps {
  field: FieldKey;
  level: Level;
  value: GridValues[FieldKey];
  source?: FieldSource;
  onEdit: (edit: NoteEdit) => void;
  registerField: (field: FieldKey, view: View | null) => void;
}

function FieldInput({ field, level, value, onEdit }: FieldRowProps) {
  const grid: GridValues = { [field]: value };
  const setValue = (next: GridValues[FieldKey]) => onEdit({ type: 'setField', field, value: next });

  if (isScaleField(field)) {
    return <ScaleInput field={field} level={level} value={grid[field]} onChange={setValue} />;
  }
  if (isDescriptorField(field)) {
    return (
      <AromaInput label={FIELD_LABELS[field]} aromas={grid[field] ?? []} onChange={setValue} />
    );
  }
  if (field === 'vintageGuess') return <VintageInput value={grid[field]} onChange={setValue} />;

  const suggestNames = field === 'grapeGuess' ? suggestGrapes : suggestPlaces;
  return (
    <SuggestionField
      label={FIELD_LABELS[field]}
      isLabelHidden
      value={grid[field] ?? ''}
      onChangeText={setValue}
      getSuggestions={(text) => suggestNames(text, SUGGESTION_COUNT)}
      maxLength={MAX_NAME_LENGTH}
    />
  );
}

/** Memoised by content, because each reading and each write makes new aroma lists. */
export const FieldRow = memo(function FieldRow(props: FieldRowProps) {
  const { field, source, onEdit, registerField } = props;
  const label = FIELD_LABELS[field];
  return (
    <View ref={(view) => registerField(field, view)} collapsable={false}>
      <Row style={styles.header}>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        {source === 'manual' && (
          <IconButton
            label={`Unlock ${label}`}
            icon={Lock}
            colour="accent"
            size={18}
            onPress={() => onEdit({ type: 'unlockField', field })}
          />
        )}
        {source === 'spoken' && (
          <View accessible role="img" aria-label={`${label} set by voice`} style={styles.marker}>
            <Icon glyph={Mic} colour="muted" size={18} />
          </View>
        )}
      </Row>
      <FieldInput {...props} />
    </View>
  );
}, isEqual);

const styles = StyleSheet.create({
  header: { minHeight: MIN_TARGET_SIZE, marginRight: -SPACE.md, marginBottom: -SPACE.xs },
  label: { flex: 1 },
  marker: { width: MIN_TARGET_SIZE, alignItems: 'center' },
});

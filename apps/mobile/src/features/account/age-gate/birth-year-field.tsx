import { MIN_BIRTH_YEAR } from '@coach/core/api';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { getCurrentYear } from '../../../services/clock';
import { Column, Row } from '../../../ui/layout';
import { SelectButton } from '../../../ui/select-button';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { RADIUS, useLayoutMetrics, usePalette } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';

const LABEL = 'Year of birth';
const MIN_CELL_WIDTH = 56;
const MAX_COLUMN_COUNT = 5;

interface BirthYearFieldProps {
  value: number | undefined;
  onChange: (year: number) => void;
}

function YearGrid({ value, onChange }: BirthYearFieldProps) {
  const palette = usePalette();
  const { contentWidth, fontScale } = useLayoutMetrics();
  const columnCount = Math.min(
    MAX_COLUMN_COUNT,
    Math.floor(contentWidth / (MIN_CELL_WIDTH * fontScale)),
  );
  const currentYear = getCurrentYear();
  const years = Array.from(
    { length: currentYear - MIN_BIRTH_YEAR + 1 },
    (_, index) => currentYear - index,
  );
  return (
    <Row role="radiogroup" aria-label={LABEL} wraps>
      {years.map((year) => (
        <Touchable
          key={year}
          role="radio"
          aria-checked={year === value}
          onPress={() => onChange(year)}
          style={[
            styles.cell,
            { width: `${Math.floor(100 / columnCount)}%` },
            year === value && { backgroundColor: palette.accent },
          ]}
        >
          <Text colour={year === value ? 'onAccent' : 'text'}>{year}</Text>
        </Touchable>
      ))}
    </Row>
  );
}

export function BirthYearField({ value, onChange }: BirthYearFieldProps) {
  const [isOpen, setIsOpen] = useState(false);

  function selectYear(year: number) {
    setIsOpen(false);
    onChange(year);
  }

  return (
    <Column gap="xs">
      <Text variant="label">{LABEL}</Text>
      <SelectButton
        label={LABEL}
        valueText={value?.toString()}
        placeholder="Choose a year"
        icon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={LABEL} onClose={() => setIsOpen(false)}>
          <YearGrid value={value} onChange={selectYear} />
        </Sheet>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center', borderRadius: RADIUS },
});

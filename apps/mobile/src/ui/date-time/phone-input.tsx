import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { DateTime } from 'luxon';
import { useState } from 'react';
import { Platform } from 'react-native';
import { Button } from '../button';
import { SelectButton } from '../select-button';
import { Sheet } from '../sheet';
import { usePalette } from '../theme';
import type { DateTimeInputProps } from './input-props';

const MODES = {
  date: { icon: Calendar, valueFormat: 'yyyy-MM-dd', displayFormat: DateTime.DATE_FULL },
  time: { icon: Clock, valueFormat: 'HH:mm', displayFormat: DateTime.TIME_SIMPLE },
};

/** A stored value has Latin digits and Gregorian years, whatever the phone's locale. */
const VALUE_LOCALE = { locale: 'en-GB' };

export function PhoneInput({ label, mode, value, minimum, onChange }: DateTimeInputProps) {
  const palette = usePalette();
  /** The selection in the iOS sheet, which is open while this is set. */
  const [draft, setDraft] = useState<Date>();
  const { icon, valueFormat, displayFormat } = MODES[mode];
  const selected = value ? DateTime.fromISO(value) : undefined;
  const minimumDate = minimum ? DateTime.fromISO(minimum).toJSDate() : undefined;

  function confirmSelection(date: Date) {
    setDraft(undefined);
    onChange(DateTime.fromJSDate(date).toFormat(valueFormat, VALUE_LOCALE));
  }

  function openPicker() {
    const date = selected?.toJSDate() ?? new Date();
    const initialDate = minimumDate && date < minimumDate ? minimumDate : date;
    if (Platform.OS === 'ios') {
      setDraft(initialDate);
      return;
    }
    DateTimePickerAndroid.open({
      mode,
      value: initialDate,
      minimumDate,
      onValueChange: (_event, chosenDate) => confirmSelection(chosenDate),
    });
  }

  return (
    <>
      <SelectButton
        label={label}
        valueText={selected?.toLocaleString(displayFormat)}
        placeholder="Not set"
        icon={icon}
        onPress={openPicker}
      />
      {draft && (
        <Sheet
          title={label}
          onClose={() => setDraft(undefined)}
          footer={<Button label="Done" onPress={() => confirmSelection(draft)} />}
        >
          <DateTimePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={draft}
            minimumDate={minimumDate}
            accentColor={palette.accent}
            onValueChange={(_event, date) => setDraft(date)}
            style={{ alignSelf: 'center' }}
          />
        </Sheet>
      )}
    </>
  );
}

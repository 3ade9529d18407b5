export interface DateTimeInputProps {
  label: string;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` for a date and `HH:mm` for a time. */
  value: string | null;
  /** The earliest date that can be chosen. */
  minimum?: string;
  /** Called only with a complete, valid value. */
  onChange: (value: string) => void;
}

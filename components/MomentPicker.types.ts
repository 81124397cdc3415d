export interface MomentPickerProps {
  label: string;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`. A browser gives an empty text while its field is half typed. */
  value: string;
  onChange: (value: string) => void;
  invalid?: boolean;
}

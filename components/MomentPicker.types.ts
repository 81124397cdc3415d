export interface MomentPickerProps {
  label: string;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`. A browser gives an empty text while its field is half typed. */
  value: string;
  onChange: (value: string) => void;
  invalid?: boolean;
  /** On phones, shown in place of a value that is only where the picker starts. */
  text?: string;
}

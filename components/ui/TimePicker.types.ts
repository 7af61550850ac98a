export interface TimePickerProps {
  label: string;
  mode: 'datetime' | 'time';
  /** Null while a browser's field is only partly filled in. */
  value: Date | null;
  onChange(value: Date | null): void;
  earliest?: Date;
  latest?: Date;
  disabled?: boolean;
}

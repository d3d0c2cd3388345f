export interface TimePickerProps {
  label: string;
  /** An ISO instant, shown and picked in Korean time. */
  value: string;
  onChange: (instant: string) => void;
}

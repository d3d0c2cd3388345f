import type { Month } from '@villa/domain/months';

export interface MonthPickerProps {
  value: Month;
  min: Month;
  max: Month;
  /** Always given a month from `min` to `max`. */
  onChange: (month: Month) => void;
}

import DateTimePicker, {
  type DateTimePickerEvent,
} from '@react-native-community/datetimepicker';
import {
  clampMonth,
  daysInMonth,
  monthOfYear,
  toMonth,
  yearOf,
  type Month,
} from '@villa/domain/months';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { Button } from '@/components/ui/Button';
import { useFormat } from '@/hooks/useFormat';
import { useTheme } from '@/hooks/useTheme';
import type { MonthPickerProps } from './month-picker-props';

// The system's picker works in the phone's own zone, so its dates are made and read there.
function dateIn(month: Month, day: number): Date {
  return new Date(
    yearOf(month),
    monthOfYear(month) - 1,
    Math.min(day, daysInMonth(month)),
    12,
  );
}

/** Neither system has a picker for months alone, so the day is shown and ignored. */
export function MonthPicker({
  value,
  min,
  max,
  onChange,
}: MonthPickerProps): ReactElement {
  const format = useFormat();
  const { dark } = useTheme();
  // iOS draws its wheels in place; Android opens a dialog.
  const inline = Platform.OS === 'ios';
  const [open, setOpen] = useState(false);
  const [day, setDay] = useState(1);

  const pick = ({ type }: DateTimePickerEvent, date?: Date): void => {
    setOpen(false);
    if (type !== 'set' || !date) return;
    setDay(date.getDate());
    onChange(
      clampMonth(toMonth(date.getFullYear(), date.getMonth() + 1), min, max),
    );
  };

  return (
    <>
      {!inline && (
        <Button
          variant="secondary"
          icon="calendar-outline"
          label={format.month(value)}
          onPress={() => setOpen(true)}
        />
      )}
      {(inline || open) && (
        <DateTimePicker
          mode="date"
          display="spinner"
          locale={format.language}
          themeVariant={dark ? 'dark' : 'light'}
          value={dateIn(value, day)}
          minimumDate={dateIn(min, 1)}
          maximumDate={dateIn(max, 31)}
          onChange={pick}
        />
      )}
    </>
  );
}

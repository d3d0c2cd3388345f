import type { ReactElement } from 'react';
import { radius, space, typography } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { fromKoreanClock, toKoreanClock } from '@/utils/korean-clock';
import type { TimePickerProps } from './time-picker-props';

export function TimePicker({
  label,
  value,
  onChange,
}: TimePickerProps): ReactElement {
  const { colors, dark } = useTheme();
  return (
    <input
      type="datetime-local"
      aria-label={label}
      min={toKoreanClock(new Date())}
      // Uncontrolled, because a half-typed date has no value to write back.
      defaultValue={value && toKoreanClock(value)}
      max="9999-12-31T00:00"
      onChange={({ target }) =>
        onChange(
          target.validity.valid && target.value
            ? fromKoreanClock(target.value)
            : '',
        )
      }
      style={{
        minHeight: 48,
        padding: `0 ${space.md}px`,
        border: `1px solid ${colors.inputBorder}`,
        borderRadius: radius.control,
        background: colors.card,
        color: colors.text,
        colorScheme: dark ? 'dark' : 'light',
        font: `${typography.body.fontSize}px system-ui, sans-serif`,
      }}
    />
  );
}

import DateTimePicker, {
  type DateTimePickerEvent,
} from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { useFormat } from '@/hooks/useFormat';
import { useTheme } from '@/hooks/useTheme';
import {
  fromKoreanClock,
  koreanTime,
  toKoreanClock,
} from '@/utils/korean-clock';
import type { TimePickerProps } from './time-picker-props';

type Part = 'date' | 'time';

/** Day and time are picked apart, since Android has no picker for both. */
export function TimePicker({
  label,
  value,
  onChange,
}: TimePickerProps): ReactElement {
  const format = useFormat();
  const { dark } = useTheme();
  const [part, setPart] = useState<Part | null>(null);
  const toggle = (pressed: Part): void =>
    setPart(part === pressed ? null : pressed);
  const pick = ({ type }: DateTimePickerEvent, picked?: Date): void => {
    // Android's picker is a dialog, which would open again for as long as it is drawn.
    if (Platform.OS === 'android') setPart(null);
    if (type === 'set' && picked)
      onChange(fromKoreanClock(toKoreanClock(picked)));
  };
  return (
    <>
      <Row wrap role="group" aria-label={label}>
        <Button
          variant="secondary"
          icon="calendar-outline"
          label={format.date(value)}
          onPress={() => toggle('date')}
        />
        <Button
          variant="secondary"
          icon="time-outline"
          label={koreanTime(value)}
          onPress={() => toggle('time')}
        />
      </Row>
      {part && (
        <DateTimePicker
          mode={part}
          display={Platform.OS === 'ios' ? 'spinner' : 'default'}
          value={new Date(value)}
          minimumDate={part === 'date' ? new Date() : undefined}
          timeZoneName="Asia/Seoul"
          locale={format.language}
          themeVariant={dark ? 'dark' : 'light'}
          onChange={pick}
        />
      )}
    </>
  );
}

import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { TimePicker } from '@/components/consultations/TimePicker';
import { tomorrowMorning } from '@/utils/korean-clock';
import { renderWithProviders } from '../support/render';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

const picker = () => screen.UNSAFE_queryByType('DateTimePicker');

function open(platform, button) {
  jest.replaceProperty(Platform, 'OS', platform);
  const onChange = jest.fn();
  renderWithProviders(
    <TimePicker
      label="Preferred time"
      value="2099-05-03T23:30:00Z"
      onChange={onChange}
    />,
  );
  fireEvent.press(screen.getByText(button));
  return onChange;
}

test('on iOS the wheel stays open, and gives Korean time', () => {
  const onChange = open('ios', '08:30');
  expect(picker().props).toMatchObject({
    mode: 'time',
    timeZoneName: 'Asia/Seoul',
  });
  fireEvent(
    picker(),
    'change',
    { type: 'set' },
    new Date('2099-05-04T10:15:00Z'),
  );
  expect(onChange).toHaveBeenCalledWith('2099-05-04T19:15:00+09:00');
  expect(picker()).not.toBeNull();
});

test('on Android a dismissed dialog closes and changes nothing', () => {
  const onChange = open('android', '4 May 2099');
  expect(picker().props.mode).toBe('date');
  fireEvent(picker(), 'change', { type: 'dismissed' }, new Date());
  expect(onChange).not.toHaveBeenCalled();
  expect(picker()).toBeNull();
});

test('the first suggestion is the next morning in Korea', () => {
  expect(tomorrowMorning(new Date('2026-12-31T15:30:00Z'))).toBe(
    '2027-01-02T10:00:00+09:00',
  );
});

import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { RangeSheet } from '@/components/trends/RangeSheet';
import { renderWithProviders } from '../support/render';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

const picker = () => screen.UNSAFE_queryByType('DateTimePicker' as never);
const pick = (date: Date, type = 'set') =>
  fireEvent(picker()!, 'change', { type }, date);
const dayOf = (date: Date) => [
  date.getFullYear(),
  date.getMonth() + 1,
  date.getDate(),
];

function openSheet(os: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', os);
  const onApply = jest.fn();
  renderWithProviders(
    <RangeSheet
      initial={{ from: '2015-07', to: '2016-01' }}
      lastMonth="2016-02"
      onApply={onApply}
      onClose={jest.fn()}
    />,
  );
  return () => {
    fireEvent.press(screen.getByText(/^Show \d+ months?$/));
    return onApply.mock.lastCall[0];
  };
}

afterEach(() => jest.restoreAllMocks());

it('bounds the wheels on iOS, and stops at 2014-07 even if they run past it', () => {
  const apply = openSheet('ios');
  expect(dayOf(picker()!.props.minimumDate)).toEqual([2014, 7, 1]);
  expect(dayOf(picker()!.props.maximumDate)).toEqual([2016, 2, 29]);
  pick(new Date(2010, 0, 5));
  expect(apply()).toEqual({ from: '2014-07', to: '2016-01' });
});

it('keeps the day wheel where it was left', () => {
  openSheet('ios');
  pick(new Date(2015, 2, 31, 23, 59));
  expect(dayOf(picker()!.props.value)).toEqual([2015, 3, 31]);
});

it('takes one end along with the other, and gives it back', () => {
  const apply = openSheet('ios');
  fireEvent.press(screen.getByText('To Jan 2016'));
  pick(new Date(2015, 0, 1));
  expect(apply()).toEqual({ from: '2015-01', to: '2015-01' });
  pick(new Date(2015, 9, 1));
  expect(apply()).toEqual({ from: '2015-07', to: '2015-10' });
});

it('opens a dialog on Android, and changes nothing when it is dismissed', () => {
  const apply = openSheet('android');
  expect(picker()).toBeNull();
  fireEvent.press(screen.getByText('Jul 2015'));
  pick(new Date(2015, 0, 1), 'dismissed');
  expect(picker()).toBeNull();
  expect(apply().from).toBe('2015-07');

  fireEvent.press(screen.getByText('Jul 2015'));
  pick(new Date(2015, 0, 1));
  expect(apply().from).toBe('2015-01');
});

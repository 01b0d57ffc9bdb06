import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {render, screen} from '@testing-library/react-native';
import {AndroidDatePicker} from './AndroidDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

const getDialogOptions = () => DateTimePickerAndroid.open.mock.calls[0][0];

beforeEach(() => jest.resetAllMocks());

it('opens at local midnight of each day', () => {
  render(<AndroidDatePicker day="2027-01-10" maximumDay="2027-01-31" />);

  expect(getDialogOptions()).toMatchObject({
    value: new Date(2027, 0, 10),
    minimumDate: undefined,
    maximumDate: new Date(2027, 0, 31),
  });
});

it('reports the selected day to the latest callback', () => {
  const onSelect = jest.fn();
  render(<AndroidDatePicker day="2027-01-10" onSelect={jest.fn()} />);
  screen.rerender(<AndroidDatePicker day="2027-01-10" onSelect={onSelect} />);

  getDialogOptions().onValueChange({nativeEvent: {}}, new Date(2027, 0, 3));

  expect(onSelect).toHaveBeenCalledWith('2027-01-03');
});

it('does not reopen when only the callbacks change', () => {
  render(<AndroidDatePicker day="2027-01-10" onSelect={jest.fn()} />);
  screen.rerender(<AndroidDatePicker day="2027-01-10" onSelect={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

it.each(['onDismiss', 'onError'])("reports the dialog's %s as a dismissal", callbackName => {
  const onDismiss = jest.fn();
  render(<AndroidDatePicker day="2027-01-10" onDismiss={onDismiss} />);

  getDialogOptions()[callbackName]();

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

it('closes the dialog when unmounted', () => {
  render(<AndroidDatePicker day="2027-01-10" />).unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});

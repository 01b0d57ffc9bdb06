import {fireEvent, render, screen} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {createI18n} from '../../i18n/createI18n';
import {IosDatePicker} from './IosDatePicker';

function renderPicker() {
  const callbacks = {onSelect: jest.fn(), onDismiss: jest.fn()};
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <SafeAreaInsetsContext value={{top: 0, right: 0, bottom: 0, left: 0}}>
        <IosDatePicker day="2027-01-10" {...callbacks} />
      </SafeAreaInsetsContext>
    </I18nextProvider>,
  );
  return callbacks;
}

function changeCalendarDate(date) {
  fireEvent(screen.UNSAFE_getByProps({displayIOS: 'inline'}), 'change', {
    nativeEvent: {timestamp: date.getTime(), utcOffset: 420},
  });
}

it("shows the calendar's day without selecting it", () => {
  const {onSelect} = renderPicker();

  changeCalendarDate(new Date(2027, 0, 3));

  expect(screen.getByText('Sun, 3 Jan 2027')).toBeOnTheScreen();
  expect(onSelect).not.toHaveBeenCalled();
});

it("selects the calendar's day on Done", () => {
  const {onSelect} = renderPicker();
  changeCalendarDate(new Date(2027, 0, 3));

  fireEvent.press(screen.getByRole('button', {name: 'Done'}));

  expect(onSelect).toHaveBeenCalledWith('2027-01-03');
});

it('dismisses on Close', () => {
  const {onDismiss} = renderPicker();

  fireEvent.press(screen.getByRole('button', {name: 'Close'}));

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

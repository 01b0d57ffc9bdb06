import {fireEvent, render, screen} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {createI18n} from '../i18n/createI18n';
import {BarChartCard} from './BarChartCard';

const PLOT_WIDTH = 300;
const BARS = [
  {label: '07:00', axisLabel: '07', amount: 2_000},
  {label: '08:00', axisLabel: '08', amount: 9_000},
  {label: '09:00', axisLabel: '09', amount: 0},
];

function renderChart() {
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <BarChartCard title="Sales by hour" bars={BARS} />
    </I18nextProvider>,
  );
  const plot = screen.getByRole('adjustable', {name: 'Sales by hour'});
  fireEvent(plot, 'layout', {nativeEvent: {layout: {width: PLOT_WIDTH}}});
  return plot;
}

it('starts with the value of the tallest bar', () => {
  renderChart();

  expect(screen.getByText('08:00 · Rp9,000')).toBeOnTheScreen();
});

it.each([
  [0, '07:00 · Rp2,000'],
  [PLOT_WIDTH - 1, '09:00 · Rp0'],
])('shows the value of the bar at x = %d', (locationX, expectedText) => {
  fireEvent(renderChart(), 'responderGrant', {nativeEvent: {locationX}});

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('keeps the selection when a drag leaves the plot', () => {
  const plot = renderChart();

  fireEvent(plot, 'responderMove', {nativeEvent: {locationX: 10}});
  fireEvent(plot, 'responderMove', {nativeEvent: {locationX: -40}});

  expect(screen.getByText('07:00 · Rp2,000')).toBeOnTheScreen();
});

it.each([
  ['increment', '09:00 · Rp0'],
  ['decrement', '07:00 · Rp2,000'],
])('speaks the adjacent bar after the %s action', (actionName, expectedText) => {
  const plot = renderChart();

  fireEvent(plot, 'accessibilityAction', {nativeEvent: {actionName}});

  expect(plot).toHaveAccessibilityValue({text: expectedText});
});

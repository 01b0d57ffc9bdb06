import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {DelayedButton} from './DelayedButton';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  [399, 0],
  [400, 1],
])('after %i ms, a press calls onPress %i times', (elapsedMilliseconds, expectedCallCount) => {
  const onPress = jest.fn();
  render(<DelayedButton label="Confirm" onPress={onPress} />);
  act(() => jest.advanceTimersByTime(elapsedMilliseconds));

  fireEvent.press(screen.getByRole('button'));

  expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
});

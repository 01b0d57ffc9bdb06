import {act, renderHook} from '@testing-library/react-native';
import {useHasElapsed} from './useHasElapsed';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [399, false],
  [400, true],
])('%i ms into a delay of 400 ms, the result is %s', (elapsedMilliseconds, expected) => {
  const {result} = renderHook(() => useHasElapsed(400));

  act(() => jest.advanceTimersByTime(elapsedMilliseconds));

  expect(result.current).toBe(expected);
});

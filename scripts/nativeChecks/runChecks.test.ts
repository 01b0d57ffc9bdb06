import {runChecks} from './runChecks';

it('passes when no check finds a problem', () => {
  expect(runChecks({First: () => [], Second: () => []}, jest.fn())).toBe(true);
});

it('fails when an earlier check finds a problem', () => {
  expect(runChecks({First: () => ['A problem'], Second: () => []}, jest.fn())).toBe(false);
});

it('reports a check that throws and continues with the next', () => {
  const lines = [];
  const throwError = () => {
    throw new Error('Bundling failed');
  };

  runChecks({First: throwError, Second: () => []}, line => lines.push(line));

  expect(lines).toEqual(['FAIL First', '  Error: Bundling failed', 'PASS Second']);
});

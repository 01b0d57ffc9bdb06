import type {Fault} from '../previewControls';
import {options} from './options';

const faults = [...options.faults];
const hangingCalls: (() => void)[] = [];

export function injectFault(fault: Fault): void {
  faults.push(fault);
}

export function clearFaults(): void {
  faults.length = 0;
  hangingCalls.splice(0).forEach(resumeCall => resumeCall());
}

/** Wraps `implementation` so that a fault injected for `method` applies to it. */
export function withFaults<Args extends unknown[], Result>(
  method: string,
  implementation: (...args: Args) => Promise<Result>,
): (...args: Args) => Promise<Result> {
  return async (...args) => {
    const fault = faults.find(
      candidate =>
        candidate.method === method && args.join(' ').includes(candidate.argumentText ?? ''),
    );
    if (fault?.effect === 'reject') {
      throw new Error(fault.message);
    }
    if (fault?.effect === 'resolve') {
      return fault.result as Result;
    }
    if (fault?.effect === 'hang') {
      await new Promise<void>(resolve => hangingCalls.push(resolve));
    }
    return implementation(...args);
  };
}

import type {ServiceContext} from '../../src/services/serviceContext';
import type {TestClock} from '../platform/testClock';

/** Reads or writes a test's data through the services, while no app has it open. */
export type Seed<Result> = (context: ServiceContext & {clock: TestClock}) => Promise<Result>;

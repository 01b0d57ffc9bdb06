import {DomainError} from '../../models/errors';

export type UnusableDatabaseReason = 'missing' | 'uninitialized' | 'newerVersion' | 'noSchool';

export class UnusableDatabaseError extends DomainError<{reason: UnusableDatabaseReason}> {
  constructor(reason: UnusableDatabaseReason) {
    super('The data directory has no usable database', {reason});
  }
}

import {DomainError} from '../../models/errors';

/** A truncated zip has no entry list, so `unreadable` covers it as well as a file of another type. */
export type InvalidBackupCause =
  'unreadable' | 'notBackup' | 'incomplete' | 'altered' | 'tooLarge' | 'newerVersion';

export class InvalidBackupError extends DomainError<{cause: InvalidBackupCause; finding: string}> {
  /** `finding` is the technical detail, for `npm run backup:verify`. */
  constructor(cause: InvalidBackupCause, finding: string) {
    super('Backup file is not valid', {cause, finding});
  }
}

interface SpaceShortage {
  requiredByteCount: number;
  freeByteCount: number;
}

export class InsufficientSpaceError extends DomainError<SpaceShortage> {
  constructor(shortage: SpaceShortage) {
    super('Free space is insufficient', shortage);
  }
}

export class OperationCancelledError extends DomainError {
  constructor() {
    super('Operation was cancelled', {});
  }
}

export class WrongSourcePasswordError extends DomainError {
  constructor() {
    super('Password does not match the data to be restored', {});
  }
}

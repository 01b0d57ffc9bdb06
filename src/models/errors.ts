/** An expected refusal or failure. `src/i18n/getErrorMessage.ts` translates each subclass. */
export class DomainError<Details extends object = object> extends Error {
  constructor(
    description: string,
    readonly details: Details,
  ) {
    super(`${description}: ${JSON.stringify(details)}`);
  }
}

export type StorageFailure = 'diskFull' | 'corrupt' | 'constraint' | 'io';

export class StorageError extends DomainError<{failure: StorageFailure; cause: string}> {
  constructor(failure: StorageFailure, cause: unknown) {
    super('Storage operation failed', {failure, cause: String(cause)});
  }
}

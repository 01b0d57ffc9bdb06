import {createDeferred} from '../createDeferred';

/** Pass `onOperation` to `interceptSqlite`. A fault affects statements that contain `sqlText`. */
export function createStatementFaults() {
  const faults = new Map<string, () => Promise<void>>();
  return {
    async onOperation(description: string): Promise<void> {
      for (const [sqlText, applyFault] of faults) {
        if (description.includes(sqlText)) {
          await applyFault();
        }
      }
    },

    /** Returns the function that clears the fault. */
    failStatements(sqlText: string, message = 'database or disk is full'): () => void {
      faults.set(sqlText, () => Promise.reject(new Error(message)));
      return () => faults.delete(sqlText);
    },

    /** Returns the function that resumes them. */
    pauseStatements(sqlText: string): () => void {
      const {promise, resolve} = createDeferred();
      faults.set(sqlText, () => promise);
      return resolve;
    },
  };
}

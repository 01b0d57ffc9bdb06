export const IS_LONG_RUN = Boolean(process.env.SANGU_LONG_RUN);

/** Fixed by default, so that a failure repeats. */
export const SEED = Number(process.env.SANGU_SEED ?? 1);

export const TIMEOUT_MILLISECONDS = IS_LONG_RUN ? 3_600_000 : 600_000;

/** Prints the counts that docs/reliability.md records. */
export function printLongRunCounts(label: string, counts: object): void {
  if (IS_LONG_RUN) {
    process.stdout.write(`${label}: ${JSON.stringify(counts)}\n`);
  }
}

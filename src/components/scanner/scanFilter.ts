const UNSEEN_INTERVAL_MILLISECONDS = 1_500;

/** Records that `code` was read at `time`, in milliseconds, and returns whether it is a new scan. */
export type ScanFilter = (code: string, time: number) => boolean;

/** The camera repeats a code while it is in view, so a code counts again only after an absence. */
export function createScanFilter(): ScanFilter {
  const lastReadTimeByCode = new Map<string, number>();
  return (code, time) => {
    const lastReadTime = lastReadTimeByCode.get(code);
    lastReadTimeByCode.set(code, time);
    return lastReadTime === undefined || time - lastReadTime >= UNSEEN_INTERVAL_MILLISECONDS;
  };
}

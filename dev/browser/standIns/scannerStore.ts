type CodeListener = (code: string) => void;

/** One for each mounted scanner view. The last one belongs to the topmost screen. */
const codeListeners: CodeListener[] = [];
const changeListeners = new Set<() => void>();

export function isScannerOpen(): boolean {
  return codeListeners.length > 0;
}

/** Reports that a scanner view was mounted or unmounted. Returns the function that unsubscribes. */
export function subscribeToScanner(listener: () => void): () => void {
  changeListeners.add(listener);
  return () => changeListeners.delete(listener);
}

/** Returns the function that unregisters `listener`. */
export function registerScanner(listener: CodeListener): () => void {
  codeListeners.push(listener);
  changeListeners.forEach(notify => notify());
  return () => {
    codeListeners.splice(codeListeners.indexOf(listener), 1);
    changeListeners.forEach(notify => notify());
  };
}

export function scanCode(code: string): void {
  codeListeners.at(-1)?.(code);
}

export function throwIfError(error: Error | null | undefined): void {
  if (error) {
    throw error;
  }
}

/** Runs an idempotent native `call`, once more if it rejects. Resolves to null if both attempts reject. */
export function attemptTwice<T>(call: () => Promise<T>): Promise<T | null> {
  return call()
    .catch(() => call())
    .catch(() => null);
}

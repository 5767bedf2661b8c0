export function waitForDelay(delayMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

/** Settles like `promise`, or rejects if it is still pending after `timeoutMs`. */
export function addTimeout<T>(promise: Promise<T>, timeoutMs: number): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`promise did not settle in ${timeoutMs} ms`)), timeoutMs);
    void promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Resolves to the value of `promise`, or to null if it rejects or is still pending after `timeoutMs`. */
export function waitForResult<T>(promise: Promise<T>, timeoutMs: number): Promise<T | null> {
  return addTimeout(promise, timeoutMs).catch(() => null);
}

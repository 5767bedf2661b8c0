import { addTimeout } from '@/services/timeouts';

const NATIVE_CALL_TIMEOUT_MS = 3000;

/** Runs an idempotent `operation`, and once more if it rejects. Resolves to null if both attempts reject. */
export function runWithRetry<T>(operation: () => Promise<T>): Promise<T | null> {
  return operation()
    .catch(() => operation())
    .catch(() => null);
}

/**
 * `runWithRetry` with a timeout on each attempt, so a `call` that never settles cannot hold a mutex for ever.
 * The retry also covers a timeout that elapsed only because the system suspended the app.
 */
export function runNativeCall<T>(call: () => Promise<T>): Promise<T | null> {
  return runWithRetry(() => addTimeout(call(), NATIVE_CALL_TIMEOUT_MS));
}

/** The timeout for a device service that needs no user input and no network. */
export const SERVICE_TIMEOUT_MS = 15_000;

export class TimeoutError extends Error {
  override name = 'TimeoutError';

  constructor(timeoutMs: number) {
    super(`operation did not settle within ${timeoutMs} ms`);
  }
}

/** Rejects with a `TimeoutError` if `promise` is still pending. It does not cancel the operation. */
export function withTimeout<Value>(
  promise: Promise<Value>,
  timeoutMs = SERVICE_TIMEOUT_MS,
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new TimeoutError(timeoutMs)), timeoutMs);
    promise.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}

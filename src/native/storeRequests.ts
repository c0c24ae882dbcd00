import { StoreUnavailable } from '../services/Billing';

/** Milliseconds. Neither store guarantees that a request completes. */
export const STORE_TIMEOUT = 20_000;

/** Returns the rejection code of a `StoreBilling` method. */
export function getStoreErrorCode(error: unknown): unknown {
  return error instanceof Object && 'code' in error ? error.code : undefined;
}

export function throwStoreUnavailable(cause: unknown): never {
  throw new StoreUnavailable(`Store request failed: ${String(cause)}`);
}

/**
 * Rejects with `StoreUnavailable` on any failure and after `STORE_TIMEOUT`, so
 * `request` must not wait for user input.
 */
export function awaitStoreResponse<Result>(
  request: Promise<Result>,
): Promise<Result> {
  return new Promise<Result>((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No response within ${STORE_TIMEOUT} ms`)),
      STORE_TIMEOUT,
    );
    request.finally(() => clearTimeout(timer)).then(resolve, reject);
  }).catch(throwStoreUnavailable);
}

import { v5, v7 } from 'uuid';

/** Stored ids depend on this UUIDv5 namespace. It must never change. */
const ID_NAMESPACE = '6f1d3c52-8a47-4b0e-9d35-5c2e7b9a41f8';

/** A UUIDv7. Time-ordered ids keep index inserts sequential. */
export function createId(): string {
  return v7();
}

/** A UUIDv5: the same `parts` give the same id on every phone. */
export function deriveId(...parts: (string | number)[]): string {
  return v5(JSON.stringify(parts), ID_NAMESPACE);
}

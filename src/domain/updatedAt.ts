/**
 * The `updatedAt` of an edit made at `timestamp`. It is always later than
 * `previousUpdatedAt`, so that the edit wins a merge even on a slow clock.
 */
export function getNextUpdatedAt(
  previousUpdatedAt: string,
  timestamp: number,
): string {
  return new Date(
    Math.max(timestamp, Date.parse(previousUpdatedAt) + 1),
  ).toISOString();
}

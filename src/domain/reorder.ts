/**
 * Rearranges the members of `subsetIds` among the indexes that they occupy in
 * `ids`. Every other id keeps its index.
 */
export function reorderSubset(ids: string[], subsetIds: string[]): string[] {
  const existingIds = new Set(ids);
  const remainingIds = subsetIds.filter(id => existingIds.has(id));
  const movedIds = new Set(remainingIds);
  return ids.map(id => (movedIds.has(id) ? (remainingIds.shift() ?? id) : id));
}

interface EditableRecord {
  id: string;
  updatedAt: string;
}

export function indexById<Item extends EditableRecord>(
  records: Item[],
): Map<string, Item> {
  return new Map(records.map(record => [record.id, record]));
}

/** The local record wins a tie. */
export function isNewer(
  record: EditableRecord,
  local: EditableRecord | undefined,
): boolean {
  return local === undefined || record.updatedAt > local.updatedAt;
}

export function getIds(records: readonly { id: string }[]): string[] {
  return records.map((record) => record.id);
}

export function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function groupByKey<T, Key>(values: readonly T[], getKey: (value: T) => Key): Map<Key, T[]> {
  const groups = new Map<Key, T[]>();
  for (const value of values) {
    const key = getKey(value);
    const group = groups.get(key);
    if (group) group.push(value);
    else groups.set(key, [value]);
  }
  return groups;
}

/** Replaces the record whose `key` equals that of `record`, keeping its index, or appends it. */
export function upsertRecord<T>(records: readonly T[], record: T, key: keyof T): T[] {
  const index = records.findIndex((candidate) => candidate[key] === record[key]);
  const updatedRecords = records.slice();
  updatedRecords[index === -1 ? records.length : index] = record;
  return updatedRecords;
}

/** Like `map`, but returns `records` itself when `update` returns every record unchanged. */
export function updateRecords<T>(records: T[], update: (record: T) => T): T[] {
  const updatedRecords = records.map(update);
  return updatedRecords.every((record, index) => record === records[index])
    ? records
    : updatedRecords;
}

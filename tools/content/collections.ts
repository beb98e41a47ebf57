export function groupValues<T, K>(
  values: readonly T[],
  getKey: (value: T) => K,
): Map<K, [T, ...T[]]> {
  const groups = new Map<K, [T, ...T[]]>();
  for (const value of values) {
    const key = getKey(value);
    const group = groups.get(key);
    if (group) group.push(value);
    else groups.set(key, [value]);
  }
  return groups;
}

export function countDistinctValues(values: readonly unknown[]): number {
  return new Set(values).size;
}

export function getIds(records: readonly { id: string }[]): string[] {
  return records.map((record) => record.id);
}

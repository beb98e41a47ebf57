/** Returns `values[index]`, which must exist. */
export function getElement<Value>(values: ArrayLike<Value>, index: number): Value {
  const value = values[index];
  if (value === undefined)
    throw new RangeError(`index ${index} is outside length ${values.length}`);
  return value;
}

/** Returns `record[key]`, which must exist. */
export function getEntry<Value>(record: Partial<Record<string, Value>>, key: string): Value {
  const value = record[key];
  if (value === undefined)
    throw new Error(`key "${key}" is not one of ${Object.keys(record).join(', ')}`);
  return value;
}

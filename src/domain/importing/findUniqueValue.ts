/** Returns the value that all readings of a field share. Readings that differ make it uncertain. */
export function findUniqueValue<Value>(
  readings: readonly (Value | null | undefined)[],
): Value | undefined {
  const values = [...new Set(readings)].filter(value => value !== null && value !== undefined);
  return values.length === 1 ? values[0] : undefined;
}

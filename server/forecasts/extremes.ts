// Null and undefined represent unknown values. The result is null when no value is known.
type OptionalNumber = number | null | undefined;

export function findMaximum(values: OptionalNumber[]): number | null {
  const knownValues = values.filter(value => typeof value === 'number');
  return knownValues.length === 0 ? null : Math.max(...knownValues);
}

export function findMinimum(values: OptionalNumber[]): number | null {
  const knownValues = values.filter(value => typeof value === 'number');
  return knownValues.length === 0 ? null : Math.min(...knownValues);
}

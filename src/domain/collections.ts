import { pickBy } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  let total = 0;
  for (const item of items) {
    total += getValue(item);
  }
  return total;
}

/** Equivalent to `Map.groupBy`, which Node 20 lacks. */
export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, [Item, ...Item[]]> {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

/** Of several items with one key, the last is kept. */
export function keyBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item> {
  const itemsByKey = new Map<Key, Item>();
  for (const item of items) {
    itemsByKey.set(getKey(item), item);
  }
  return itemsByKey;
}

/** Like `Array.prototype.toSorted`, which Hermes lacks, but returns `items` itself if it is in order. */
export function toSorted<Item>(
  items: readonly Item[],
  compare: (left: Item, right: Item) => number,
): readonly Item[] {
  for (let index = 1; index < items.length; index++) {
    if (compare(items[index - 1] as Item, items[index] as Item) > 0) {
      return [...items].sort(compare);
    }
  }
  return items;
}

/** Ignores inherited properties, so that a `key` such as `constructor` is like any other. */
export function getOwnValue<Value>(
  values: Readonly<Record<string, Value>>,
  key: string,
): Value | undefined {
  return Object.hasOwn(values, key) ? values[key] : undefined;
}

/** Returns the fields of `values` that differ from `initialValues`. */
export function pickChangedFields<Values extends object>(
  values: Values,
  initialValues: Partial<Values>,
): Partial<Values> {
  return pickBy(values, (value, name) => !isEqual(value, initialValues[name as keyof Values]));
}

/** Orders by code unit, so ids and calendar dates sort identically on every device. */
export function compareStrings(left: string, right: string): number {
  if (left === right) {
    return 0;
  }
  return left < right ? -1 : 1;
}

/**
 * Binary search. Returns the first integer in [start, end) that satisfies the monotonic
 * `predicate`, or `end` if none does.
 */
export function findLowerBound(
  start: number,
  end: number,
  predicate: (value: number) => boolean,
): number {
  let low = start;
  let high = end;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (predicate(middle)) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
}

/** Applies each of `preferences` in turn, and skips one that would leave no item. */
export function filterByPreference<Item>(
  items: Item[],
  preferences: readonly ((item: Item) => boolean)[],
): Item[] {
  return preferences.reduce((remaining, isPreferred) => {
    const preferred = remaining.filter(isPreferred);
    return preferred.length > 0 ? preferred : remaining;
  }, items);
}

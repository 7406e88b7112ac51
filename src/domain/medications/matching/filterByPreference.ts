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

/** Like `Array.prototype.map`, but yields to the event loop between items so that input is handled. */
export async function mapWithYield<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    if (results.length > 0) {
      await new Promise<void>(resolve => setTimeout(resolve, 0));
    }
    results.push(mapItem(item));
  }
  return results;
}

import type { SchedulerService } from '../services/SchedulerService';

/** Like `Array.prototype.map`, but yields to the event loop between items so that input is handled. */
export async function mapWithYield<Item, Result>(
  scheduler: SchedulerService,
  items: readonly Item[],
  mapItem: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    if (results.length > 0) {
      await scheduler.waitUntilIdle();
    }
    results.push(mapItem(item));
  }
  return results;
}

import type { SchedulerService } from '../services/SchedulerService';

/** The records that are encrypted or decrypted between two yields to the event loop. */
export const BATCH_RECORD_COUNT = 100;

export function splitIntoBatches<Item>(records: readonly Item[]): Item[][] {
  return Array.from({ length: Math.ceil(records.length / BATCH_RECORD_COUNT) }, (_, index) =>
    records.slice(index * BATCH_RECORD_COUNT, (index + 1) * BATCH_RECORD_COUNT),
  );
}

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

/** The records that are encrypted or decrypted between two yields to the event loop. */
export const BATCH_RECORD_COUNT = 100;

export function splitIntoBatches<Item>(records: readonly Item[]): Item[][] {
  return Array.from({ length: Math.ceil(records.length / BATCH_RECORD_COUNT) }, (_, index) =>
    records.slice(index * BATCH_RECORD_COUNT, (index + 1) * BATCH_RECORD_COUNT),
  );
}

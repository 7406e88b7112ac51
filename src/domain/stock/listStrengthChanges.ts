import type { Recount, StockEvent } from './stockEvent';

/** `id` and `date` are those of the first count of the new strength. */
export type StrengthChange = Pick<Recount, 'id' | 'date'> & NonNullable<Recount['strengthChange']>;

/** Returns the changes in the order of `stockEvents`. A corrected mistake is not a change. */
export function listStrengthChanges(stockEvents: readonly StockEvent[]): StrengthChange[] {
  return stockEvents
    .filter(event => event.kind === 'recount')
    .flatMap(({ id, date, strengthChange }) =>
      strengthChange ? { id, date, ...strengthChange } : [],
    );
}

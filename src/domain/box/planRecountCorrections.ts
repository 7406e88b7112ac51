import { omit } from 'es-toolkit/object';

import type { Fill } from './box';
import { findFillItem, sumBoxedQuantities } from './boxContents';
import { listFilledCells, listRemainingCells, toBoxedQuantities } from './filledCells';
import { toEpochDay } from '../calendar/calendarDate';
import { MAX_QUANTITY } from '../quantity/quantity';
import { putRecord, type RecordChange } from '../records/recordChange';
import { listAllRecords, listOwnedRecords, type RecordIndex } from '../records/recordIndex';
import type { StoredRecord } from '../records/storedRecord';
import { orderStockEvents } from '../stock/orderStockEvents';
import type { BoxedQuantities, Recount } from '../stock/stockEvent';

type RecountContext = {
  fills: readonly Fill[];
  /** Keyed by fill id. */
  deletionTimestamps: ReadonlyMap<string, number>;
  /** The first counts of a new strength, up to and including the recount. */
  strengthRecounts: readonly Recount[];
};

/** Replaces the quantity of each fill that had reached its present state before `recount`. */
function correctBoxedQuantities(
  { medicationId, date, recordedAt, takenSlots }: Recount,
  assumedQuantities: BoxedQuantities,
  { fills, deletionTimestamps, strengthRecounts }: RecountContext,
): BoxedQuantities {
  const earlierFills = fills.filter(
    fill => (findFillItem(fill, medicationId) ?? fill).recordedAt < recordedAt,
  );
  const emptiedFillIds = Object.keys(assumedQuantities).filter(
    id => (deletionTimestamps.get(id) ?? Infinity) < recordedAt,
  );
  const cells = listFilledCells(earlierFills, medicationId, strengthRecounts);
  return {
    ...omit(assumedQuantities, [...emptiedFillIds, ...earlierFills.map(fill => fill.id)]),
    ...toBoxedQuantities(listRemainingCells(cells, toEpochDay(date), takenSlots)),
  };
}

function planRecountCorrection(recount: Recount, context: RecountContext): RecordChange[] {
  const assumedQuantities = recount.boxedQuantities;
  if (!assumedQuantities) {
    return [];
  }
  const boxedQuantities = correctBoxedQuantities(recount, assumedQuantities, context);
  const delta = sumBoxedQuantities(boxedQuantities) - sumBoxedQuantities(assumedQuantities);
  const quantity = Math.min(Math.max(recount.quantity + delta, 0), MAX_QUANTITY);
  return delta === 0 ? [] : [putRecord('stockEvents', { ...recount, quantity, boxedQuantities })];
}

/**
 * A recount adds what its device believed was in the box to the packs that the user counted. This
 * corrects that part where another device had already filled or emptied the box.
 */
export function planRecountCorrections(
  index: RecordIndex,
  tombstones: readonly StoredRecord[],
): RecordChange[] {
  const deletionTimestamps = new Map(
    tombstones.filter(({ table }) => table === 'fills').map(fill => [fill.id, fill.updatedAt]),
  );
  return listAllRecords(index, 'medications').flatMap(({ id, profileId }) => {
    const fills = listOwnedRecords(index, 'fills', profileId);
    const strengthRecounts: Recount[] = [];
    return orderStockEvents(listOwnedRecords(index, 'stockEvents', id))
      .filter(event => event.kind === 'recount')
      .flatMap(recount => {
        if (recount.strengthChange) {
          strengthRecounts.push(recount);
        }
        return planRecountCorrection(recount, { fills, deletionTimestamps, strengthRecounts });
      });
  });
}

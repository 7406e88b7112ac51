import { omit } from 'es-toolkit/object';

import type { Fill } from './box';
import {
  buildBoxContents,
  findFillItem,
  getBoxedQuantities,
  sumBoxedQuantities,
} from './boxContents';
import { MAX_QUANTITY } from '../quantity/quantity';
import { putRecord, type RecordChange } from '../records/recordChange';
import { listAllRecords, listOwnedRecords, type RecordIndex } from '../records/recordIndex';
import type { StoredRecord } from '../records/storedRecord';
import type { BoxedQuantities, Recount } from '../stock/stockEvent';

type DeletionTimestamps = ReadonlyMap<string, number>;

/** Replaces the quantity of each fill that had reached its present state before `recount`. */
function correctBoxedQuantities(
  { medicationId, date, recordedAt }: Recount,
  assumedQuantities: BoxedQuantities,
  fills: readonly Fill[],
  deletionTimestamps: DeletionTimestamps,
): BoxedQuantities {
  const earlierFills = fills.filter(
    fill => (findFillItem(fill, medicationId) ?? fill).recordedAt < recordedAt,
  );
  const emptiedFillIds = Object.keys(assumedQuantities).filter(
    id => (deletionTimestamps.get(id) ?? Infinity) < recordedAt,
  );
  return {
    ...omit(assumedQuantities, [...emptiedFillIds, ...earlierFills.map(fill => fill.id)]),
    ...getBoxedQuantities(buildBoxContents(earlierFills, date), medicationId),
  };
}

function planRecountCorrection(
  recount: Recount,
  fills: readonly Fill[],
  deletionTimestamps: DeletionTimestamps,
): RecordChange[] {
  const assumedQuantities = recount.boxedQuantities;
  if (!assumedQuantities) {
    return [];
  }
  const boxedQuantities = correctBoxedQuantities(
    recount,
    assumedQuantities,
    fills,
    deletionTimestamps,
  );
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
    return listOwnedRecords(index, 'stockEvents', id)
      .filter(event => event.kind === 'recount')
      .flatMap(recount => planRecountCorrection(recount, fills, deletionTimestamps));
  });
}

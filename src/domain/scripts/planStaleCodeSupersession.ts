import { resolveScripts } from './resolveScripts';
import type { ResolvedScript } from './script';
import { planSupersession } from './scriptChanges';
import { listCollectableScripts } from './scriptQueries';
import { getSupplyId } from './supply';
import type { CalendarDate } from '../calendar/calendarDate';
import { groupBy } from '../collections';
import type { RecordChange } from '../records/recordChange';
import { listOwnedRecords, type RecordIndex } from '../records/recordIndex';
import type { StoredRecord } from '../records/storedRecord';
import { normalizeStock } from '../stock/normalizeStock';

function isStale(script: ResolvedScript, lostRecords: readonly StoredRecord[]): boolean {
  const isReplaced =
    script.state === 'active' && lostRecords.some(({ table }) => table === 'scripts');
  return isReplaced || lostRecords.some(({ cascade }) => cascade?.supplyId === getSupplyId(script));
}

/**
 * Supersedes the stale codes of medications that have returned from deletion. A pickup or script that
 * went with one and did not return is a tombstone: the only evidence that a code was used or replaced.
 */
export function planStaleCodeSupersession(
  index: RecordIndex,
  tombstones: readonly StoredRecord[],
  medicationIds: readonly string[],
  today: CalendarDate,
): RecordChange[] {
  const tombstonesByOwnerId = groupBy(tombstones, ({ cascade }) => cascade?.ownerId);
  return medicationIds.flatMap(id => {
    const { stockEvents } = normalizeStock(
      listOwnedRecords(index, 'stockEvents', id),
      listOwnedRecords(index, 'owings', id),
      listOwnedRecords(index, 'schedules', id),
    );
    const scripts = resolveScripts(listOwnedRecords(index, 'scripts', id), stockEvents, today);
    return listCollectableScripts(scripts)
      .filter(script => script.code !== null && isStale(script, tombstonesByOwnerId.get(id) ?? []))
      .map(planSupersession);
  });
}

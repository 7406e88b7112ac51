import { sortBy } from 'es-toolkit/array';

import { resolveScripts } from './resolveScripts';
import type { Script, ResolvedScript } from './script';
import { planSupersession } from './scriptChanges';
import { listCollectableScripts } from './scriptQueries';
import { getSupplyId } from './supply';
import type { CalendarDate } from '../calendar/calendarDate';
import { groupBy } from '../collections';
import { putRecord, type RecordChange } from '../records/recordChange';
import { listAllRecords, listOwnedRecords, type RecordIndex } from '../records/recordIndex';
import type { StoredRecord } from '../records/storedRecord';
import { normalizeStock } from '../stock/normalizeStock';

/**
 * A medication that was entered on two devices is two records, and a pickup dispenses the code of
 * only one. So a code stays with the medication that collected it, or else that saved it first.
 */
export function planDuplicateCodeSupersession(index: RecordIndex): RecordChange[] {
  const scripts = listAllRecords(index, 'scripts').filter(
    script => script.code !== null && script.savedState !== 'superseded',
  );
  const isUncollected = ({ medicationId, code }: Script) =>
    !listOwnedRecords(index, 'stockEvents', medicationId).some(
      event => event.kind === 'pickup' && event.code === code,
    );
  return [...groupBy(scripts, script => script.code).values()]
    .filter(copies => copies.length > 1)
    .flatMap(copies => {
      const [keptScript] = sortBy(copies, [isUncollected, 'activatedAt', 'id']);
      return copies.filter(script => script.medicationId !== keptScript?.medicationId);
    })
    .map(script => putRecord('scripts', { ...script, savedState: 'superseded' }));
}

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

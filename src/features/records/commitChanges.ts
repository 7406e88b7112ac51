import { unionBy } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';

import {
  findCompletedCheck,
  planCheckCompletion,
  planRepairedReportDeletion,
} from '../../domain/damage/damageChanges';
import { planMissingScheduleReport } from '../../domain/damage/planMissingScheduleReport';
import { assertChangesAllowed } from '../../domain/entitlement/assertChangesAllowed';
import { isOwnerTombstone, listCascadeTombstones } from '../../domain/records/cascadeDeletions';
import { keepUnknownFields } from '../../domain/records/keepUnknownFields';
import type { AppliedChange, ChangeContext, RecordChange } from '../../domain/records/recordChange';
import {
  createStoredRecord,
  type ImportContext,
  indexByKey,
  type StoredRecord,
} from '../../domain/records/storedRecord';
import { getRecordKey } from '../../domain/records/tables';
import { createId } from '../../storage/createId';
import type { Database } from '../../storage/Database';
import { transactionCommitted } from '../../store/recordsSlice';
import type { AppThunk, RootState } from '../../store/types';
import { selectDamageReports } from '../damage/damageSelectors';
import { logError } from '../errorLog/errorLogThunks';
import { selectToday } from '../runtime/runtimeSelectors';
import { refreshToday } from '../runtime/watchLifecycle';
import { selectEntitlement } from '../settings/settingsSelectors';

/** Resolves with what the transaction changed, which `undoChanges` can revert. */
export type CommitThunk = AppThunk<Promise<AppliedChange[]>>;

const IMPORT_TIMEOUT_MS = 120_000;

function addPreviousValue(database: Database, { table, id, value }: RecordChange): AppliedChange {
  const previousValue = database.findRecord({ table, id })?.value ?? null;
  return { table, id, value, previousValue } as AppliedChange;
}

/** Keeps the last change to each record, and only if it differs from the stored value. */
function listEffectiveChanges(database: Database, changes: RecordChange[]): AppliedChange[] {
  const changesByKey = new Map(changes.map(change => [getRecordKey(change), change]));
  return [...changesByKey.values()]
    .map(change => keepUnknownFields(change, database.findRecord(change)?.value ?? null))
    .map(change => addPreviousValue(database, change))
    .filter(change => !isEqual(change.value, change.previousValue));
}

/** A count, a dose or a name also answers the check that a damaged record asked for. */
function addCheckCompletions(
  database: Database,
  state: RootState,
  edits: AppliedChange[],
): AppliedChange[] {
  const checks = edits.flatMap(edit => findCompletedCheck(edit) ?? []);
  const completions = planCheckCompletion(selectDamageReports(state), checks);
  return unionBy(edits, listEffectiveChanges(database, completions), getRecordKey);
}

/** Deleting a profile or a medication also deletes the records that it owns. */
function addCascadeTombstones(database: Database, records: StoredRecord[]): StoredRecord[] {
  if (!records.some(isOwnerTombstone)) {
    return records;
  }
  const tombstones = listCascadeTombstones(database.listRecords(), records);
  return [...indexByKey([...records, ...tombstones]).values()];
}

function writeTransaction(name: string, records: StoredRecord[]): CommitThunk {
  return async (dispatch, _getState, { database }) => {
    const changes = records.map(record => addPreviousValue(database, record));
    if (changes.length > 0) {
      await database.writeRecords(records).catch(error => {
        dispatch(logError(name, error));
        throw error;
      });
      dispatch(transactionCommitted({ name, changes }));
    }
    return changes;
  };
}

/**
 * The write path of every user edit. `planChanges` sees the state that all earlier writes left.
 * SQLite commits before the store changes, so a rejection leaves both as they were.
 */
export function commitChanges(
  name: string,
  planChanges: (state: RootState, context: ChangeContext) => RecordChange[],
  { isUndo = false } = {},
): CommitThunk {
  return (dispatch, getState, { clock, database, random }) =>
    database.runExclusively(async () => {
      dispatch(refreshToday());
      const state = getState();
      const timestamp = clock.getNow().getTime();
      const context = { today: selectToday(state), timestamp, createId: () => createId(random) };
      const edits = listEffectiveChanges(database, planChanges(state, context));
      const changes = addCheckCompletions(database, state, edits);
      // An undo restores what the user already had, even above the free limit.
      if (!isUndo) {
        assertChangesAllowed(state.records, changes, selectEntitlement(state));
      }

      const version = { updatedAt: timestamp, deviceId: database.getDeviceId() };
      const records = changes.map(change =>
        createStoredRecord(change, version, database.findRecord(change)),
      );
      return dispatch(writeTransaction(name, addCascadeTombstones(database, records)));
    });
}

/** The write path of sync and backup restore, whose records bring their own versions and are never gated. */
export function importRecords(
  name: string,
  planRecords: (database: Database, context: ImportContext) => StoredRecord[],
): CommitThunk {
  return (dispatch, getState, { clock, database }) =>
    database.runExclusively(async () => {
      const version = { updatedAt: clock.getNow().getTime(), deviceId: database.getDeviceId() };
      const context = { version, today: selectToday(getState()) };
      const records = planRecords(database, context);
      const reportTombstones = planRepairedReportDeletion(
        selectDamageReports(getState()),
        records,
      ).map(change => createStoredRecord(change, version, database.findRecord(change)));
      const newReports = planMissingScheduleReport(records, getState().records, version);
      return dispatch(writeTransaction(name, [...records, ...reportTombstones, ...newReports]));
    }, IMPORT_TIMEOUT_MS);
}

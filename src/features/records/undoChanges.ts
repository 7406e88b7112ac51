import { isEqual } from 'es-toolkit/predicate';

import { commitChanges, type CommitThunk } from './commitChanges';
import type { AppliedChange, RecordChange } from '../../domain/records/recordChange';
import { getRecordKey } from '../../domain/records/tables';
import { RuleError } from '../../domain/RuleError';

/** Reverts a transaction. Rejects if one of its records has changed since. */
export function undoChanges(changes: readonly AppliedChange[]): CommitThunk {
  return (dispatch, _getState, { database }) =>
    dispatch(
      commitChanges(
        'changesUndone',
        () =>
          changes.map(change => {
            const { table, id, value, previousValue } = change;
            if (!isEqual(database.findRecord(change)?.value, value)) {
              throw new RuleError(
                'recordChanged',
                `${getRecordKey(change)} changed after the transaction`,
              );
            }
            return { table, id, value: previousValue } as RecordChange;
          }),
        { isUndo: true },
      ),
    );
}

import { selectTrueEntryDate, selectWritableProfileIds } from './futureEntrySelectors';
import { listFutureCodeChecks } from '../../domain/futureEntries/listFutureEntries';
import { planRedating } from '../../domain/futureEntries/planRedating';
import { putRecord } from '../../domain/records/recordChange';
import { commitChanges, type CommitThunk } from '../records/commitChanges';
import { selectDeviceSettings } from '../settings/settingsSelectors';

/** It also clears `clockError`, so that Undo restores it with the entries. */
export function redateFutureEntries(): CommitThunk {
  return commitChanges('futureEntriesRedated', (state, { today }) => {
    const dates = { today, trueDate: selectTrueEntryDate(state) };
    return [
      ...selectWritableProfileIds(state).flatMap(id => planRedating(state.records, id, dates)),
      ...listFutureCodeChecks(state.records, today).map(check =>
        putRecord('codeChecks', { ...check, date: dates.trueDate }),
      ),
      putRecord('deviceSettings', { ...selectDeviceSettings(state), clockError: null }),
    ];
  });
}

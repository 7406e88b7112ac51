import { requireSummary, selectAllSummaries } from './medicationSelectors';
import { planLinkDraftRemoval } from '../../domain/importing/linkDraftChanges';
import type { Avatar, Medication } from '../../domain/medications/medication';
import {
  type MedicationDraft,
  planMedicationSave,
} from '../../domain/medications/planMedicationSave';
import type { Quantity } from '../../domain/quantity/quantity';
import { deleteRecord, putRecord } from '../../domain/records/recordChange';
import type { TableName } from '../../domain/records/tables';
import { RuleError } from '../../domain/RuleError';
import { planArchivePeriod } from '../../domain/schedules/pauseChanges';
import { isUnusableStatus } from '../../domain/scripts/codeCheck';
import { planRecount, type StockCount } from '../../domain/stock/stockChanges';
import type { RootState } from '../../store/types';
import { selectSavedCode } from '../importing/linkDraftSelectors';
import { commitChanges, type CommitThunk } from '../records/commitChanges';
import { selectCodeCheck } from '../scripts/codeCheckSelectors';

/** A script that already has an unusable code can still be edited. */
function assertNewCodeUsable(state: RootState, code: string | null): void {
  const status = selectCodeCheck(state, code)?.status;
  if (isUnusableStatus(status) && !selectSavedCode(state, code)) {
    throw new RuleError('codeUnusable', `code has status ${status}`);
  }
}

/** Rejects if the medication or its profile was deleted, for example by a sync, while Review was open. */
export function saveMedication(draft: MedicationDraft): CommitThunk {
  const { medicationId, profileId, script } = draft;
  return (dispatch, _getState, { database }) =>
    dispatch(
      commitChanges('medicationSaved', (state, context) => {
        const isDeleted = (table: TableName, id: string) =>
          database.findRecord({ table, id })?.value === null;
        if (isDeleted('medications', medicationId) || isDeleted('profiles', profileId)) {
          throw new RuleError(
            'recordMissing',
            `medication ${medicationId} or profile ${profileId} is deleted`,
          );
        }
        assertNewCodeUsable(state, script?.details.code ?? null);
        return [
          ...planMedicationSave(draft, selectAllSummaries(state), context),
          ...(script ? planLinkDraftRemoval(state.records, script.details) : []),
        ];
      }),
    );
}

export function archiveMedication(medicationId: string): CommitThunk {
  return commitChanges('medicationArchived', (state, { today }) => [
    putRecord('medications', {
      ...requireSummary(state, medicationId).medication,
      archivedDate: today,
      duplicateOfId: null,
    }),
  ]);
}

/** Takes a count, because the app cannot know what was used while the medication was archived. */
export function unarchiveMedication(medicationId: string, count: StockCount): CommitThunk {
  return commitChanges('medicationUnarchived', (state, context) => {
    const summary = requireSummary(state, medicationId);
    return [
      putRecord('medications', { ...summary.medication, archivedDate: null }),
      ...planArchivePeriod(summary.medication, context),
      planRecount(summary, count, context),
    ];
  });
}

export function setPackSize(medicationId: string, unitsPerPack: Quantity): CommitThunk {
  return commitChanges('packSizeSet', state => [
    putRecord('medications', { ...requireSummary(state, medicationId).medication, unitsPerPack }),
  ]);
}

export function setAvatar(medicationId: string, avatar: Avatar | null): CommitThunk {
  return commitChanges('avatarSet', state => [
    putRecord('medications', { ...requireSummary(state, medicationId).medication, avatar }),
  ]);
}

/** Hides the warning about the current prescription's expiry or last repeat until its book-by date is near. */
export function deferRenewal(medicationId: string): CommitThunk {
  return commitChanges('renewalDeferred', state => {
    const { medication, renewalScript } = requireSummary(state, medicationId);
    const deferredPrescriptionId = renewalScript?.prescriptionId ?? null;
    return [putRecord('medications', { ...medication, deferredPrescriptionId })];
  });
}

export function deleteMedication(medicationId: string): CommitThunk {
  return commitChanges('medicationDeleted', () => [deleteRecord('medications', medicationId)]);
}

export function removeAlias(medicationId: string, alias: string): CommitThunk {
  return commitChanges('aliasRemoved', state => {
    const { medication } = requireSummary(state, medicationId);
    const aliases = medication.aliases.filter(other => other !== alias);
    return [putRecord('medications', { ...medication, aliases })];
  });
}

export function setMedicationUsage(
  medicationId: string,
  fields: Partial<Pick<Medication, 'directions' | 'purpose'>>,
): CommitThunk {
  return commitChanges('medicationUsageSet', state => [
    putRecord('medications', { ...requireSummary(state, medicationId).medication, ...fields }),
  ]);
}

import type { Medication } from '../../domain/medications/medication';
import { putRecord } from '../../domain/records/recordChange';
import { requireSummary } from '../medications/medicationSelectors';
import { commitChanges, type CommitThunk } from '../records/commitChanges';

export function setMedicationUsage(
  medicationId: string,
  fields: Partial<Pick<Medication, 'directions' | 'purpose'>>,
): CommitThunk {
  return commitChanges('medicationUsageSet', state => [
    putRecord('medications', { ...requireSummary(state, medicationId).medication, ...fields }),
  ]);
}

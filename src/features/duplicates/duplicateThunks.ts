import { union } from 'es-toolkit/array';

import { planDuplicateArchive } from '../../domain/duplicates/planDuplicateArchive';
import { putRecord } from '../../domain/records/recordChange';
import { requireSummary } from '../medications/medicationSelectors';
import { commitChanges, type CommitThunk } from '../records/commitChanges';

export function archiveDuplicate(keptId: string, duplicateId: string): CommitThunk {
  return commitChanges('duplicateArchived', (state, context) =>
    planDuplicateArchive(
      requireSummary(state, keptId),
      requireSummary(state, duplicateId),
      context,
    ),
  );
}

export function keepBothMedications(medicationId: string, otherId: string): CommitThunk {
  return commitChanges('duplicatesKept', state => {
    const { medication } = requireSummary(state, medicationId);
    // The database stores a set sorted, and Undo compares the stored value with this one.
    const separateMedicationIds = union(medication.separateMedicationIds, [otherId]).sort();
    return [putRecord('medications', { ...medication, separateMedicationIds })];
  });
}

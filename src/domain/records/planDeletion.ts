import { deleteRecord, type RecordChange } from './recordChange';
import { listOwnedRecords, type RecordIndex } from './recordIndex';
import { TABLE_NAMES } from './tables';
import type { Medication } from '../medications/medication';

function deleteOwnedRecords(index: RecordIndex, ownerId: string): RecordChange[] {
  return TABLE_NAMES.flatMap(table =>
    listOwnedRecords(index, table, ownerId).map(record => deleteRecord(table, record.id)),
  );
}

export function planMedicationDeletion(index: RecordIndex, medication: Medication): RecordChange[] {
  const pauseDeletions = listOwnedRecords(index, 'pauses', medication.profileId)
    .filter(pause => pause.medicationId === medication.id)
    .map(pause => deleteRecord('pauses', pause.id));
  return [
    deleteRecord('medications', medication.id),
    ...deleteOwnedRecords(index, medication.id),
    ...pauseDeletions,
  ];
}

export function planProfileDeletion(index: RecordIndex, profileId: string): RecordChange[] {
  return [
    deleteRecord('profiles', profileId),
    ...deleteOwnedRecords(index, profileId),
    ...listOwnedRecords(index, 'medications', profileId).flatMap(medication =>
      deleteOwnedRecords(index, medication.id),
    ),
  ];
}

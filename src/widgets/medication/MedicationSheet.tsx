import type { ComponentProps } from 'react';

import type { Medication } from '../../domain/medications/medication';
import { useOwnerLabel } from '../../features/profiles/useOwnerLabel';
import { formatMedicationName, joinDetails } from '../../shared/format/formatText';
import { Sheet } from '../../shared/ui/Sheet';

type MedicationSheetProps = Omit<ComponentProps<typeof Sheet>, 'subtitle'> & {
  medication: Medication;
};

/** A sheet that says which medication it changes, and whose. */
export function MedicationSheet({ medication, ...sheetProps }: MedicationSheetProps) {
  const ownerLabel = useOwnerLabel(medication.profileId);
  return (
    <Sheet subtitle={joinDetails(formatMedicationName(medication), ownerLabel)} {...sheetProps} />
  );
}

import { ListRow, type ListRowProps } from './ListRow';
import { MedicationAvatar } from './MedicationAvatar';
import type { Medication } from '../../domain/medications/medication';
import { formatMedicationName } from '../format/formatText';

type MedicationRowProps = Partial<ListRowProps> & { medication: Medication };

/** A row with the medication's avatar, titled with its name and strength. */
export function MedicationRow({ medication, ...rowProps }: MedicationRowProps) {
  return (
    <ListRow
      title={formatMedicationName(medication)}
      leading={<MedicationAvatar medication={medication} size={44} />}
      {...rowProps}
    />
  );
}

import type { Medication } from '../../domain/medications/medication';
import { formatMedicationName } from '../../shared/format/formatText';
import { useIsLargeText } from '../../shared/theme/useIsLargeText';
import { ListRow, type ListRowProps } from '../../shared/ui/ListRow';
import { MedicationAvatar } from '../../shared/ui/MedicationAvatar';

type MedicationRowProps = Pick<ListRowProps, 'subtitle' | 'value' | 'trailing' | 'tone'> & {
  medication: Medication;
};

export function MedicationRow({ medication, ...rowProps }: MedicationRowProps) {
  const isLargeText = useIsLargeText();
  return (
    <ListRow
      title={formatMedicationName(medication)}
      leading={!isLargeText && <MedicationAvatar medication={medication} size={44} />}
      {...rowProps}
    />
  );
}

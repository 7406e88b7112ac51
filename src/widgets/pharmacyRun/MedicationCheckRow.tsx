import type { ReactNode } from 'react';

import { ROW_AVATAR_SIZE, RowFooter } from './RowFooter';
import type { Medication } from '../../domain/medications/medication';
import { formatMedicationName } from '../../shared/format/formatText';
import { MedicationAvatar } from '../../shared/ui/MedicationAvatar';
import { OptionRow } from '../../shared/ui/OptionRow';

type MedicationCheckRowProps = {
  medication: Medication;
  subtitle?: string;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  children?: ReactNode;
};

export function MedicationCheckRow({ medication, children, ...rowProps }: MedicationCheckRowProps) {
  return (
    <>
      <OptionRow
        role="checkbox"
        leading={<MedicationAvatar medication={medication} size={ROW_AVATAR_SIZE} />}
        title={formatMedicationName(medication)}
        {...rowProps}
      />
      {children ? <RowFooter>{children}</RowFooter> : null}
    </>
  );
}

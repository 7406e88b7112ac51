import { useTranslation } from 'react-i18next';

import { QuantityForm } from './QuantityForm';
import type { Medication } from '../../domain/medications/medication';
import type { Quantity } from '../../domain/quantity/quantity';
import { useAction } from '../../features/actions/useAction';
import { setPackSize } from '../../features/medications/medicationThunks';
import { formatSupply } from '../../shared/format/formatQuantity';
import { MedicationSheet } from '../medication/MedicationSheet';

type PackSizeSheetProps = { isOpen: boolean; medication: Medication; onClose: () => void };

export function PackSizeSheet({ isOpen, medication, onClose }: PackSizeSheetProps) {
  const { t } = useTranslation('shortage', { keyPrefix: 'packSize' });
  const { runUndoableAction } = useAction();

  function savePackSize(quantity: Quantity) {
    const message = t('saved', { quantity: formatSupply(quantity, medication) });
    runUndoableAction(setPackSize(medication.id, quantity), message, onClose);
  }

  return (
    <MedicationSheet
      isOpen={isOpen}
      title={t('sheetTitle')}
      medication={medication}
      onClose={onClose}
    >
      <QuantityForm isSupply label={t('label')} medication={medication} onSubmit={savePackSize} />
    </MedicationSheet>
  );
}

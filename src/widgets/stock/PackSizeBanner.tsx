import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QuantityForm } from './QuantityForm';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import type { Quantity } from '../../domain/quantity/quantity';
import { useAction } from '../../features/actions/useAction';
import { setPackSize } from '../../features/medications/medicationThunks';
import { formatSupply } from '../../shared/format/formatQuantity';
import { Banner } from '../../shared/ui/Banner';
import { MedicationSheet } from '../medication/MedicationSheet';

type PackSizeBannerProps = { summary: MedicationSummary };

/** Asks for the pack size of a medication whose repeats have no quantity. */
export function PackSizeBanner({ summary: { medication } }: PackSizeBannerProps) {
  const { t } = useTranslation('shortage', { keyPrefix: 'packSize' });
  const { runUndoableAction } = useAction();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  const question = t('question', { name: medication.name });

  function savePackSize(quantity: Quantity) {
    const message = t('saved', { quantity: formatSupply(quantity, medication) });
    runUndoableAction(setPackSize(medication.id, quantity), message, closeSheet);
  }

  return (
    <>
      <Banner
        tone="warning"
        title={question}
        message={t('reason')}
        onPress={() => setIsSheetOpen(true)}
      />
      <MedicationSheet
        isOpen={isSheetOpen}
        title={t('sheetTitle')}
        medication={medication}
        onClose={closeSheet}
      >
        <QuantityForm isSupply label={t('label')} medication={medication} onSubmit={savePackSize} />
      </MedicationSheet>
    </>
  );
}

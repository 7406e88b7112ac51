import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PackSizeSheet } from './PackSizeSheet';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import { Banner } from '../../shared/ui/Banner';

type PackSizeBannerProps = { summary: MedicationSummary };

/** Asks for the pack size of a medication whose repeats have no quantity. */
export function PackSizeBanner({ summary: { medication } }: PackSizeBannerProps) {
  const { t } = useTranslation('shortage', { keyPrefix: 'packSize' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  const question = t('question', { name: medication.name });

  return (
    <>
      <Banner
        tone="warning"
        title={question}
        message={t('reason')}
        onPress={() => setIsSheetOpen(true)}
      />
      <PackSizeSheet isOpen={isSheetOpen} medication={medication} onClose={closeSheet} />
    </>
  );
}

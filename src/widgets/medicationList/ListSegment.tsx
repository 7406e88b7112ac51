import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DirectionsSheet } from './DirectionsSheet';
import { ProductRows } from './ProductRows';
import type { MedicationListModel } from '../../domain/medicationList/buildMedicationList';
import type { Medication } from '../../domain/medications/medication';
import { AppText } from '../../shared/ui/AppText';
import { RowGroup } from '../../shared/ui/RowGroup';

type ListSegmentProps = { list: MedicationListModel; isEditable: boolean };

export function ListSegment({ list: { productGroups, today }, isEditable }: ListSegmentProps) {
  const { t } = useTranslation('medicationList');
  const [selectedMedication, setSelectedMedication] = useState<Medication | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet(medication: Medication) {
    setSelectedMedication(medication);
    setIsSheetOpen(true);
  }

  return (
    <>
      <RowGroup>
        {productGroups.map(summaries => (
          <ProductRows
            key={summaries[0]?.medication.id}
            summaries={summaries}
            today={today}
            onSelect={isEditable ? openSheet : undefined}
          />
        ))}
      </RowGroup>
      {isEditable && (
        <AppText variant="secondary" color="textSecondary" align="center">
          {t('tapHint')}
        </AppText>
      )}
      {selectedMedication && (
        <DirectionsSheet
          medication={selectedMedication}
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

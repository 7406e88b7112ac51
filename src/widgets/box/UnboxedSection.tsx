import { useTranslation } from 'react-i18next';

import type { Box } from '../../domain/box/box';
import {
  listUnboxedMedications,
  type UnboxedMedication,
} from '../../domain/box/listUnboxedMedications';
import { selectProfileSummaries } from '../../features/medications/medicationSelectors';
import { formatList } from '../../shared/format/formatText';
import { i18n } from '../../shared/i18n/i18n';
import { MedicationRow } from '../../shared/ui/MedicationRow';
import { RowGroup } from '../../shared/ui/RowGroup';
import { SectionTitle } from '../../shared/ui/SectionTitle';
import { useAppSelector } from '../../store/hooks';

function formatReason(item: UnboxedMedication): string {
  switch (item.reason) {
    case 'form':
      return i18n.t(`forms.${item.medication.form}`);
    case 'unknownDose':
      return i18n.t('damage:unknownDose');
    case 'asNeeded':
      return i18n.t('doses:phrase.asNeeded');
    case 'excluded':
      return i18n.t('unboxed.excluded', { ns: 'box' });
    case 'missingSlots':
      return i18n.t('unboxed.missingSlots', {
        ns: 'box',
        slots: formatList(item.slots.map(slot => i18n.t(`slots.${slot}`))),
      });
  }
}

type UnboxedSectionProps = { box: Box };

export function UnboxedSection({ box }: UnboxedSectionProps) {
  const { t } = useTranslation('box');
  const items = listUnboxedMedications(box, useAppSelector(selectProfileSummaries));
  if (items.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('unboxed.title')} />
      <RowGroup>
        {items.map(item => (
          <MedicationRow
            key={item.medication.id}
            medication={item.medication}
            subtitle={formatReason(item)}
          />
        ))}
      </RowGroup>
    </>
  );
}

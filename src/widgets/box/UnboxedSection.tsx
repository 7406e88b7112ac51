import { useTranslation } from 'react-i18next';

import type { Box } from '../../domain/box/box';
import {
  listUnboxedMedications,
  type UnboxedMedication,
} from '../../domain/box/listUnboxedMedications';
import type { CalendarDate } from '../../domain/calendar/calendarDate';
import { selectProfileSummaries } from '../../features/medications/medicationSelectors';
import { selectToday } from '../../features/runtime/runtimeSelectors';
import { formatCurrentDoses, formatDoses } from '../../shared/format/formatDoses';
import { formatList, joinDetails } from '../../shared/format/formatText';
import { i18n } from '../../shared/i18n/i18n';
import { MedicationRow } from '../../shared/ui/MedicationRow';
import { RowGroup } from '../../shared/ui/RowGroup';
import { SectionTitle } from '../../shared/ui/SectionTitle';
import { useAppSelector } from '../../store/hooks';

function formatUnboxedDoses(item: UnboxedMedication, today: CalendarDate): string {
  const { medication, regimen } = item;
  const doseText = formatCurrentDoses(regimen, medication.unit, today);
  switch (item.reason) {
    case 'form':
      return joinDetails(i18n.t(`forms.${medication.form}`), doseText);
    case 'unknownDose':
    case 'asNeeded':
      return doseText;
    case 'excluded':
      return joinDetails(i18n.t('unboxed.excluded', { ns: 'box' }), doseText);
    case 'missingSlots': {
      const doses = regimen.doses.filter(dose => item.slots.includes(dose.slot));
      const slots = formatList(item.slots.map(slot => i18n.t(`slots.${slot}`)));
      return joinDetails(
        doses.length > 0 && formatDoses(doses, medication.unit),
        i18n.t('unboxed.missingSlots', { ns: 'box', slots }),
      );
    }
  }
}

type UnboxedSectionProps = { box: Box };

export function UnboxedSection({ box }: UnboxedSectionProps) {
  const { t } = useTranslation('box');
  const today = useAppSelector(selectToday);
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
            subtitle={formatUnboxedDoses(item, today)}
          />
        ))}
      </RowGroup>
    </>
  );
}

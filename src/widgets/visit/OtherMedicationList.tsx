import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import type { Visit } from '../../domain/visit/prepareVisit';
import { formatCurrentDoses } from '../../shared/format/formatDoses';
import { formatShortage } from '../../shared/format/formatShortage';
import { joinDetails } from '../../shared/format/formatText';
import { MedicationRow } from '../../shared/ui/MedicationRow';
import { RowGroup } from '../../shared/ui/RowGroup';
import { SectionTitle } from '../../shared/ui/SectionTitle';

type OtherMedicationListProps = { visit: Visit };

/** The current medications that need no renewal, so the user sees everything that an export shares. */
export function OtherMedicationList({ visit }: OtherMedicationListProps) {
  const { t } = useTranslation('visit');
  const navigation = useNavigation();
  const renewalIds = new Set(
    visit.prescriberGroups.flatMap(group => group.renewals).map(renewal => renewal.medication.id),
  );
  const summaries = visit.currentSummaries.filter(
    ({ medication }) => !renewalIds.has(medication.id),
  );
  if (summaries.length === 0) {
    return null;
  }

  function renderRow(summary: MedicationSummary) {
    const { medication, regimen } = summary;
    return (
      <MedicationRow
        key={medication.id}
        medication={medication}
        subtitle={joinDetails(
          formatCurrentDoses(regimen, medication.unit, visit.today),
          formatShortage(summary, visit.today),
        )}
        onPress={() => navigation.navigate('CardDetail', { medicationId: medication.id })}
      />
    );
  }

  return (
    <>
      <SectionTitle title={t('otherMedications')} />
      <RowGroup>{summaries.map(renderRow)}</RowGroup>
    </>
  );
}

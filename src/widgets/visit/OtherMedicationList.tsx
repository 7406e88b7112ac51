import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import type { Visit } from '../../domain/visit/prepareVisit';
import { listDoseLines } from '../../features/documents/listDoseLines';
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
    visit.prescriberGroups
      .flatMap(group => group.renewals)
      .map(renewal => renewal.summary.medication.id),
  );
  const summaries = visit.currentSummaries.filter(
    ({ medication }) => !renewalIds.has(medication.id),
  );
  if (summaries.length === 0) {
    return null;
  }

  function renderRow(summary: MedicationSummary) {
    const { medication } = summary;
    return (
      <MedicationRow
        key={medication.id}
        medication={medication}
        subtitle={joinDetails(
          ...listDoseLines(summary, visit.today),
          formatShortage(summary, visit.today),
        )}
        onPress={() => navigation.navigate('MedicationDetail', { medicationId: medication.id })}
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

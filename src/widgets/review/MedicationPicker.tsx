import Layers from 'lucide-react-native/icons/layers';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { isAwaitingCode, type RepeatCandidate } from '../../domain/medications/findRepeatTarget';
import { isActiveMedication } from '../../domain/medications/medication';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import { useOwnerLabel } from '../../features/profiles/useOwnerLabel';
import type { RepeatChoice } from '../../features/review/useRepeatTarget';
import { useReviewFormContext } from '../../features/review/useReviewForm';
import { joinDetails } from '../../shared/format/formatText';
import { ListRow } from '../../shared/ui/ListRow';
import { MedicationRow } from '../../shared/ui/MedicationRow';
import { RowGroup } from '../../shared/ui/RowGroup';
import { SectionTitle } from '../../shared/ui/SectionTitle';
import { Sheet } from '../../shared/ui/Sheet';

const MAX_LIKELY_ROWS = 3;

type MedicationPickerProps = { target: RepeatChoice };

/** Offers the likely medications while no update is chosen, and all of them in a sheet. */
export function MedicationPicker({
  target: { candidate, candidates, decision, chooseMedication },
}: MedicationPickerProps) {
  const { t } = useTranslation('review', { keyPrefix: 'target' });
  const [isOpen, setIsOpen] = useState(false);
  const name = useWatch({ control: useReviewFormContext().control, name: 'name' }).trim();
  const otherCandidates = candidates.filter(other => other !== candidate);
  const likelyCandidates =
    decision === 'update'
      ? []
      : otherCandidates.filter(({ isLikely }) => isLikely).slice(0, MAX_LIKELY_ROWS);
  if (otherCandidates.length === 0) {
    return null;
  }

  function renderRow({ summary }: RepeatCandidate) {
    function chooseRow() {
      setIsOpen(false);
      chooseMedication(summary.medication.id);
    }
    return <CandidateRow key={summary.medication.id} summary={summary} onPress={chooseRow} />;
  }

  return (
    <>
      {likelyCandidates.length > 0 && (
        <SectionTitle title={name ? t('likely', { name }) : t('pickTitle')} />
      )}
      <RowGroup>
        {likelyCandidates.map(renderRow)}
        <ListRow
          icon={Layers}
          title={t(candidate ? 'pickAnother' : 'pick')}
          subtitle={candidate ? undefined : t('pickDetail')}
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      <Sheet isOpen={isOpen} title={t('pickTitle')} onClose={() => setIsOpen(false)}>
        <RowGroup isPlain>{otherCandidates.map(renderRow)}</RowGroup>
      </Sheet>
    </>
  );
}

type CandidateRowProps = { summary: MedicationSummary; onPress: () => void };

function CandidateRow({ summary, onPress }: CandidateRowProps) {
  const { t } = useTranslation('review', { keyPrefix: 'target' });
  const { medication } = summary;
  const status = isActiveMedication(medication)
    ? isAwaitingCode(summary) && t('awaitingCode')
    : t('archived');
  return (
    <MedicationRow
      medication={medication}
      subtitle={joinDetails(useOwnerLabel(medication.profileId), status || medication.prescriber)}
      onPress={onPress}
    />
  );
}

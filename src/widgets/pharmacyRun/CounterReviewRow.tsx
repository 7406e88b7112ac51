import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { MedicationCheckRow } from './MedicationCheckRow';
import type { CounterDraft } from '../../domain/pharmacyRun/counterDraft';
import { findActiveScript, findUnrecordedScript } from '../../domain/scripts/scriptQueries';
import type { CounterLine } from '../../features/pharmacyRun/useCounterLines';
import { selectIsProfileReadOnly } from '../../features/profiles/profileSelectors';
import { formatNumber, formatSupply } from '../../shared/format/formatQuantity';
import { formatMedicationName, joinDetails } from '../../shared/format/formatText';
import { Button } from '../../shared/ui/Button';
import { ChipGroup } from '../../shared/ui/ChipGroup';
import { useAppSelector } from '../../store/hooks';

const CODE_SUFFIX_LENGTH = 4;

type CounterReviewRowProps = {
  line: CounterLine;
  onChange: (fields: Partial<CounterDraft>) => void;
  onEditQuantities: () => void;
};

export function CounterReviewRow({ line, onChange, onEditQuantities }: CounterReviewRowProps) {
  const { t } = useTranslation('pharmacyRun');
  const { draft, summary, isRecorded } = line;
  const { medication } = summary;
  const isReadOnly = useAppSelector(state => selectIsProfileReadOnly(state, medication.profileId));
  const isSelected = draft.isIncluded && !isRecorded;
  const editLabel = t(
    draft.receivedQuantity === null ? 'review.enterQuantity' : 'review.changeQuantity',
  );

  function formatOutcome(): string {
    if (isRecorded) {
      return t('counter.recorded');
    }
    if (!draft.isIncluded) {
      return t(isReadOnly ? 'review.readOnly' : 'review.leftOut');
    }
    if (draft.receivedQuantity === null) {
      return t('review.quantityMissing');
    }
    return joinDetails(
      formatSupply(draft.receivedQuantity, medication),
      draft.owingId && t('review.owingCollected'),
      draft.supplyCount > 1 && t('review.supplies', { count: draft.supplyCount }),
      draft.owedQuantity > 0 &&
        t('review.stillOwed', { quantity: formatNumber(draft.owedQuantity, medication.unit) }),
    );
  }

  return (
    <MedicationCheckRow
      medication={medication}
      subtitle={formatOutcome()}
      isSelected={isSelected}
      isDisabled={isRecorded}
      onPress={() => onChange({ isIncluded: !draft.isIncluded })}
    >
      {isSelected && !draft.owingId && (
        <>
          <ScriptChoice line={line} onChange={onChange} />
          <Button
            isSmall
            variant="secondary"
            icon={Pencil}
            label={editLabel}
            accessibleName={`${editLabel}, ${formatMedicationName(medication)}`}
            onPress={onEditQuantities}
          />
        </>
      )}
    </MedicationCheckRow>
  );
}

/** Appears when a newer code replaced one whose pickup was never recorded. */
function ScriptChoice({
  line: { draft, summary },
  onChange,
}: Omit<CounterReviewRowProps, 'onEditQuantities'>) {
  const { t } = useTranslation('pharmacyRun', { keyPrefix: 'review' });
  const activeScript = findActiveScript(summary.scripts);
  const unrecordedScript = findUnrecordedScript(summary.scripts);
  if (!activeScript || !unrecordedScript) {
    return null;
  }
  const formatOption = (label: string, code: string | null) =>
    joinDetails(label, code && t('codeEnding', { suffix: code.slice(-CODE_SUFFIX_LENGTH) }));

  return (
    <ChipGroup
      label={t('whichCode')}
      options={[
        { value: activeScript.id, label: formatOption(t('newerCode'), activeScript.code) },
        { value: unrecordedScript.id, label: formatOption(t('olderCode'), unrecordedScript.code) },
      ]}
      value={draft.scriptId ?? activeScript.id}
      onChange={scriptId => onChange({ scriptId })}
    />
  );
}

import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { MedicationCheckRow } from './MedicationCheckRow';
import { type CounterDraft, findMissingInput } from '../../domain/pharmacyRun/counterDraft';
import type { CounterLine } from '../../features/pharmacyRun/useCounterLines';
import { selectIsProfileReadOnly } from '../../features/profiles/profileSelectors';
import { selectToday } from '../../features/session/sessionSelectors';
import { formatDate, formatDateWithYear } from '../../shared/format/formatDate';
import { formatNumber, formatSupply } from '../../shared/format/formatQuantity';
import { formatMedicationName, joinDetails } from '../../shared/format/formatText';
import { Button } from '../../shared/ui/Button';
import { WrapRow } from '../../shared/ui/WrapRow';
import { useAppSelector } from '../../store/hooks';
import { RecentPickupBanner } from '../pickup/RecentPickupBanner';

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
  const today = useAppSelector(selectToday);
  const missingInput = findMissingInput(draft, summary, today);
  const changeKey = draft.owingId ? 'review.changeDetails' : 'review.changeQuantity';
  const editLabel = t(missingInput ? `review.missing.${missingInput}.action` : changeKey);

  function formatOutcome(): string {
    if (isRecorded) {
      return t('counter.recorded');
    }
    if (!draft.isIncluded) {
      return t(isReadOnly ? 'review.readOnly' : 'review.leftOut');
    }
    if (missingInput) {
      return joinDetails(
        draft.owingId && t('review.owing'),
        t(`review.missing.${missingInput}.question`),
      );
    }
    return joinDetails(
      draft.receivedQuantity !== null && formatSupply(draft.receivedQuantity, medication),
      draft.owingId && t('review.owingCollected'),
      draft.date && draft.date < today && formatDate(draft.date, today),
      draft.useByDate && t('review.useBy', { date: formatDateWithYear(draft.useByDate) }),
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
      {isSelected && (
        <>
          {!draft.owingId && <RecentPickupBanner summary={summary} today={today} />}
          <WrapRow>
            {missingInput === 'date' && (
              <Button
                isSmall
                variant="secondary"
                label={t('review.collectedToday')}
                accessibleName={`${t('review.collectedToday')}, ${formatMedicationName(medication)}`}
                onPress={() => onChange({ date: today })}
              />
            )}
            <Button
              isSmall
              variant="secondary"
              icon={missingInput === 'date' ? undefined : Pencil}
              label={editLabel}
              accessibleName={`${editLabel}, ${formatMedicationName(medication)}`}
              onPress={onEditQuantities}
            />
          </WrapRow>
        </>
      )}
    </MedicationCheckRow>
  );
}

import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { MedicationCheckRow } from './MedicationCheckRow';
import type { CalendarDate } from '../../domain/calendar/calendarDate';
import {
  type CounterDraft,
  findMissingInput,
  isDraftInRecount,
} from '../../domain/pharmacyRun/counterDraft';
import { findLatestRecount } from '../../domain/stock/pickupQueries';
import type { CounterLine } from '../../features/pharmacyRun/useCounterLines';
import { selectIsProfileReadOnly } from '../../features/profiles/profileSelectors';
import { selectToday } from '../../features/runtime/runtimeSelectors';
import { formatDate, formatDateWithYear } from '../../shared/format/formatDate';
import { formatNumber, formatSupply } from '../../shared/format/formatQuantity';
import { formatMedicationName, joinDetails } from '../../shared/format/formatText';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { WrapRow } from '../../shared/ui/WrapRow';
import { useAppSelector } from '../../store/hooks';
import { RecentPickupBanner } from '../pickup/RecentPickupBanner';
import { RecountQuestion } from '../pickup/RecountQuestion';

type CounterReviewRowProps = {
  line: CounterLine;
  /** The date of a pickup that is recorded afterwards, which a recount may have included. */
  pastDate: CalendarDate | null;
  onChange: (fields: Partial<CounterDraft>) => void;
  onEditQuantities: () => void;
};

export function CounterReviewRow({
  line,
  pastDate,
  onChange,
  onEditQuantities,
}: CounterReviewRowProps) {
  const { t } = useTranslation(['pharmacyRun', 'pickup']);
  const { draft, summary, isRecorded } = line;
  const { medication } = summary;
  const isReadOnly = useAppSelector(state => selectIsProfileReadOnly(state, medication.profileId));
  const isSelected = draft.isIncluded && !isRecorded;
  const today = useAppSelector(selectToday);
  const missingInput = findMissingInput(draft, summary);
  const recount = findLatestRecount(summary, today);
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
      return t(`review.missing.${missingInput}.question`);
    }
    return joinDetails(
      draft.receivedQuantity !== null && formatSupply(draft.receivedQuantity, medication),
      draft.owingId && t('review.owingCollected'),
      draft.useByDate && t('review.useBy', { date: formatDateWithYear(draft.useByDate) }),
      draft.supplyCount > 1 && t('review.supplies', { count: draft.supplyCount }),
      draft.owedQuantity > 0 &&
        t('review.stillOwed', { quantity: formatNumber(draft.owedQuantity, medication.unit) }),
    );
  }

  function renderRecountQuestion() {
    if (!recount || !pastDate || pastDate > recount.date) {
      return null;
    }
    if (draft.owingId) {
      const message = t('pickup:beforeRecount', { date: formatDate(recount.date, today) });
      return pastDate < recount.date && <Banner tone="accent" message={message} />;
    }
    return (
      <RecountQuestion
        recount={recount}
        unit={medication.unit}
        today={today}
        isIncluded={isDraftInRecount(draft, recount, pastDate)}
        onChange={isInRecount => onChange({ isInRecount })}
      />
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
          {renderRecountQuestion()}
          <WrapRow>
            <Button
              isSmall
              variant="secondary"
              icon={Pencil}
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

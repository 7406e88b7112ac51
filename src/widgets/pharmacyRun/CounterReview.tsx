import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CounterPickupForm } from './CounterPickupForm';
import { CounterReviewRow } from './CounterReviewRow';
import { PickupDateCard } from './PickupDateCard';
import { ProfileGroups } from './ProfileGroups';
import type { CalendarDate } from '../../domain/calendar/calendarDate';
import { type CounterDraft, findMissingInput } from '../../domain/pharmacyRun/counterDraft';
import { isPickupDateRequired } from '../../domain/stock/pickupQueries';
import { useAction } from '../../features/actions/useAction';
import { recordPharmacyRun } from '../../features/pharmacyRun/pharmacyRunThunks';
import type { CounterLine } from '../../features/pharmacyRun/useCounterLines';
import { useOwnerLabel } from '../../features/profiles/useOwnerLabel';
import { selectToday } from '../../features/runtime/runtimeSelectors';
import { formatMedicationName } from '../../shared/format/formatText';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { Screen } from '../../shared/ui/Screen';
import { Sheet } from '../../shared/ui/Sheet';
import { useAppSelector } from '../../store/hooks';
import { CollectionForm } from '../pickup/CollectionForm';

type CounterReviewProps = {
  lines: readonly CounterLine[];
  chosenDate: CalendarDate | null;
  isAlreadyCollected: boolean;
  onDateChange: (date: CalendarDate) => void;
  onDraftChange: (itemId: string, fields: Partial<CounterDraft>) => void;
  onBack?: () => void;
  onSaved: () => void;
};

export function CounterReview({
  lines,
  chosenDate,
  isAlreadyCollected,
  onDateChange,
  onDraftChange,
  onBack,
  onSaved,
}: CounterReviewProps) {
  const { t, i18n } = useTranslation('pharmacyRun', { keyPrefix: 'review' });
  const today = useAppSelector(selectToday);
  const { runUndoableAction, isPending } = useAction();
  const [editedLine, setEditedLine] = useState<CounterLine | null>(null);
  const [dateErrorCount, setDateErrorCount] = useState(0);
  const editedMedication = editedLine?.summary.medication;
  const editedOwing = editedLine?.summary.openOwings.find(
    ({ id }) => id === editedLine.draft.owingId,
  );
  const ownerLabel = useOwnerLabel(editedMedication?.profileId ?? '');
  const includedLines = lines.filter(line => line.draft.isIncluded && !line.isRecorded);
  const count = includedLines.length;
  const isDateRequired = includedLines.some(line => isPickupDateRequired(line.summary, today));
  const date = chosenDate ?? (isDateRequired ? null : today);

  function recordLines() {
    const incompleteLine = includedLines.find(line => findMissingInput(line.draft, line.summary));
    if (!date) {
      setDateErrorCount(dateErrorCount + 1);
    } else if (incompleteLine) {
      setEditedLine(incompleteLine);
    } else {
      runUndoableAction(
        recordPharmacyRun(
          includedLines.map(line => line.draft),
          date,
        ),
        t('recorded', { count }),
        onSaved,
      );
    }
  }

  function applyEdit({ draft }: CounterLine, fields: Partial<CounterDraft>) {
    onDraftChange(draft.itemId, fields);
    setEditedLine(null);
  }

  const renderRow = (line: CounterLine) => (
    <CounterReviewRow
      key={line.draft.itemId}
      line={line}
      pastDate={date && (isAlreadyCollected || date < today) ? date : null}
      onChange={fields => onDraftChange(line.draft.itemId, fields)}
      onEditQuantities={() => setEditedLine(line)}
    />
  );

  return (
    <Screen
      title={t('title')}
      contentKey={dateErrorCount}
      onBack={onBack}
      footer={
        <Button
          label={t('record', { count })}
          isDisabled={count === 0}
          isLoading={isPending}
          onPress={recordLines}
        />
      }
    >
      <PickupDateCard date={date} hasError={!date && dateErrorCount > 0} onChange={onDateChange} />
      <Banner tone="accent" message={t('hint')} />
      <ProfileGroups items={lines} renderRow={renderRow} />
      <Sheet
        isOpen={editedLine !== null}
        title={editedMedication ? formatMedicationName(editedMedication) : ''}
        subtitle={ownerLabel}
        onClose={() => setEditedLine(null)}
      >
        {editedLine &&
          (editedOwing ? (
            <CollectionForm
              summary={editedLine.summary}
              owing={editedOwing}
              initialDraft={editedLine.draft}
              submitLabel={i18n.t('actions.done')}
              onSubmit={({ quantity, ...fields }) =>
                applyEdit(editedLine, { ...fields, receivedQuantity: quantity })
              }
            />
          ) : (
            <CounterPickupForm
              line={editedLine}
              isToday={date === today}
              onSubmit={fields => applyEdit(editedLine, fields)}
            />
          ))}
      </Sheet>
    </Screen>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CounterPickupForm } from './CounterPickupForm';
import { CounterReviewRow } from './CounterReviewRow';
import { ProfileGroups } from './ProfileGroups';
import { type CounterDraft, findMissingInput } from '../../domain/pharmacyRun/counterDraft';
import { useAction } from '../../features/actions/useAction';
import { recordPharmacyRun } from '../../features/pharmacyRun/recordPharmacyRun';
import type { CounterLine } from '../../features/pharmacyRun/useCounterLines';
import { useOwnerLabel } from '../../features/profiles/useOwnerLabel';
import { selectToday } from '../../features/session/sessionSelectors';
import { formatMedicationName } from '../../shared/format/formatText';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { Screen } from '../../shared/ui/Screen';
import { Sheet } from '../../shared/ui/Sheet';
import { useAppSelector } from '../../store/hooks';
import { CollectionForm } from '../pickup/CollectionForm';

type CounterReviewProps = {
  lines: readonly CounterLine[];
  onDraftChange: (itemId: string, fields: Partial<CounterDraft>) => void;
  onBack: () => void;
  onSaved: () => void;
};

export function CounterReview({ lines, onDraftChange, onBack, onSaved }: CounterReviewProps) {
  const { t, i18n } = useTranslation('pharmacyRun', { keyPrefix: 'review' });
  const today = useAppSelector(selectToday);
  const { runUndoableAction, isPending } = useAction();
  const [editedLine, setEditedLine] = useState<CounterLine | null>(null);
  const editedMedication = editedLine?.summary.medication;
  const editedOwing = editedLine?.summary.openOwings.find(
    ({ id }) => id === editedLine.draft.owingId,
  );
  const ownerLabel = useOwnerLabel(editedMedication?.profileId ?? '');
  const includedLines = lines.filter(line => line.draft.isIncluded && !line.isRecorded);
  const count = includedLines.length;

  function recordLines() {
    const incompleteLine = includedLines.find(line =>
      findMissingInput(line.draft, line.summary, today),
    );
    if (incompleteLine) {
      setEditedLine(incompleteLine);
    } else {
      runUndoableAction(
        recordPharmacyRun(includedLines.map(line => line.draft)),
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
      onChange={fields => onDraftChange(line.draft.itemId, fields)}
      onEditQuantities={() => setEditedLine(line)}
    />
  );

  return (
    <Screen
      title={t('title')}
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
              onSubmit={fields => applyEdit(editedLine, fields)}
            />
          ))}
      </Sheet>
    </Screen>
  );
}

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
import { formatMedicationName } from '../../shared/format/formatText';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { Screen } from '../../shared/ui/Screen';
import { Sheet } from '../../shared/ui/Sheet';

type CounterReviewProps = {
  lines: readonly CounterLine[];
  onDraftChange: (itemId: string, fields: Partial<CounterDraft>) => void;
  onBack: () => void;
  onSaved: () => void;
};

export function CounterReview({ lines, onDraftChange, onBack, onSaved }: CounterReviewProps) {
  const { t } = useTranslation('pharmacyRun', { keyPrefix: 'review' });
  const { runUndoableAction, isPending } = useAction();
  const [editedLine, setEditedLine] = useState<CounterLine | null>(null);
  const editedMedication = editedLine?.summary.medication;
  const ownerLabel = useOwnerLabel(editedMedication?.profileId ?? '');
  const includedLines = lines.filter(line => line.draft.isIncluded && !line.isRecorded);
  const count = includedLines.length;

  function recordLines() {
    const incompleteLine = includedLines.find(line => findMissingInput(line.draft, line.summary));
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
        {editedLine && (
          <CounterPickupForm
            line={editedLine}
            onSubmit={fields => {
              onDraftChange(editedLine.draft.itemId, fields);
              setEditedLine(null);
            }}
          />
        )}
      </Sheet>
    </Screen>
  );
}

import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DoseOutcome } from '../../domain/missedDoses/doseOutcome';
import { useAction } from '../../features/actions/useAction';
import { removeDoseOutcome } from '../../features/missedDoses/doseOutcomeThunks';
import { formatDate } from '../../shared/format/formatDate';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { ListRow } from '../../shared/ui/ListRow';
import { MedicationSheet } from '../medication/MedicationSheet';
import type { SegmentProps } from '../medicationDetail/SegmentProps';

type DoseOutcomeRowProps = SegmentProps & { outcome: DoseOutcome };

export function DoseOutcomeRow({ summary, outcome, today, isEditable }: DoseOutcomeRowProps) {
  const { t } = useTranslation('shortage');
  const { runUndoableAction } = useAction();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { dueDate, takenDate, recordedDate } = outcome;
  const title = takenDate
    ? t(takenDate > recordedDate ? 'history.planned' : 'history.taken', {
        date: formatDate(takenDate, today),
      })
    : t('history.skipped');

  return (
    <>
      <ListRow
        icon={CalendarClock}
        tone="neutral"
        title={title}
        subtitle={t('wasDue', { date: formatDate(dueDate, today) })}
        onPress={isEditable ? () => setIsSheetOpen(true) : undefined}
      />
      <MedicationSheet
        isOpen={isSheetOpen}
        title={title}
        medication={summary.medication}
        onClose={() => setIsSheetOpen(false)}
      >
        <AppText color="textSecondary">{t('history.removeHint')}</AppText>
        <Button
          variant="danger"
          label={t('history.remove')}
          onPress={() => runUndoableAction(removeDoseOutcome(outcome), t('history.removed'))}
        />
      </MedicationSheet>
    </>
  );
}

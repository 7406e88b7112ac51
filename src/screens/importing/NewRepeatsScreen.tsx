import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportedScript } from '../../domain/importing/importedScript';
import { useAction } from '../../features/actions/useAction';
import { useCloseSteps } from '../../features/importing/useCloseSteps';
import { useImportNavigation } from '../../features/importing/useImportNavigation';
import {
  isSkipped,
  isUnresolved,
  listSelectedRows,
  type ProblemRow,
  type RepeatAnswers,
  type RepeatRow,
  type UnmatchedRow,
  type UpdateRow,
} from '../../features/repeats/repeatRow';
import { saveRepeats } from '../../features/repeats/repeatThunks';
import { useRepeatRows } from '../../features/repeats/useRepeatRows';
import type { StackScreenProps } from '../../shared/navigation/routes';
import { RowGroup } from '../../shared/ui/RowGroup';
import { Screen } from '../../shared/ui/Screen';
import { SectionTitle } from '../../shared/ui/SectionTitle';
import { ProfileGroups } from '../../widgets/pharmacyRun/ProfileGroups';
import { ReadingProgress } from '../../widgets/repeats/ReadingProgress';
import { RepeatProblemRow } from '../../widgets/repeats/RepeatProblemRow';
import { RepeatQuestionRow } from '../../widgets/repeats/RepeatQuestionRow';
import { RepeatRowSkeletons } from '../../widgets/repeats/RepeatRowSkeletons';
import { RepeatUpdateRow } from '../../widgets/repeats/RepeatUpdateRow';
import { SaveRepeatsFooter } from '../../widgets/repeats/SaveRepeatsFooter';

export function NewRepeatsScreen({ route }: StackScreenProps<'NewRepeats'>) {
  const { requests, earlierStepCount = 0 } = route.params;
  const { t } = useTranslation(['importing', 'review']);
  const isFocused = useIsFocused();
  const closeSteps = useCloseSteps(earlierStepCount);
  const { openReview } = useImportNavigation();
  const { runUndoableAction, isPending } = useAction();
  const {
    items,
    rows: currentRows,
    progress,
    setAnswers,
    retryFailedItems,
  } = useRepeatRows(requests);
  const [isSubmitted, setIsSubmitted] = useState(false);
  // Saving removes the rows, which must stay in view while the screen slides away.
  const [closingRows, setClosingRows] = useState<RepeatRow[] | null>(null);

  const rows = closingRows ?? currentRows;
  const pendingCount = rows.filter(row => row.kind === 'pending').length;
  const updateRows = rows.filter(row => row.kind === 'update');
  const unresolvedRows = rows.filter(isUnresolved);
  const skippedRows = rows.filter(isSkipped);
  const selectedRows = listSelectedRows(rows);
  const incompleteRow = selectedRows.find(({ pickups }) =>
    pickups.some(({ answers, draft }) => answers && !draft),
  );

  const closeScreen = useEffectEvent(closeSteps);
  const shouldClose = closingRows !== null || (rows.length === 0 && isFocused);
  useEffect(() => {
    if (shouldClose) {
      closeScreen();
    }
  }, [shouldClose]);

  function saveRows() {
    setIsSubmitted(true);
    if (!incompleteRow) {
      runUndoableAction(
        saveRepeats(items),
        t('repeats.saved', { count: selectedRows.length }),
        () => setClosingRows(unresolvedRows.length === 0 ? rows : null),
      );
    }
  }

  function editDetails(editedRow: RepeatRow, imported: ImportedScript) {
    const { index, request, answers } = editedRow.item;
    const declinedMedicationIds =
      editedRow.kind === 'unmatched'
        ? editedRow.candidates.map(({ summary }) => summary.medication.id)
        : [];
    const medicationId = answers.medicationId ?? request.medicationId;
    const hasOtherScripts = rows.some(row => row.item.index !== index && !isSkipped(row));
    openReview(
      { ...request, medicationId, declinedMedicationIds },
      imported,
      hasOtherScripts ? 0 : earlierStepCount + 1,
    );
  }

  function renderRow(row: UpdateRow | UnmatchedRow | ProblemRow) {
    const key = row.item.index;
    const onAnswer = (answers: RepeatAnswers) => setAnswers(row.item, answers);
    const onEdit = (imported: ImportedScript) => editDetails(row, imported);
    switch (row.kind) {
      case 'update':
        return (
          <RepeatUpdateRow
            key={key}
            row={row}
            isSubmitted={isSubmitted}
            onAnswer={onAnswer}
            onEdit={onEdit}
          />
        );
      case 'unmatched':
        return <RepeatQuestionRow key={key} row={row} onAnswer={onAnswer} onEdit={onEdit} />;
      default:
        return <RepeatProblemRow key={key} row={row} onRetry={retryFailedItems} onEdit={onEdit} />;
    }
  }

  return (
    <Screen
      title={t('repeats.title', { count: rows.length - skippedRows.length })}
      footer={
        pendingCount > 0 ? (
          <ReadingProgress {...progress} />
        ) : (
          <SaveRepeatsFooter
            rows={updateRows}
            incompleteRow={isSubmitted ? incompleteRow : undefined}
            isSaving={isPending}
            onSave={saveRows}
            onClose={() => setClosingRows(rows)}
          />
        )
      }
    >
      {updateRows.length > 0 && <SectionTitle title={t('review:target.update')} />}
      <ProfileGroups items={updateRows} renderRow={renderRow} />
      {unresolvedRows.length > 0 && (
        <>
          <SectionTitle title={t('repeats.unresolved')} />
          <RowGroup>{unresolvedRows.map(renderRow)}</RowGroup>
        </>
      )}
      {pendingCount > 0 && <RepeatRowSkeletons rowCount={pendingCount} />}
      {skippedRows.length > 0 && (
        <>
          <SectionTitle title={t('repeats.skipped')} />
          <RowGroup>{skippedRows.map(renderRow)}</RowGroup>
        </>
      )}
    </Screen>
  );
}

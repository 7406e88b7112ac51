import { useTranslation } from 'react-i18next';

import { compareByName } from '../../domain/box/boxModel';
import { listTickedSlots } from '../../domain/box/fillSession';
import { useAction } from '../../features/actions/useAction';
import {
  requireSummary,
  selectProfileSummaries,
} from '../../features/medications/medicationSelectors';
import { useOwnerLabel } from '../../features/profiles/useOwnerLabel';
import { selectToday } from '../../features/runtime/runtimeSelectors';
import { getUnusableQuantity } from '../../features/stock/describeStock';
import { type MedicationCount, recountMedications } from '../../features/stock/stockThunks';
import { useBatchCountForm } from '../../features/stock/useBatchCountForm';
import { formatList, joinDetails } from '../../shared/format/formatText';
import { DiscardEditsGuard } from '../../shared/forms/DiscardEditsGuard';
import { useCloseOnSave } from '../../shared/forms/useCloseOnSave';
import { Button } from '../../shared/ui/Button';
import { Screen } from '../../shared/ui/Screen';
import { useAppSelector, useAppStore } from '../../store/hooks';
import { toastShown } from '../../store/toastSlice';
import { PageHeading } from '../../widgets/box/PageHeading';
import { BatchCountFields } from '../../widgets/stock/BatchCountFields';

export function CountAllScreen() {
  const { t } = useTranslation('stock', { keyPrefix: 'countAll' });
  const store = useAppStore();
  const summaries = useAppSelector(selectProfileSummaries);
  const { runAction, isPending } = useAction();
  const { isSaved, closeAsSaved } = useCloseOnSave();
  const today = useAppSelector(selectToday);
  const batch = useBatchCountForm(
    [...summaries].sort(compareByName),
    listTickedSlots(summaries[0]?.records.fills ?? [], today),
  );
  const { form, rows, countedRowCount } = batch;
  const ownerLabel = useOwnerLabel(rows[0]?.summary.medication.profileId ?? '');

  function describeResult(counts: readonly MedicationCount[]): string {
    const names = counts.flatMap(count => {
      const summary = requireSummary(store.getState(), count.medicationId);
      return getUnusableQuantity(count, summary) > 0 ? summary.medication.name : [];
    });
    return joinDetails(
      t('saved', { count: counts.length }),
      names.length > 0 && t('pastDate', { names: formatList(names) }),
    );
  }

  const saveCounts = form.handleSubmit(counts =>
    runAction(recountMedications(counts), {
      onSuccess: undoableChanges => {
        store.dispatch(toastShown({ message: describeResult(counts), undoableChanges }));
        closeAsSaved();
      },
    }),
  );

  return (
    <Screen
      title={t('title')}
      subtitle={ownerLabel}
      footer={
        <Button
          label={t('save', { count: countedRowCount })}
          isDisabled={countedRowCount === 0}
          isLoading={isPending || isSaved}
          onPress={saveCounts}
        />
      }
    >
      <PageHeading
        title={t(rows.some(row => row.summary.boxedQuantity > 0) ? 'headingWithBox' : 'heading')}
        message={t('message')}
      />
      <BatchCountFields batch={batch} />
      <DiscardEditsGuard hasUnsavedEdits={countedRowCount > 0 && !isSaved} />
    </Screen>
  );
}

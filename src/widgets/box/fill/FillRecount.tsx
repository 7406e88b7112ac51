import { useTranslation } from 'react-i18next';

import { FillFrame } from './FillFrame';
import type { Fill } from '../../../domain/box/box';
import type { BoxEntry } from '../../../domain/box/boxModel';
import type { Slot } from '../../../domain/schedules/schedule';
import { useAction } from '../../../features/actions/useAction';
import { selectSummary } from '../../../features/medications/medicationSelectors';
import { recountMedications } from '../../../features/stock/stockThunks';
import { useBatchCountForm } from '../../../features/stock/useBatchCountForm';
import { DiscardEditsGuard } from '../../../shared/forms/DiscardEditsGuard';
import { useAppStore } from '../../../store/hooks';
import { BatchCountFields } from '../../stock/BatchCountFields';
import { PageHeading } from '../PageHeading';
import { WizardButtons } from '../WizardButtons';

type FillRecountProps = {
  fill: Fill;
  initialEntries: readonly BoxEntry[];
  initialTakenSlots: readonly Slot[];
  onBack?: () => void;
  onDone: () => void;
};

export function FillRecount({
  fill,
  initialEntries,
  initialTakenSlots,
  onBack,
  onDone,
}: FillRecountProps) {
  const { t } = useTranslation('box', { keyPrefix: 'recount' });
  const store = useAppStore();
  const { runAction, isPending } = useAction();
  const batch = useBatchCountForm(
    initialEntries.flatMap(
      ({ medication }) => selectSummary(store.getState(), medication.id) ?? [],
    ),
    initialTakenSlots,
  );
  const hasCounts = batch.countedRowCount > 0;
  const saveCounts = batch.form.handleSubmit(counts =>
    runAction(recountMedications(counts), { onSuccess: onDone }),
  );

  return (
    <FillFrame
      fill={fill}
      title={t('title')}
      footer={
        <WizardButtons
          nextLabel={t(hasCounts ? 'save' : 'skip')}
          isPending={isPending}
          // Going back would discard the typed counts.
          onBack={hasCounts ? undefined : onBack}
          onNext={saveCounts}
        />
      }
    >
      <PageHeading title={t('heading')} message={t('message')} />
      <BatchCountFields batch={batch} />
      <DiscardEditsGuard hasUnsavedEdits={hasCounts} />
    </FillFrame>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PreviousSupplyChoice } from './PreviousSupplyChoice';
import {
  type MedicationDraft,
  planMedicationSave,
} from '../../domain/medications/planMedicationSave';
import { previewChanges } from '../../domain/medications/previewChanges';
import { applyStrengthChange, type StrengthEdit } from '../../domain/medications/strengthEdit';
import type { StockCount } from '../../domain/stock/stockChanges';
import { selectSummary } from '../../features/medications/medicationSelectors';
import { selectToday } from '../../features/runtime/runtimeSelectors';
import { createBlankCountValues } from '../../features/stock/countValues';
import { Banner } from '../../shared/ui/Banner';
import { useAppSelector } from '../../store/hooks';
import { CountForm } from '../stock/CountForm';

const EMPTY_COUNT: StockCount = {
  packQuantity: 0,
  takenSlots: [],
  openedDate: null,
  useByDate: null,
};

type NewStrengthFormProps = {
  draft: MedicationDraft;
  edit: StrengthEdit;
  onSave: (draft: MedicationDraft) => void;
};

/** The first count of a new strength. It starts blank, because any earlier figure is of the old one. */
export function NewStrengthForm({ draft, edit, onSave }: NewStrengthFormProps) {
  const { t } = useTranslation('strength', { keyPrefix: 'newStrength' });
  const today = useAppSelector(selectToday);
  const summary = useAppSelector(state => selectSummary(state, draft.medicationId));
  const [retainedSupplyIds, setRetainedSupplyIds] = useState<string[]>([]);
  const emptyDraft = applyStrengthChange({ ...draft, script: null }, edit, EMPTY_COUNT);
  const preview =
    summary &&
    previewChanges(
      summary.records,
      context => planMedicationSave(emptyDraft, [summary], context),
      today,
      summary.leadDays,
    );
  if (!preview) {
    return null;
  }

  return (
    <>
      {summary.boxedQuantity > 0 && <Banner tone="accent" message={t('boxNote', edit)} />}
      <PreviousSupplyChoice
        summary={summary}
        edit={edit}
        retainedIds={retainedSupplyIds}
        onChange={setRetainedSupplyIds}
      />
      <CountForm
        summary={preview}
        initialValues={createBlankCountValues(preview, [])}
        label={t('countLabel', edit)}
        hint={t('countHint', edit)}
        submitLabel={t('save')}
        onSubmit={count =>
          onSave(applyStrengthChange({ ...draft, retainedSupplyIds }, edit, count))
        }
      />
    </>
  );
}

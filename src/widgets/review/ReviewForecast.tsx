import { useWatch } from 'react-hook-form';

import { planMedicationSave } from '../../domain/medications/planMedicationSave';
import { previewChanges } from '../../domain/medications/previewChanges';
import { createReviewSchema, type ReviewContext } from '../../features/review/reviewSchema';
import { useReviewFormContext } from '../../features/review/useReviewForm';
import { selectLeadDays } from '../../features/settings/settingsSelectors';
import { useAppSelector } from '../../store/hooks';
import { ForecastLine } from '../medication/ForecastLine';

type ReviewForecastProps = { context: ReviewContext };

/** Appears as soon as the dose and the stock are valid. */
export function ReviewForecast({ context }: ReviewForecastProps) {
  const { card, today } = context;
  const leadDays = useAppSelector(selectLeadDays);
  const values = useWatch({
    control: useReviewFormContext().control,
    // The name and the script do not affect the forecast, so their errors must not hide it.
    compute: typedValues => ({ ...typedValues, name: 'preview', isPrescription: false }),
  });

  const draft = createReviewSchema(values, context).safeParse(values).data;
  const summary =
    draft &&
    previewChanges(
      card?.records ?? null,
      changeContext => planMedicationSave(draft, card ? [card] : [], changeContext),
      today,
      leadDays,
    );

  return summary ? <ForecastLine summary={summary} today={today} dateKind="reorder" /> : null;
}

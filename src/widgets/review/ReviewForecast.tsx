import { useWatch } from 'react-hook-form';

import { planMedicationSave } from '../../domain/medications/planMedicationSave';
import { previewChanges } from '../../domain/medications/previewChanges';
import { listOwnedRecords } from '../../domain/records/recordIndex';
import { createReviewSchema, type ReviewContext } from '../../features/review/reviewSchema';
import { useReviewFormContext } from '../../features/review/useReviewForm';
import { selectLeadDays } from '../../features/settings/settingsSelectors';
import { useAppSelector } from '../../store/hooks';
import { ForecastLine } from '../medication/ForecastLine';

type ReviewForecastProps = { context: ReviewContext };

/** Appears as soon as the dose and the stock are valid. */
export function ReviewForecast({ context }: ReviewForecastProps) {
  const { summary, today } = context;
  const leadDays = useAppSelector(selectLeadDays);
  const pauses = useAppSelector(state =>
    listOwnedRecords(state.records, 'pauses', context.profileId),
  );
  const values = useWatch({
    control: useReviewFormContext().control,
    // The name and the script do not affect the forecast, so their errors must not hide it.
    compute: typedValues => ({ ...typedValues, name: 'preview', isPrescription: false }),
  });

  const draft = createReviewSchema(values, context).safeParse(values).data;
  const preview =
    draft &&
    previewChanges(
      summary?.records ?? { pauses },
      changeContext => planMedicationSave(draft, summary ? [summary] : [], changeContext),
      today,
      leadDays,
    );

  return preview ? <ForecastLine summary={preview} today={today} dateKind="reorder" /> : null;
}

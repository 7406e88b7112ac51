import { useWatch } from 'react-hook-form';

import { createReviewSchema, type ReviewContext } from './reviewSchema';
import type { ReviewValues } from './reviewValues';
import { useReviewFormContext } from './useReviewForm';
import { planMedicationSave } from '../../domain/medications/planMedicationSave';
import { previewChanges } from '../../domain/medications/previewChanges';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import { listOwnedRecords } from '../../domain/records/recordIndex';
import { useAppSelector } from '../../store/hooks';
import { selectLeadDays } from '../settings/settingsSelectors';

/** Returns the summary that saving Review with `overrides` would give, or null while it is invalid. */
export function useReviewPreview(
  context: ReviewContext,
  overrides: Partial<ReviewValues> = {},
): MedicationSummary | null {
  const { summary, today } = context;
  const leadDays = useAppSelector(selectLeadDays);
  const pauses = useAppSelector(state =>
    listOwnedRecords(state.records, 'pauses', context.profileId),
  );
  const values = useWatch({
    control: useReviewFormContext().control,
    // The name and the script do not affect the forecast, so their errors must not hide it.
    compute: typedValues => ({
      ...typedValues,
      name: 'preview',
      isPrescription: false,
      ...overrides,
    }),
  });

  const draft = createReviewSchema(values, context).safeParse(values).data;
  return draft
    ? previewChanges(
        summary?.records ?? { pauses },
        changeContext => planMedicationSave(draft, summary ? [summary] : [], changeContext),
        today,
        leadDays,
      )
    : null;
}

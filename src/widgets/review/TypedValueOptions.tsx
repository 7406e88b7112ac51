import { isEqual } from 'es-toolkit/predicate';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ReviewContext } from '../../features/review/reviewSchema';
import { createReviewValues, type ReviewValues } from '../../features/review/reviewValues';
import { useReviewFormContext } from '../../features/review/useReviewForm';
import { OptionRow } from '../../shared/ui/OptionRow';
import { RowGroup } from '../../shared/ui/RowGroup';

const CONFIRMED_FIELDS = ['dose', 'count'] as const;

type TypedValueOptionsProps = {
  context: ReviewContext;
  /** What the user typed before the medication matched. */
  newMedicationValues: Partial<ReviewValues>;
};

/** A repeat takes a dose or a count that was typed before the match only if the user ticks it. */
export function TypedValueOptions({ context, newMedicationValues }: TypedValueOptionsProps) {
  const { t } = useTranslation('review', { keyPrefix: 'target.useTyped' });
  const { control, setValue } = useReviewFormContext();
  const values = useWatch({ control });
  const savedValues = createReviewValues(context);
  const typedValues = {
    ...createReviewValues({ ...context, summary: null }),
    ...newMedicationValues,
  };
  const fields = CONFIRMED_FIELDS.filter(
    field => field in newMedicationValues && !isEqual(typedValues[field], savedValues[field]),
  );
  if (fields.length === 0 || typedValues.dosageForm.form !== savedValues.dosageForm.form) {
    return null;
  }

  return (
    <RowGroup>
      {fields.map(field => {
        const isSelected = isEqual(values[field], typedValues[field]);
        const nextValues = isSelected ? savedValues : typedValues;
        return (
          <OptionRow
            key={field}
            role="checkbox"
            title={t(field)}
            isSelected={isSelected}
            onPress={() => setValue(field, nextValues[field], { shouldDirty: true })}
          />
        );
      })}
    </RowGroup>
  );
}

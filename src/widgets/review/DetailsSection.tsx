import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AliasList } from './AliasList';
import { ExpandableCard } from './ExpandableCard';
import type { ReviewContext } from '../../features/review/reviewSchema';
import { useReviewFormContext } from '../../features/review/useReviewForm';
import { FormTextField } from '../../shared/forms/FormField';

const FREE_TEXT_FIELDS = ['directions', 'purpose', 'note'] as const;

type DetailsSectionProps = { context: ReviewContext };

/** The optional text about a medication, none of which affects its forecast. */
export function DetailsSection({ context: { mode, summary } }: DetailsSectionProps) {
  const { t } = useTranslation('review', { keyPrefix: 'details' });
  const { control } = useReviewFormContext();
  const { errors } = useFormState({ control });

  return (
    <ExpandableCard
      label={t('title')}
      summary={t('summary')}
      isInitiallyOpen={mode === 'edit'}
      hasError={Boolean(errors.ingredient) || FREE_TEXT_FIELDS.some(name => errors[name])}
    >
      {FREE_TEXT_FIELDS.map(name => (
        <FormTextField
          key={name}
          control={control}
          name={name}
          label={t(`${name}.label`)}
          placeholder={t(`${name}.placeholder`)}
          hint={t(`${name}.hint`)}
          autoCorrect
        />
      ))}
      <FormTextField
        control={control}
        name="ingredient"
        label={t('ingredient.label')}
        placeholder={t('ingredient.placeholder')}
        autoCapitalize="none"
      />
      {summary && <AliasList medication={summary.medication} />}
    </ExpandableCard>
  );
}

import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AliasList } from './AliasList';
import { NameField } from './NameField';
import { SectionCard } from './SectionCard';
import { useFieldStatus } from './useFieldStatus';
import { MEDICATION_FORMS, UNITS_BY_FORM } from '../../domain/medications/medication';
import type { ReviewContext } from '../../features/review/reviewSchema';
import { useReviewFormContext } from '../../features/review/useReviewForm';
import { formatUnit } from '../../shared/format/formatQuantity';
import { FormTextField } from '../../shared/forms/FormField';
import { ChipGroup } from '../../shared/ui/ChipGroup';
import { FORM_ICONS } from '../../shared/ui/domainIcons';

type MedicationSectionProps = { context: ReviewContext };

export function MedicationSection({ context: { imported, summary } }: MedicationSectionProps) {
  const { t } = useTranslation(['review', 'common']);
  const { control } = useReviewFormContext();
  const { field: dosageForm } = useController({ control, name: 'dosageForm' });
  const { form, unit } = dosageForm.value;

  return (
    <SectionCard title={t('sections.medication')}>
      <NameField imported={imported} />
      <FormTextField
        control={control}
        name="strength"
        label={t('medication.strength')}
        placeholder={t('medication.strengthPlaceholder')}
        autoCapitalize="none"
        status={useFieldStatus(imported, 'strength', 'strength')}
      />
      <ChipGroup
        label={t('medication.form')}
        options={MEDICATION_FORMS.map(value => ({
          value,
          label: t(`common:forms.${value}`),
          icon: FORM_ICONS[value],
        }))}
        value={form}
        onChange={value =>
          dosageForm.onChange({
            form: value,
            unit: value === form ? unit : UNITS_BY_FORM[value][0],
          })
        }
      />
      {UNITS_BY_FORM[form].length > 1 && (
        <ChipGroup
          label={t('medication.unit')}
          options={UNITS_BY_FORM[form].map(value => ({ value, label: formatUnit(value) }))}
          value={unit}
          onChange={value => dosageForm.onChange({ form, unit: value })}
        />
      )}
      <FormTextField
        control={control}
        name="ingredient"
        label={t('medication.ingredient')}
        placeholder={t('medication.ingredientPlaceholder')}
        autoCapitalize="none"
      />
      {summary && <AliasList medication={summary.medication} />}
    </SectionCard>
  );
}

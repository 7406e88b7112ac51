import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CourseFields } from './CourseFields';
import { DoseGroupFields } from './DoseGroupFields';
import { SectionCard } from './SectionCard';
import { canBePrimed } from '../../domain/medications/medication';
import { createDoseSchema } from '../../features/review/doseSchema';
import { FREQUENCIES } from '../../features/review/doseValues';
import type { ReviewContext } from '../../features/review/reviewSchema';
import { useReviewFormContext } from '../../features/review/useReviewForm';
import { formatCurrentDoses, listCourseLines } from '../../shared/format/formatDoses';
import { formatUnit } from '../../shared/format/formatQuantity';
import { FormDateField, FormTextField } from '../../shared/forms/FormField';
import { Banner } from '../../shared/ui/Banner';
import { ChipGroup } from '../../shared/ui/ChipGroup';
import { Disclosure } from '../../shared/ui/Disclosure';

type DoseSectionProps = { context: ReviewContext };

export function DoseSection({ context }: DoseSectionProps) {
  const { t } = useTranslation('review');
  const { control } = useReviewFormContext();
  const { field: frequency } = useController({ control, name: 'dose.frequency' });
  const { unit } = useWatch({ control, name: 'dosageForm' });

  return (
    <SectionCard title={t('sections.dose')}>
      <ChipGroup
        label={t('dose.frequency')}
        options={FREQUENCIES.map(value => ({ value, label: t(`dose.frequencies.${value}`) }))}
        value={frequency.value}
        onChange={frequency.onChange}
      />
      {frequency.value === 'asNeeded' ? (
        <FormTextField
          control={control}
          name="lowStockLevel"
          label={t('dose.lowStockLevel')}
          hint={t('dose.asNeededHint')}
          inputMode="decimal"
          suffix={formatUnit(unit)}
        />
      ) : (
        <ScheduledDoseFields context={context} />
      )}
    </SectionCard>
  );
}

function ScheduledDoseFields({ context: { today, summary } }: DoseSectionProps) {
  const { t } = useTranslation('review', { keyPrefix: 'dose' });
  const { control } = useReviewFormContext();
  const [dose, { form, unit }] = useWatch({ control, name: ['dose', 'dosageForm'] });
  const { errors } = useFormState({ control });
  const schema = createDoseSchema({
    frequency: dose.frequency,
    form,
    today,
    savedEndDate: summary?.regimen.endDate ?? null,
  });
  const regimen = schema.safeParse(dose).data;

  return (
    <>
      {dose.frequency === 'interval' && (
        <>
          <FormTextField
            control={control}
            name="dose.everyNDays"
            label={t('everyNDays')}
            inputMode="numeric"
            suffix={t('days')}
          />
          <FormDateField
            control={control}
            name="dose.firstDate"
            label={t('firstDate')}
            hint={t('firstDateHint')}
          />
        </>
      )}
      <DoseGroupFields name="dose.groups" />
      {canBePrimed(form) && (
        <FormTextField
          control={control}
          name="dose.primingAmount"
          label={t('primingAmount')}
          hint={t('primingHint')}
          inputMode="decimal"
          placeholder="0"
          suffix={formatUnit(unit)}
        />
      )}
      <Disclosure
        label={t('more')}
        isInitiallyOpen={dose.laterSteps.length > 0 || dose.endDate !== ''}
        hasError={Boolean(errors.dose?.laterSteps ?? errors.dose?.endDate)}
      >
        <CourseFields today={today} />
      </Disclosure>
      {regimen && (
        <Banner
          tone="accent"
          icon={CalendarCheck}
          title={formatCurrentDoses(regimen, unit, today)}
          message={listCourseLines(regimen, unit, today).join('\n')}
        />
      )}
    </>
  );
}

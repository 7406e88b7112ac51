import Repeat from 'lucide-react-native/icons/repeat';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CodeField } from './CodeField';
import { useFieldStatus } from './useFieldStatus';
import { parseCalendarDate } from '../../domain/calendar/parseCalendarDate';
import { MAX_REPEATS } from '../../domain/limits';
import { countSupplies, getDefaultExpiryDate } from '../../domain/scripts/script';
import { hasScript, type ReviewContext } from '../../features/review/reviewSchema';
import { getTypedCountingRules } from '../../features/review/reviewValues';
import { parseCodeField } from '../../features/review/scriptValues';
import { useReviewFormContext } from '../../features/review/useReviewForm';
import { formatDateWithYear } from '../../shared/format/formatDate';
import { formatSupplyHint, formatUnit } from '../../shared/format/formatQuantity';
import { FormDateField, FormSwitch, FormTextField } from '../../shared/forms/FormField';
import { createIntegerInput } from '../../shared/forms/inputSchemas';
import { Banner } from '../../shared/ui/Banner';

type ScriptFieldsProps = { context: ReviewContext };

export function ScriptFields({ context }: ScriptFieldsProps) {
  const { t } = useTranslation('review', { keyPrefix: 'script' });
  const { imported, today } = context;
  const { control } = useReviewFormContext();
  const [script, dosageForm, usesPerUnit, discardAfterDays] = useWatch({
    control,
    name: ['script', 'dosageForm', 'usesPerUnit', 'discardAfterDays'],
  });
  const rules = getTypedCountingRules({ dosageForm, usesPerUnit, discardAfterDays });
  const supplyCount = countSupplies({
    code: parseCodeField(script.code).code,
    repeatsLeft: createIntegerInput(0, MAX_REPEATS).safeParse(script.repeatsLeft).data ?? 0,
    isFirstSupplyPending: script.isFirstSupplyPending,
  });
  const defaultExpiryDate = getDefaultExpiryDate(parseCalendarDate(script.scriptDate) ?? today);

  return (
    <>
      <FormTextField
        control={control}
        name="prescriber"
        label={t('prescriber')}
        autoCapitalize="words"
        status={useFieldStatus(imported, 'prescriber', 'prescriber')}
      />
      <CodeField context={context} />
      <FormTextField
        control={control}
        name="script.quantity"
        label={t('quantity')}
        hint={formatSupplyHint(script.quantity, rules)}
        inputMode="decimal"
        suffix={formatUnit(rules.unit)}
        status={useFieldStatus(imported, 'script.quantity', 'quantity')}
      />
      <FormTextField
        control={control}
        name="script.repeatsLeft"
        label={t('repeatsLeft')}
        inputMode="numeric"
        placeholder="0"
        status={useFieldStatus(imported, 'script.repeatsLeft', 'repeatsLeft')}
      />
      <FormSwitch
        control={control}
        name="script.isFirstSupplyPending"
        title={t('isFirstSupplyPending')}
      />
      {hasScript({ isPrescription: true, script }, context) && (
        <Banner
          tone={supplyCount > 0 ? 'accent' : 'warning'}
          icon={Repeat}
          message={t('supplyCount', { count: supplyCount })}
        />
      )}
      <FormDateField
        control={control}
        name="script.scriptDate"
        label={t('scriptDate')}
        hint={script.scriptDate ? undefined : t('scriptDateHint')}
        maxDate={today}
        status={useFieldStatus(imported, 'script.scriptDate', 'scriptDate')}
      />
      <FormDateField
        control={control}
        name="script.expiryDate"
        label={t('expiryDate')}
        hint={
          script.expiryDate
            ? undefined
            : t('expiryHint', { date: formatDateWithYear(defaultExpiryDate) })
        }
        status={useFieldStatus(imported, 'script.expiryDate', 'expiryDate')}
      />
    </>
  );
}

import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SectionCard } from './SectionCard';
import { isApproximateForm, isContainerForm } from '../../domain/medications/medication';
import { getTypedCountingRules } from '../../features/review/reviewValues';
import { useReviewFormContext } from '../../features/review/useReviewForm';
import { selectLeadDays } from '../../features/settings/settingsSelectors';
import { formatUnit } from '../../shared/format/formatQuantity';
import { FormTextField } from '../../shared/forms/FormField';
import { Disclosure } from '../../shared/ui/Disclosure';
import { useAppSelector } from '../../store/hooks';
import { CountFields } from '../stock/CountFields';

const FOLDED_FIELDS = ['discardAfterDays', 'unitsPerPack', 'leadDays', 'note'] as const;

type StockSectionProps = { hasBoxedStock: boolean };

export function StockSection({ hasBoxedStock }: StockSectionProps) {
  const { t } = useTranslation(['review', 'common']);
  const defaultLeadDays = useAppSelector(selectLeadDays);
  const { control, getValues } = useReviewFormContext();
  const { errors } = useFormState({ control });
  const [dosageForm, usesPerUnit, discardAfterDays] = useWatch({
    control,
    name: ['dosageForm', 'usesPerUnit', 'discardAfterDays'],
  });
  const rules = getTypedCountingRules({ dosageForm, usesPerUnit, discardAfterDays });
  const hasContainers = isContainerForm(rules.form);
  const unit = formatUnit(rules.unit);

  const containerSizeField = (
    <FormTextField
      control={control}
      name="usesPerUnit"
      label={t('stock.usesPerUnit', {
        container: t(`common:containers.${rules.form}`, { count: 1 }),
      })}
      hint={isApproximateForm(rules.form) ? t('stock.usesPerUnitEstimate') : undefined}
      inputMode="decimal"
      suffix={unit}
    />
  );

  return (
    <SectionCard title={t('sections.stock')}>
      {hasContainers && containerSizeField}
      <CountFields rules={rules} hasBoxedStock={hasBoxedStock} />
      <Disclosure
        label={t('stock.more')}
        isInitiallyOpen={FOLDED_FIELDS.some(name => getValues(name) !== '')}
        hasError={
          FOLDED_FIELDS.some(name => errors[name]) ||
          (!hasContainers && Boolean(errors.usesPerUnit))
        }
      >
        <FormTextField
          control={control}
          name="discardAfterDays"
          label={t('stock.discardAfterDays')}
          hint={t('stock.discardHint')}
          inputMode="numeric"
          suffix={t('dose.days')}
        />
        {!hasContainers && rules.isDiscardedAfterOpening && containerSizeField}
        <FormTextField
          control={control}
          name="unitsPerPack"
          label={t('stock.unitsPerPack')}
          hint={t('stock.unitsPerPackHint')}
          inputMode="decimal"
          suffix={unit}
        />
        <FormTextField
          control={control}
          name="leadDays"
          label={t('stock.leadDays')}
          placeholder={String(defaultLeadDays)}
          inputMode="numeric"
          suffix={t('stock.leadDaysSuffix')}
        />
        <FormTextField
          control={control}
          name="note"
          label={t('stock.note')}
          placeholder={t('stock.notePlaceholder')}
          hint={t('stock.noteHint')}
          autoCorrect
        />
      </Disclosure>
    </SectionCard>
  );
}

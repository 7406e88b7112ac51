import { get, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { isApproximateForm, isContainerForm } from '../../domain/medications/medication';
import { listPackSlots } from '../../domain/stock/countQueries';
import type { ReviewContext } from '../../features/review/reviewSchema';
import { getTypedCountingRules } from '../../features/review/reviewValues';
import { useReviewFormContext } from '../../features/review/useReviewForm';
import { useReviewPreview } from '../../features/review/useReviewPreview';
import { selectLeadDays } from '../../features/settings/settingsSelectors';
import { type CountValues, createCountValues } from '../../features/stock/countValues';
import { formatContainer } from '../../shared/format/formatQuantity';
import { FormTextField } from '../../shared/forms/FormField';
import { FormQuantityField } from '../../shared/forms/FormQuantityField';
import { FormUseByField } from '../../shared/forms/FormUseByField';
import { spacing } from '../../shared/theme/scales';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { Disclosure } from '../../shared/ui/Disclosure';
import { useAppSelector } from '../../store/hooks';
import { CountFields } from '../stock/CountFields';

const FOLDED_FIELDS = ['count.useByDate', 'discardAfterDays', 'unitsPerPack', 'leadDays'] as const;

const ZERO_COUNT: CountValues = { ...createCountValues(null), total: '0', unopenedCount: '0' };

type StockSectionProps = { context: ReviewContext };

export function StockSection({ context }: StockSectionProps) {
  const { t } = useTranslation(['review', 'stock']);
  const defaultLeadDays = useAppSelector(selectLeadDays);
  const { control, getValues } = useReviewFormContext();
  const { errors } = useFormState({ control });
  const [dosageForm, usesPerUnit, discardAfterDays] = useWatch({
    control,
    name: ['dosageForm', 'usesPerUnit', 'discardAfterDays'],
  });
  // The chips depend on the typed dose alone, so they appear before the count is valid.
  const preview = useReviewPreview(context, { count: ZERO_COUNT });
  const packSlots = preview ? listPackSlots(preview, context.today) : [];
  const rules = getTypedCountingRules({ dosageForm, usesPerUnit, discardAfterDays });
  const hasContainers = isContainerForm(rules.form);

  const containerSizeField = (
    <FormTextField
      control={control}
      name="usesPerUnit"
      label={t('stock.usesPerUnit', {
        container: formatContainer(rules.form, 1),
      })}
      hint={isApproximateForm(rules.form) ? t('stock.usesPerUnitEstimate') : undefined}
      doseUnit={rules.unit}
    />
  );

  return (
    <Card style={styles.card}>
      {hasContainers && (
        <AppText role="heading" variant="subheading" style={styles.title}>
          {t('stock.title')}
        </AppText>
      )}
      {hasContainers && containerSizeField}
      <CountFields
        isInline
        rules={rules}
        packSlots={packSlots}
        hint={t(context.summary?.boxedQuantity ? 'stock:count.hintWithBox' : 'stock:count.hint')}
      />
      <Disclosure
        label={t('stock.more')}
        isInitiallyOpen={FOLDED_FIELDS.some(name => getValues(name) !== '')}
        hasError={
          FOLDED_FIELDS.some(name => get(errors, name)) ||
          (!hasContainers && Boolean(errors.usesPerUnit))
        }
      >
        <FormUseByField control={control} name="count.useByDate" />
        <FormTextField
          control={control}
          name="discardAfterDays"
          label={t('stock.discardAfterDays')}
          hint={t('stock.discardHint')}
          inputMode="numeric"
          suffix={t('stock.days')}
        />
        {!hasContainers && rules.isDiscardedAfterOpening && containerSizeField}
        <FormQuantityField
          control={control}
          name="unitsPerPack"
          medication={rules}
          label={t('stock.unitsPerPack')}
          hint={t('stock.unitsPerPackHint')}
        />
        <FormTextField
          control={control}
          name="leadDays"
          label={t('stock.leadDays')}
          placeholder={String(defaultLeadDays)}
          inputMode="numeric"
          suffix={t('stock.leadDaysSuffix')}
        />
      </Disclosure>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingTop: spacing.md, paddingBottom: spacing.lg },
  title: { marginTop: spacing.xs },
});

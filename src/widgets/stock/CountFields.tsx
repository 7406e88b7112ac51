import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { isContainerForm } from '../../domain/medications/medication';
import { selectToday } from '../../features/session/sessionSelectors';
import {
  type CountingRules,
  type CountValues,
  isOpenedDateNeeded,
} from '../../features/stock/countValues';
import { formatUnit } from '../../shared/format/formatQuantity';
import { FormDateField, FormTextField } from '../../shared/forms/FormField';
import { Columns } from '../../shared/ui/Columns';
import { FieldFrame } from '../../shared/ui/FieldFrame';
import { useAppSelector } from '../../store/hooks';

type CountFieldsProps = { rules: CountingRules; hasBoxedStock: boolean };

/** The inputs of a stock count. The surrounding `FormProvider` must have a `count` field. */
export function CountFields({ rules, hasBoxedStock }: CountFieldsProps) {
  const { t } = useTranslation(['review', 'common']);
  const today = useAppSelector(selectToday);
  const { control } = useFormContext<{ count: CountValues }>();
  const count = useWatch({ control, name: 'count' });
  const unit = formatUnit(rules.unit);
  const hint = t(hasBoxedStock ? 'stock.currentHintWithBox' : 'stock.currentHint');

  return (
    <>
      {isContainerForm(rules.form) ? (
        <FieldFrame hint={hint}>
          <Columns>
            <FormTextField
              control={control}
              name="count.unopenedCount"
              label={t('stock.unopened')}
              inputMode="numeric"
              suffix={t(`common:containers.${rules.form}`, { count: 2 })}
            />
            <FormTextField
              control={control}
              name="count.openQuantity"
              label={t('stock.open')}
              inputMode="decimal"
              suffix={unit}
            />
          </Columns>
        </FieldFrame>
      ) : (
        <FormTextField
          control={control}
          name="count.total"
          label={t('stock.current')}
          hint={hint}
          inputMode="decimal"
          selectTextOnFocus
          suffix={unit}
        />
      )}
      {isOpenedDateNeeded(count, rules) && (
        <FormDateField
          control={control}
          name="count.openedDate"
          label={t('stock.openedDate')}
          maxDate={today}
        />
      )}
    </>
  );
}

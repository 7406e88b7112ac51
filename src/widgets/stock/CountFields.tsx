import { xor } from 'es-toolkit/array';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TakenSlotChips } from './TakenSlotChips';
import { isContainerForm } from '../../domain/medications/medication';
import type { Slot } from '../../domain/schedules/schedule';
import { selectToday } from '../../features/runtime/runtimeSelectors';
import {
  type CountingRules,
  type CountValues,
  isOpenedDateNeeded,
} from '../../features/stock/countValues';
import type { BatchCountValues } from '../../features/stock/useBatchCountForm';
import { formatContainer } from '../../shared/format/formatQuantity';
import { FormDateField, FormTextField } from '../../shared/forms/FormField';
import { FormQuantityField } from '../../shared/forms/FormQuantityField';
import { Columns } from '../../shared/ui/Columns';
import { FieldFrame } from '../../shared/ui/FieldFrame';
import { useAppSelector } from '../../store/hooks';

const MIN_TWO_FIELD_WIDTH = 350;

export type CountFieldsProps = {
  /** The path of the `CountValues` in the surrounding `FormProvider`. */
  name?: 'count' | `counts.${number}`;
  rules: CountingRules;
  packSlots: readonly Slot[];
  label?: string;
  hint?: string;
  placeholder?: string;
  /** Names the inputs for a screen reader, in a form that counts several medications. */
  medicationName?: string;
  /** Puts the total and the chips beside their labels. */
  isInline?: boolean;
};

/** What is in the packs now, and which of today's doses have already left them. */
export function CountFields({
  name = 'count',
  rules,
  packSlots,
  label,
  hint,
  placeholder,
  medicationName,
  isInline,
}: CountFieldsProps) {
  const { t } = useTranslation('stock', { keyPrefix: 'count' });
  const today = useAppSelector(selectToday);
  const { control } = useFormContext<{ count: CountValues } & BatchCountValues>();
  const count = useWatch({ control, name });
  const { field: takenSlots } = useController({ control, name: `${name}.takenSlots` });
  const totalLabel = label ?? t('current');
  const getLabelProps = (text: string) => ({
    label: text,
    'aria-label': medicationName ? t('fieldOf', { label: text, name: medicationName }) : text,
  });

  return (
    <>
      {isContainerForm(rules.form) ? (
        <FieldFrame hint={hint}>
          <Columns minWindowWidth={MIN_TWO_FIELD_WIDTH}>
            <FormTextField
              control={control}
              name={`${name}.unopenedCount`}
              {...getLabelProps(t('unopened'))}
              inputMode="numeric"
              suffix={formatContainer(rules.form)}
            />
            <FormTextField
              control={control}
              name={`${name}.openQuantity`}
              {...getLabelProps(t('open'))}
              doseUnit={rules.unit}
            />
          </Columns>
        </FieldFrame>
      ) : (
        <FormQuantityField
          control={control}
          name={`${name}.total`}
          medication={rules}
          label={totalLabel}
          aria-label={medicationName ?? totalLabel}
          hint={hint}
          placeholder={placeholder}
          isInline={isInline}
        />
      )}
      {isOpenedDateNeeded(count, rules) && (
        <FormDateField
          control={control}
          name={`${name}.openedDate`}
          {...getLabelProps(t('openedDate'))}
          maxDate={today}
        />
      )}
      <TakenSlotChips
        medicationName={medicationName}
        isInline={isInline}
        slots={packSlots}
        takenSlots={count.takenSlots}
        onToggle={slot => takenSlots.onChange(xor(count.takenSlots, [slot]))}
      />
    </>
  );
}

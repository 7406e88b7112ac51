import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { type CounterDraft, findDraftScript } from '../../domain/pharmacyRun/counterDraft';
import type { Quantity } from '../../domain/quantity/quantity';
import { countSupplies } from '../../domain/scripts/script';
import type { CounterLine } from '../../features/pharmacyRun/useCounterLines';
import { formatNumber, formatQuantityInput, formatUnit } from '../../shared/format/formatQuantity';
import { FormStepper, FormTextField } from '../../shared/forms/FormField';
import { allowBlank, createIntegerInput, quantityInput } from '../../shared/forms/inputSchemas';
import { i18n } from '../../shared/i18n/i18n';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { Columns } from '../../shared/ui/Columns';

function createSchema(maxSupplyCount: number) {
  return z
    .object({
      receivedQuantity: quantityInput,
      owedQuantity: allowBlank(quantityInput).transform(quantity => quantity ?? 0),
      supplyCount: createIntegerInput(1, maxSupplyCount),
    })
    .refine(fields => fields.receivedQuantity + fields.owedQuantity > 0, {
      path: ['receivedQuantity'],
      message: i18n.t('pharmacyRun:quantities.nothingCollected'),
    });
}

type Quantities = z.output<ReturnType<typeof createSchema>>;

/** Returns what was probably taken home when the entered quantity seems to include the owing. */
function suggestReceivedQuantity(fields: Quantities, supplyQuantity: Quantity): Quantity | null {
  const remainder = supplyQuantity * fields.supplyCount - fields.owedQuantity;
  return fields.owedQuantity > 0 && remainder >= 0 && fields.receivedQuantity > remainder
    ? remainder
    : null;
}

type CounterQuantitiesFormProps = {
  line: CounterLine;
  onSubmit: (fields: Partial<CounterDraft>) => void;
};

export function CounterQuantitiesForm({
  line: { draft, summary },
  onSubmit,
}: CounterQuantitiesFormProps) {
  const { t } = useTranslation(['pharmacyRun', 'common']);
  const { unit } = summary.medication;
  const script = findDraftScript(draft, summary);
  const maxSupplyCount = script ? countSupplies(script) : 1;
  const schema = createSchema(maxSupplyCount);
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      receivedQuantity: formatQuantityInput(draft.receivedQuantity, unit),
      owedQuantity: formatQuantityInput(draft.owedQuantity || null, unit),
      supplyCount: String(draft.supplyCount),
    },
  });
  const fields = schema.safeParse(useWatch({ control })).data;
  const suggestion = formatQuantityInput(
    fields && script?.quantity ? suggestReceivedQuantity(fields, script.quantity) : null,
    unit,
  );
  const inputProps = {
    control,
    suffix: formatUnit(unit),
    inputMode: 'decimal',
    selectTextOnFocus: true,
  } as const;

  return (
    <>
      <Columns>
        <FormTextField {...inputProps} name="receivedQuantity" label={t('quantities.received')} />
        <FormTextField
          {...inputProps}
          name="owedQuantity"
          label={t('quantities.owed')}
          placeholder={formatNumber(0)}
        />
      </Columns>
      {suggestion ? (
        <Banner
          tone="warning"
          title={t('quantities.useRemainder', { quantity: suggestion })}
          message={t('quantities.excessHint')}
          onPress={() => setValue('receivedQuantity', suggestion)}
        />
      ) : null}
      {maxSupplyCount > 1 && (
        <FormStepper control={control} name="supplyCount" label={t('quantities.supplyCount')} />
      )}
      <Button label={t('common:actions.done')} onPress={handleSubmit(onSubmit)} />
    </>
  );
}

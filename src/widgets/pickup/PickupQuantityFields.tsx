import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Medication } from '../../domain/medications/medication';
import type { Quantity } from '../../domain/quantity/quantity';
import { countSupplies } from '../../domain/scripts/script';
import type { PickupForm } from '../../features/pickup/usePickupForm';
import {
  formatNumber,
  formatQuantity,
  formatSupplyHint,
  formatUnit,
} from '../../shared/format/formatQuantity';
import { FormTextField } from '../../shared/forms/FormField';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { Disclosure } from '../../shared/ui/Disclosure';
import { FieldFrame } from '../../shared/ui/FieldFrame';
import { QuantityStepper } from '../../shared/ui/QuantityStepper';

type PickupQuantityFieldsProps = { pickup: PickupForm; medication: Medication };

export function PickupQuantityFields({
  pickup: { form, values, script, draft },
  medication,
}: PickupQuantityFieldsProps) {
  const { t } = useTranslation('pickup');
  const { control } = form;
  const { unit } = medication;
  const { field: supplyCount, fieldState } = useController({ control, name: 'supplyCount' });
  const setReceived = (quantity: Quantity) =>
    form.setValue('received', formatNumber(quantity, unit));

  function changeSupplyCount(text: string) {
    supplyCount.onChange(text);
    if (script?.quantity && Number.isInteger(Number(text))) {
      setReceived(script.quantity * Number(text));
    }
  }

  const prescribedQuantity =
    draft && script?.quantity ? script.quantity * draft.supplyCount : Infinity;
  const enteredQuantity = draft ? draft.receivedQuantity + draft.owedQuantity : 0;
  const impliedReceived = prescribedQuantity - (draft?.owedQuantity ?? 0);

  return (
    <>
      <FormTextField
        control={control}
        name="received"
        label={t('received')}
        hint={formatSupplyHint(values.received, medication)}
        inputMode="decimal"
        selectTextOnFocus
        suffix={formatUnit(unit)}
      />
      <FormTextField
        control={control}
        name="owed"
        label={t('owed')}
        hint={t('owedHint')}
        inputMode="decimal"
        placeholder="0"
        suffix={formatUnit(unit)}
      />
      {enteredQuantity > prescribedQuantity && (
        <>
          <Banner
            tone="warning"
            message={t('overSupply', {
              total: formatNumber(enteredQuantity, unit),
              quantity: formatQuantity(prescribedQuantity, unit),
            })}
          />
          {impliedReceived >= 0 && (
            <Button
              isSmall
              variant="secondary"
              label={t('correctReceived', { quantity: formatNumber(impliedReceived, unit) })}
              onPress={() => setReceived(impliedReceived)}
            />
          )}
        </>
      )}
      {script?.state === 'active' && countSupplies(script) > 1 && (
        <Disclosure label={t('more')} hasError={fieldState.invalid}>
          <FieldFrame hint={t('supplyCountHint')}>
            <QuantityStepper
              ref={supplyCount.ref}
              label={t('supplyCount')}
              value={supplyCount.value}
              onChangeText={changeSupplyCount}
              errorMessage={fieldState.error?.message}
            />
          </FieldFrame>
        </Disclosure>
      )}
    </>
  );
}

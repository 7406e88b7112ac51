import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Medication } from '../../domain/medications/medication';
import type { Quantity } from '../../domain/quantity/quantity';
import { countSupplies } from '../../domain/scripts/script';
import type { PickupForm } from '../../features/pickup/usePickupForm';
import { formatNumber, formatQuantity } from '../../shared/format/formatQuantity';
import { FormQuantityField } from '../../shared/forms/FormQuantityField';
import { FormUseByField } from '../../shared/forms/FormUseByField';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { Disclosure } from '../../shared/ui/Disclosure';
import { FieldFrame } from '../../shared/ui/FieldFrame';
import { QuantityStepper } from '../../shared/ui/QuantityStepper';

type PickupQuantityFieldsProps = { pickup: PickupForm; medication: Medication; isToday: boolean };

export function PickupQuantityFields({
  pickup: { form, script, draft },
  medication,
  isToday,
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
      <FormQuantityField
        control={control}
        name="received"
        medication={medication}
        label={t(isToday ? 'receivedToday' : 'received')}
      />
      <FormQuantityField
        control={control}
        name="owed"
        medication={medication}
        label={t('owed')}
        hint={t('owedHint')}
        placeholder="0"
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
      <FormUseByField control={control} name="useByDate" />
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

import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { FillStep } from '../../../domain/box/listFillSteps';
import type { Quantity } from '../../../domain/quantity/quantity';
import { useAction } from '../../../features/actions/useAction';
import { recountPacks } from '../../../features/box/fillThunks';
import { formatNumber, formatUnit } from '../../../shared/format/formatQuantity';
import { formatMedicationName } from '../../../shared/format/formatText';
import { FormTextField } from '../../../shared/forms/FormField';
import { quantityInput } from '../../../shared/forms/inputSchemas';
import { Button } from '../../../shared/ui/Button';
import { Sheet } from '../../../shared/ui/Sheet';

const packCountSchema = z.object({ quantity: quantityInput });

type PackCountFormProps = {
  step: FillStep;
  isPending: boolean;
  onSave: (quantity: Quantity) => void;
};

function PackCountForm({ step: { entry, takenQuantity }, isPending, onSave }: PackCountFormProps) {
  const { t } = useTranslation(['box', 'common']);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(packCountSchema),
    defaultValues: { quantity: '' },
  });
  const expectedQuantity = Math.max(0, entry.packQuantity - takenQuantity);
  return (
    <>
      <FormTextField
        control={control}
        name="quantity"
        label={t('packCount.label')}
        hint={t('packCount.hint', { quantity: formatNumber(expectedQuantity) })}
        suffix={formatUnit(entry.medication.unit)}
        inputMode="decimal"
      />
      <Button
        label={t('common:actions.save')}
        isLoading={isPending}
        onPress={handleSubmit(({ quantity }) => onSave(quantity))}
      />
    </>
  );
}

type PackCountButtonProps = { step: FillStep };

/** Corrects the pack stock in the middle of a step, which recalculates the step's cells. */
export function PackCountButton({ step }: PackCountButtonProps) {
  const { t } = useTranslation('box');
  const { runAction, isPending } = useAction();
  const [isOpen, setIsOpen] = useState(false);
  const { medication } = step.entry;
  const closeSheet = () => setIsOpen(false);

  function saveCount(countedQuantity: Quantity) {
    const packQuantity = countedQuantity + step.takenQuantity;
    runAction(recountPacks([{ medicationId: medication.id, packQuantity }]), {
      onSuccess: closeSheet,
    });
  }

  return (
    <>
      <Button
        label={t('step.correctCount')}
        variant="plain"
        isSmall
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title={t('packCount.title')}
        subtitle={formatMedicationName(medication)}
        onClose={closeSheet}
      >
        <PackCountForm step={step} isPending={isPending} onSave={saveCount} />
      </Sheet>
    </>
  );
}

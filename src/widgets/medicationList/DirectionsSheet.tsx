import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { pickChangedFields } from '../../domain/collections';
import type { Medication } from '../../domain/medications/medication';
import { useAction } from '../../features/actions/useAction';
import { setMedicationUsage } from '../../features/medications/medicationThunks';
import { FormTextField } from '../../shared/forms/FormField';
import { createTextInput } from '../../shared/forms/inputSchemas';
import { Button } from '../../shared/ui/Button';
import { MedicationSheet } from '../medication/MedicationSheet';

const usageSchema = z.object({ directions: createTextInput(), purpose: createTextInput() });

type DirectionsFormProps = { medication: Medication; onClose: () => void };

export function DirectionsSheet({ isOpen, ...props }: DirectionsFormProps & { isOpen: boolean }) {
  const { t } = useTranslation('medicationList');
  return (
    <MedicationSheet isOpen={isOpen} title={t('usage.title')} {...props}>
      <DirectionsForm {...props} />
    </MedicationSheet>
  );
}

function DirectionsForm({ medication: { id, directions, purpose }, onClose }: DirectionsFormProps) {
  const { t } = useTranslation(['medicationList', 'common']);
  const { runUndoableAction, isPending } = useAction();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { directions, purpose },
    resolver: zodResolver(usageSchema),
  });
  const saveUsage = handleSubmit(values => {
    const fields = pickChangedFields(values, formState.defaultValues ?? {});
    runUndoableAction(setMedicationUsage(id, fields), t('usage.saved'), onClose);
  });

  return (
    <>
      <FormTextField
        control={control}
        name="directions"
        label={t('usage.directions')}
        hint={t('usage.directionsHint')}
      />
      <FormTextField
        control={control}
        name="purpose"
        label={t('usage.purpose')}
        hint={t('usage.purposeHint')}
        autoCapitalize="none"
      />
      <Button label={t('common:actions.save')} isLoading={isPending} onPress={saveUsage} />
    </>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FillFrame } from './FillFrame';
import type { Fill } from '../../../domain/box/box';
import type { BoxEntry } from '../../../domain/box/boxModel';
import { useAction } from '../../../features/actions/useAction';
import { recountPacks } from '../../../features/box/fillThunks';
import { formatNumber, formatUnit } from '../../../shared/format/formatQuantity';
import { formatMedicationName } from '../../../shared/format/formatText';
import { DiscardEditsGuard } from '../../../shared/forms/DiscardEditsGuard';
import { FormTextField } from '../../../shared/forms/FormField';
import { allowBlank, quantityInput } from '../../../shared/forms/inputSchemas';
import { Card } from '../../../shared/ui/Card';
import { PageHeading } from '../PageHeading';
import { WizardButtons } from '../WizardButtons';

const recountSchema = z.object({
  counts: z.array(z.object({ medicationId: z.string(), packQuantity: allowBlank(quantityInput) })),
});

type FillRecountProps = {
  fill: Fill;
  initialEntries: readonly BoxEntry[];
  onBack?: () => void;
  onDone: () => void;
};

export function FillRecount({ fill, initialEntries, onBack, onDone }: FillRecountProps) {
  const { t } = useTranslation('box', { keyPrefix: 'recount' });
  const { runAction, isPending } = useAction();
  // The fields are bound by index, so the list must not change while the form is open.
  const [entries] = useState(initialEntries);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(recountSchema),
    defaultValues: {
      counts: entries.map(entry => ({ medicationId: entry.medication.id, packQuantity: '' })),
    },
  });
  const { isDirty } = formState;

  const saveCounts = handleSubmit(({ counts }) => {
    const enteredCounts = counts.flatMap(({ medicationId, packQuantity }) =>
      packQuantity === null ? [] : { medicationId, packQuantity },
    );
    runAction(recountPacks(enteredCounts), { onSuccess: onDone });
  });

  return (
    <FillFrame
      fill={fill}
      title={t('title')}
      footer={
        <WizardButtons
          nextLabel={t(isDirty ? 'save' : 'skip')}
          isPending={isPending}
          // Going back would discard the typed counts.
          onBack={isDirty ? undefined : onBack}
          onNext={saveCounts}
        />
      }
    >
      <PageHeading title={t('heading')} message={t('message')} />
      <Card>
        {entries.map(({ medication, packQuantity }, index) => (
          <FormTextField
            key={medication.id}
            control={control}
            name={`counts.${index}.packQuantity`}
            label={formatMedicationName(medication)}
            hint={t('expected', { quantity: formatNumber(packQuantity) })}
            suffix={formatUnit(medication.unit)}
            inputMode="decimal"
          />
        ))}
      </Card>
      <DiscardEditsGuard hasUnsavedEdits={isDirty} />
    </FillFrame>
  );
}

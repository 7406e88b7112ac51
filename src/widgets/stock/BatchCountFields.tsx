import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BatchCountCard } from './BatchCountCard';
import { TakenSlotChips } from './TakenSlotChips';
import { SLOTS } from '../../domain/schedules/schedule';
import type { BatchCountForm } from '../../features/stock/useBatchCountForm';
import { Card } from '../../shared/ui/Card';

type BatchCountFieldsProps = { batch: BatchCountForm };

export function BatchCountFields({
  batch: { form, rows, takenSlots, toggleTakenSlot },
}: BatchCountFieldsProps) {
  const { t } = useTranslation('stock', { keyPrefix: 'countAll' });
  const slots = SLOTS.filter(slot => rows.some(row => row.packSlots.includes(slot)));
  return (
    <FormProvider {...form}>
      {slots.length > 0 && (
        <Card>
          <TakenSlotChips
            hint={t('takenHint')}
            slots={slots}
            takenSlots={takenSlots}
            onToggle={toggleTakenSlot}
          />
        </Card>
      )}
      {rows.map((row, index) => (
        <BatchCountCard
          key={row.summary.medication.id}
          row={row}
          index={index}
          isOnlyRow={rows.length === 1}
        />
      ))}
    </FormProvider>
  );
}

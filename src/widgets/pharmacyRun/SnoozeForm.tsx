import { zodResolver } from '@hookform/resolvers/zod';
import { xor } from 'es-toolkit/array';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { MedicationCheckRow } from './MedicationCheckRow';
import { ProfileGroups } from './ProfileGroups';
import { addDays } from '../../domain/calendar/calendarDate';
import type { PharmacyRunItem } from '../../domain/pharmacyRun/planPharmacyRun';
import { useAction } from '../../features/actions/useAction';
import { formatItemDetails } from '../../features/pharmacyRun/describePharmacyRun';
import { snoozeItems } from '../../features/pharmacyRun/pharmacyRunThunks';
import { selectToday } from '../../features/runtime/runtimeSelectors';
import { formatDate, formatDateInput } from '../../shared/format/formatDate';
import { FormDateField } from '../../shared/forms/FormField';
import { dateInput } from '../../shared/forms/inputSchemas';
import { Button } from '../../shared/ui/Button';
import { FieldFrame } from '../../shared/ui/FieldFrame';
import { useAppSelector } from '../../store/hooks';

const DEFAULT_SNOOZE_DAYS = 3;
const MAX_SNOOZE_DAYS = 90;

type SnoozeFormProps = { items: readonly PharmacyRunItem[]; onSaved: () => void };

export function SnoozeForm({ items, onSaved }: SnoozeFormProps) {
  const { t } = useTranslation('pharmacyRun', { keyPrefix: 'snooze' });
  const today = useAppSelector(selectToday);
  const { runUndoableAction, isPending } = useAction();
  const minDate = addDays(today, 1);
  const maxDate = addDays(today, MAX_SNOOZE_DAYS);
  const { control, handleSubmit } = useForm({
    defaultValues: {
      itemIds: items.length === 1 ? items.map(item => item.id) : [],
      resumeDate: formatDateInput(addDays(today, DEFAULT_SNOOZE_DAYS)),
    },
    resolver: zodResolver(
      z.object({
        itemIds: z.array(z.string()).min(1, t('itemsRequired')),
        resumeDate: dateInput.refine(
          date => date >= minDate && date <= maxDate,
          t('dateOutOfRange', { date: formatDate(maxDate, today) }),
        ),
      }),
    ),
  });
  const { field, fieldState } = useController({ control, name: 'itemIds' });

  const saveSnooze = handleSubmit(({ itemIds, resumeDate }) =>
    runUndoableAction(
      snoozeItems(
        items.filter(item => itemIds.includes(item.id)),
        resumeDate,
      ),
      t('saved', { date: formatDate(resumeDate, today) }),
      onSaved,
    ),
  );

  return (
    <>
      <FieldFrame label={t('items')} errorMessage={fieldState.error?.message}>
        <ProfileGroups
          isPlain
          items={items}
          renderRow={item => (
            <MedicationCheckRow
              key={item.id}
              medication={item.summary.medication}
              subtitle={formatItemDetails(item, today)}
              isSelected={field.value.includes(item.id)}
              onPress={() => field.onChange(xor(field.value, [item.id]))}
            />
          )}
        />
      </FieldFrame>
      <FormDateField
        control={control}
        name="resumeDate"
        label={t('date')}
        hint={t('hint')}
        minDate={minDate}
        maxDate={maxDate}
      />
      <Button label={t('save')} isLoading={isPending} onPress={saveSnooze} />
    </>
  );
}

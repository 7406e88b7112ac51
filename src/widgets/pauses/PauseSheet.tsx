import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { parseCalendarDate } from '../../domain/calendar/parseCalendarDate';
import { useAction } from '../../features/actions/useAction';
import { selectSummary } from '../../features/medications/medicationSelectors';
import { type PauseDraft, removePause, savePause } from '../../features/pauses/pauseThunks';
import { useOwnerLabel } from '../../features/profiles/useOwnerLabel';
import { formatDateInput } from '../../shared/format/formatDate';
import { FormDateField } from '../../shared/forms/FormField';
import { allowBlank, dateInput } from '../../shared/forms/inputSchemas';
import { i18n } from '../../shared/i18n/i18n';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { Sheet } from '../../shared/ui/Sheet';
import { useAppSelector } from '../../store/hooks';

/** An archive period needs an `endDate`, because its medication has been restored. */
function createRangeSchema({ isArchivePeriod }: PauseDraft) {
  return z
    .object({ startDate: dateInput, endDate: isArchivePeriod ? dateInput : allowBlank(dateInput) })
    .refine(({ startDate, endDate }) => endDate === null || endDate >= startDate, {
      path: ['endDate'],
      message: i18n.t('pauses:endDateTooEarly'),
    });
}

function useFormTranslation({ isArchivePeriod }: PauseDraft) {
  return useTranslation('pauses', { keyPrefix: isArchivePeriod ? 'archiveForm' : 'pauseForm' });
}

type PauseFormProps = { pause: PauseDraft; onClose: () => void };

export function PauseSheet({ isOpen, pause, onClose }: PauseFormProps & { isOpen: boolean }) {
  const { t } = useTranslation('pauses');
  const name = useAppSelector(state => selectSummary(state, pause.medicationId)?.medication.name);
  return (
    <Sheet
      isOpen={isOpen}
      title={
        name ? t(pause.isArchivePeriod ? 'titleArchived' : 'titleOne', { name }) : t('titleAll')
      }
      subtitle={useOwnerLabel(pause.profileId)}
      onClose={onClose}
    >
      <PauseForm pause={pause} onClose={onClose} />
    </Sheet>
  );
}

function PauseForm({ pause, onClose }: PauseFormProps) {
  const { t } = useFormTranslation(pause);
  const { runUndoableAction, isPending } = useAction();
  const { control, handleSubmit } = useForm({
    defaultValues: {
      startDate: formatDateInput(pause.startDate),
      endDate: formatDateInput(pause.endDate),
    },
    resolver: zodResolver(createRangeSchema(pause)),
  });
  const saveRange = handleSubmit(range =>
    runUndoableAction(savePause({ ...pause, ...range }), t('saved'), onClose),
  );
  const startDate = parseCalendarDate(useWatch({ control, name: 'startDate' }));
  const pauseId = pause.id;

  return (
    <>
      <AppText color="textSecondary">{t('explanation')}</AppText>
      <FormDateField control={control} name="startDate" label={t('startDate')} />
      <FormDateField
        control={control}
        name="endDate"
        label={t('endDate')}
        hint={t('endDateHint')}
        minDate={startDate ?? undefined}
      />
      <Button label={t('save')} isLoading={isPending} onPress={saveRange} />
      {pauseId ? (
        <Button
          variant="danger"
          label={t('remove')}
          onPress={() => runUndoableAction(removePause(pauseId), t('removed'), onClose)}
        />
      ) : null}
    </>
  );
}

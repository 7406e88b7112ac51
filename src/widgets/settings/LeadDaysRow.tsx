import { zodResolver } from '@hookform/resolvers/zod';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { MAX_LEAD_DAYS, MIN_LEAD_DAYS } from '../../domain/limits';
import { useAction } from '../../features/actions/useAction';
import { selectLeadDays } from '../../features/settings/settingsSelectors';
import { updateSettings } from '../../features/settings/settingsThunks';
import { FormStepper } from '../../shared/forms/FormField';
import { createIntegerInput } from '../../shared/forms/inputSchemas';
import { AppText } from '../../shared/ui/AppText';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { ListRow } from '../../shared/ui/ListRow';
import { Sheet } from '../../shared/ui/Sheet';
import { useAppSelector } from '../../store/hooks';

const formSchema = z.object({ leadDays: createIntegerInput(MIN_LEAD_DAYS, MAX_LEAD_DAYS) });

export function LeadDaysRow() {
  const { t } = useTranslation('settings', { keyPrefix: 'leadDays' });
  const leadDays = useAppSelector(selectLeadDays);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  return (
    <>
      <ListRow
        icon={CalendarClock}
        title={t('title')}
        subtitle={t('summary', { count: leadDays })}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} title={t('title')} onClose={closeSheet}>
        <LeadDaysForm leadDays={leadDays} onSaved={closeSheet} />
      </Sheet>
    </>
  );
}

type LeadDaysFormProps = { leadDays: number; onSaved: () => void };

function LeadDaysForm({ leadDays, onSaved }: LeadDaysFormProps) {
  const { t } = useTranslation(['settings', 'common']);
  const { runAction, isPending } = useAction();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { leadDays: String(leadDays) },
    mode: 'onChange',
  });
  const saveLeadDays = handleSubmit(fields =>
    runAction(updateSettings(fields), { onSuccess: onSaved }),
  );

  return (
    <>
      <AppText color="textSecondary">
        {t('leadDays.explanation', { min: MIN_LEAD_DAYS, max: MAX_LEAD_DAYS })}
      </AppText>
      <FormStepper control={control} name="leadDays" label={t('leadDays.fieldLabel')} />
      <Banner tone="neutral" message={t('leadDays.scope')} />
      <Button label={t('common:actions.save')} isLoading={isPending} onPress={saveLeadDays} />
    </>
  );
}

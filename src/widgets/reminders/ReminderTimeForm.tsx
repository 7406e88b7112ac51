import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TimePartStepper } from './TimePartStepper';
import { useAction } from '../../features/actions/useAction';
import {
  DAY_PERIODS,
  reminderTimeFormSchema,
  stepHour,
  stepMinute,
  toReminderTimeFields,
} from '../../features/reminders/reminderTimeForm';
import { updateSettings } from '../../features/settings/settingsThunks';
import { spacing } from '../../shared/theme/scales';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { FieldFrame } from '../../shared/ui/FieldFrame';
import { SegmentedControl } from '../../shared/ui/SegmentedControl';

type ReminderTimeFormProps = { reminderTime: string; onSaved: () => void };

export function ReminderTimeForm({ reminderTime, onSaved }: ReminderTimeFormProps) {
  const { t } = useTranslation(['reminders', 'common']);
  const { runAction, isPending } = useAction();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(reminderTimeFormSchema),
    defaultValues: toReminderTimeFields(reminderTime),
  });
  const hour = useController({ control, name: 'hour' });
  const minute = useController({ control, name: 'minute' });
  const period = useController({ control, name: 'period' });
  const saveTime = handleSubmit(fields =>
    runAction(updateSettings(fields), { onSuccess: onSaved }),
  );

  function applyHourStep(direction: 1 | -1) {
    const fields = stepHour({ hour: hour.field.value, period: period.field.value }, direction);
    hour.field.onChange(fields.hour);
    period.field.onChange(fields.period);
  }

  return (
    <>
      <FieldFrame errorMessage={(hour.fieldState.error ?? minute.fieldState.error)?.message}>
        <View style={styles.clock}>
          <TimePartStepper
            label={t('time.hour')}
            value={hour.field.value}
            hasError={hour.fieldState.invalid}
            onStep={applyHourStep}
            onChangeText={hour.field.onChange}
          />
          <AppText aria-hidden variant="figureLarge" color="textSecondary">
            :
          </AppText>
          <TimePartStepper
            label={t('time.minute')}
            value={minute.field.value}
            hasError={minute.fieldState.invalid}
            onStep={direction => minute.field.onChange(stepMinute(minute.field.value, direction))}
            onChangeText={minute.field.onChange}
          />
        </View>
      </FieldFrame>
      <SegmentedControl
        options={DAY_PERIODS.map(value => ({ value, label: t(`time.${value}`) }))}
        value={period.field.value}
        onChange={period.field.onChange}
      />
      <Button label={t('common:actions.save')} isLoading={isPending} onPress={saveTime} />
    </>
  );
}

const styles = StyleSheet.create({
  clock: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.md },
});

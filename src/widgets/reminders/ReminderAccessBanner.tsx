import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';

import {
  selectIsReminderPermissionMissing,
  selectReminderStatus,
} from '../../features/reminders/reminderSelectors';
import { enableReminders, openExactAlarmSettings } from '../../features/reminders/reminderThunks';
import { formatReminderTime } from '../../features/reminders/reminderTimeForm';
import { usePermissionAction } from '../../features/reminders/usePermissionAction';
import { selectSettings } from '../../features/settings/settingsSelectors';
import { Banner } from '../../shared/ui/Banner';
import { useAppSelector } from '../../store/hooks';

/** Offers the system permission that reminders lack: notifications first, then exact alarms. */
export function ReminderAccessBanner() {
  const { t } = useTranslation('reminders', { keyPrefix: 'settings' });
  const isPermissionMissing = useAppSelector(selectIsReminderPermissionMissing);
  const canScheduleExactAlarms = useAppSelector(
    state => selectReminderStatus(state).canScheduleExactAlarms,
  );
  const { reminderTime } = useAppSelector(selectSettings);
  const runPermissionAction = usePermissionAction();

  if (isPermissionMissing) {
    return (
      <Banner
        tone="warning"
        icon={BellOff}
        title={t('deniedTitle')}
        message={t('deniedMessage')}
        onPress={() => runPermissionAction(enableReminders())}
      />
    );
  }
  if (canScheduleExactAlarms) {
    return null;
  }
  return (
    <Banner
      tone="accent"
      icon={AlarmClock}
      title={t('inexactTitle')}
      message={t('inexactMessage', { time: formatReminderTime(reminderTime) })}
      onPress={() => runPermissionAction(openExactAlarmSettings())}
    />
  );
}

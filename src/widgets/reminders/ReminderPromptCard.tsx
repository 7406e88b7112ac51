import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';

import { ReminderFailureBanner } from './ReminderFailureBanner';
import { useAction } from '../../features/actions/useAction';
import { selectShouldPromptForReminders } from '../../features/reminders/reminderSelectors';
import { dismissReminderPrompt, enableReminders } from '../../features/reminders/reminderThunks';
import { formatReminderTime } from '../../features/reminders/reminderTimeForm';
import { usePermissionAction } from '../../features/reminders/usePermissionAction';
import { selectSettings } from '../../features/settings/settingsSelectors';
import { OfferCard } from '../../shared/ui/OfferCard';
import { useAppSelector } from '../../store/hooks';

/** Asks once for the notification permission. After that it appears only if scheduling fails. */
export function ReminderPromptCard() {
  const { t } = useTranslation('reminders', { keyPrefix: 'prompt' });
  const shouldPrompt = useAppSelector(selectShouldPromptForReminders);
  const { reminderTime } = useAppSelector(selectSettings);
  const { runAction } = useAction();
  const runPermissionAction = usePermissionAction();
  if (!shouldPrompt) {
    return <ReminderFailureBanner />;
  }

  return (
    <OfferCard
      icon={BellRing}
      hue="amber"
      title={t('title')}
      message={t('message', { time: formatReminderTime(reminderTime) })}
      acceptLabel={t('accept')}
      declineLabel={t('decline')}
      onAccept={() => runPermissionAction(enableReminders())}
      onDecline={() => runAction(dismissReminderPrompt())}
    />
  );
}

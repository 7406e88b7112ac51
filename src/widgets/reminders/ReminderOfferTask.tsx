import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';

import { useAction } from '../../features/actions/useAction';
import { selectProfileSummaries } from '../../features/medications/medicationSelectors';
import { selectShouldPromptForReminders } from '../../features/reminders/reminderSelectors';
import { dismissReminderPrompt, enableReminders } from '../../features/reminders/reminderThunks';
import { usePermissionAction } from '../../features/reminders/usePermissionAction';
import { TaskRow } from '../../shared/ui/TaskRow';
import { useAppSelector } from '../../store/hooks';

/** Asks once for the notification permission. */
export function ReminderOfferTask() {
  const { t } = useTranslation('reminders', { keyPrefix: 'prompt' });
  const shouldPrompt = useAppSelector(
    state => selectShouldPromptForReminders(state) && selectProfileSummaries(state).length > 0,
  );
  const { runAction } = useAction();
  const runPermissionAction = usePermissionAction();

  return shouldPrompt ? (
    <TaskRow
      tone="owing"
      icon={BellRing}
      title={t('title')}
      message={t('message')}
      onPress={() => runPermissionAction(enableReminders())}
      action={{ label: t('decline'), onPress: () => runAction(dismissReminderPrompt()) }}
    />
  ) : null;
}

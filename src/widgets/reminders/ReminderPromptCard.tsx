import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ReminderFailureBanner } from './ReminderFailureBanner';
import { useAction } from '../../features/actions/useAction';
import { selectShouldPromptForReminders } from '../../features/reminders/reminderSelectors';
import { dismissReminderPrompt, enableReminders } from '../../features/reminders/reminderThunks';
import { formatReminderTime } from '../../features/reminders/reminderTimeForm';
import { usePermissionAction } from '../../features/reminders/usePermissionAction';
import { selectSettings } from '../../features/settings/settingsSelectors';
import { spacing } from '../../shared/theme/scales';
import { useIsLargeText } from '../../shared/theme/useIsLargeText';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { ShapeIcon } from '../../shared/ui/ShapeIcon';
import { WrapRow } from '../../shared/ui/WrapRow';
import { useAppSelector } from '../../store/hooks';

/** Asks once for the notification permission. After that it appears only if scheduling fails. */
export function ReminderPromptCard() {
  const { t } = useTranslation('reminders', { keyPrefix: 'prompt' });
  const isLargeText = useIsLargeText();
  const shouldPrompt = useAppSelector(selectShouldPromptForReminders);
  const { reminderTime } = useAppSelector(selectSettings);
  const { runAction } = useAction();
  const runPermissionAction = usePermissionAction();
  if (!shouldPrompt) {
    return <ReminderFailureBanner />;
  }

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        {!isLargeText && <ShapeIcon icon={BellRing} shape="flower" hue="amber" size={48} />}
        <AppText role="heading" variant="subheading" style={styles.title}>
          {t('title')}
        </AppText>
      </View>
      <AppText variant="secondary" color="textSecondary">
        {t('message', { time: formatReminderTime(reminderTime) })}
      </AppText>
      <WrapRow>
        <Button
          isSmall
          variant="neutral"
          label={t('decline')}
          style={styles.button}
          onPress={() => runAction(dismissReminderPrompt())}
        />
        <Button
          isSmall
          label={t('accept')}
          style={styles.button}
          onPress={() => runPermissionAction(enableReminders())}
        />
      </WrapRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  button: { flexGrow: 1, flexShrink: 1 },
});

import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../shared/ui/RowGroup';
import { Screen } from '../../shared/ui/Screen';
import { SubscriptionSettingsSection } from '../../widgets/billing/SubscriptionSettingsSection';
import { DataSettingsSection } from '../../widgets/data/DataSettingsSection';
import { LockSettingsRow } from '../../widgets/lock/LockSettingsRow';
import { ReminderSettingsSection } from '../../widgets/reminders/ReminderSettingsSection';
import { SyncSettingsRow } from '../../widgets/sync/SyncSettingsRow';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('tabs.Settings')}>
      <SubscriptionSettingsSection />
      <ReminderSettingsSection />
      <RowGroup>
        <LockSettingsRow />
        <SyncSettingsRow />
      </RowGroup>
      <DataSettingsSection />
    </Screen>
  );
}

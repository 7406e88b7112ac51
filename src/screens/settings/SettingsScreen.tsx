import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../shared/ui/RowGroup';
import { Screen } from '../../shared/ui/Screen';
import { SectionTitle } from '../../shared/ui/SectionTitle';
import { SubscriptionSettingsSection } from '../../widgets/billing/SubscriptionSettingsSection';
import { LockSettingsRow } from '../../widgets/lock/LockSettingsRow';
import { ReminderSettingsSection } from '../../widgets/reminders/ReminderSettingsSection';
import { AboutSection } from '../../widgets/settings/AboutSection';
import { DataSettingsSection } from '../../widgets/settings/DataSettingsSection';
import { LeadDaysRow } from '../../widgets/settings/LeadDaysRow';
import { SyncSettingsRow } from '../../widgets/sync/SyncSettingsRow';

export function SettingsScreen() {
  const { t } = useTranslation(['settings', 'common']);
  return (
    <Screen title={t('common:tabs.Settings')}>
      <SubscriptionSettingsSection />
      <SectionTitle title={t('sections.reordering')} />
      <RowGroup>
        <LeadDaysRow />
      </RowGroup>
      <ReminderSettingsSection />
      <SectionTitle title={t('sections.security')} />
      <RowGroup>
        <LockSettingsRow />
        <SyncSettingsRow />
      </RowGroup>
      <DataSettingsSection />
      <AboutSection />
    </Screen>
  );
}

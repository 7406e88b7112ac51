import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReminderAccessBanner } from './ReminderAccessBanner';
import { ReminderFailureBanner } from './ReminderFailureBanner';
import { ReminderTimeForm } from './ReminderTimeForm';
import { REMINDER_TYPES, type ReminderType } from '../../domain/settings/settings';
import { useAction } from '../../features/actions/useAction';
import { setReminderTypeEnabled } from '../../features/reminders/reminderThunks';
import { formatReminderTime } from '../../features/reminders/reminderTimeForm';
import { selectSettings } from '../../features/settings/settingsSelectors';
import { ListRow } from '../../shared/ui/ListRow';
import { RowGroup } from '../../shared/ui/RowGroup';
import { SectionTitle } from '../../shared/ui/SectionTitle';
import { Sheet } from '../../shared/ui/Sheet';
import { SwitchRow } from '../../shared/ui/SwitchRow';
import { useAppSelector } from '../../store/hooks';

const TYPE_ICONS: Record<ReminderType, LucideIcon> = {
  reorder: Bell,
  expiry: CalendarClock,
  repeatsOut: Stethoscope,
  owing: Hourglass,
  fill: LayoutGrid,
};

export function ReminderSettingsSection() {
  const { t } = useTranslation('reminders');
  const { reminderTime, disabledReminderTypes } = useAppSelector(selectSettings);
  const [isTimeSheetOpen, setIsTimeSheetOpen] = useState(false);
  const closeTimeSheet = () => setIsTimeSheetOpen(false);

  return (
    <>
      <SectionTitle title={t('settings.title')} />
      <ReminderAccessBanner />
      <ReminderFailureBanner />
      <RowGroup>
        <ListRow
          icon={Clock}
          title={t('time.title')}
          subtitle={t('settings.frequency')}
          value={formatReminderTime(reminderTime)}
          onPress={() => setIsTimeSheetOpen(true)}
        />
        {REMINDER_TYPES.map(type => (
          <ReminderTypeRow key={type} type={type} isOn={!disabledReminderTypes.includes(type)} />
        ))}
      </RowGroup>
      <Sheet
        isOpen={isTimeSheetOpen}
        title={t('time.title')}
        subtitle={t('time.subtitle')}
        onClose={closeTimeSheet}
      >
        <ReminderTimeForm reminderTime={reminderTime} onSaved={closeTimeSheet} />
      </Sheet>
    </>
  );
}

type ReminderTypeRowProps = { type: ReminderType; isOn: boolean };

function ReminderTypeRow({ type, isOn }: ReminderTypeRowProps) {
  const { t } = useTranslation('reminders', { keyPrefix: 'types' });
  const { runAction } = useAction();
  return (
    <SwitchRow
      icon={TYPE_ICONS[type]}
      title={t(`${type}.title`)}
      subtitle={t(`${type}.subtitle`)}
      isOn={isOn}
      onChange={isEnabled => runAction(setReminderTypeEnabled(type, isEnabled))}
    />
  );
}

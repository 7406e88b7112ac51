import { useTranslation } from 'react-i18next';

import { selectReminderStatus } from '../../features/reminders/reminderSelectors';
import { Banner } from '../../shared/ui/Banner';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { reminderSchedulingRetried } from '../../store/remindersSlice';

export function ReminderFailureBanner() {
  const { t } = useTranslation('reminders', { keyPrefix: 'failure' });
  const dispatch = useAppDispatch();
  const hasFailed = useAppSelector(state => selectReminderStatus(state).hasSchedulingFailed);
  if (!hasFailed) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      title={t('title')}
      message={t('message')}
      onPress={() => dispatch(reminderSchedulingRetried())}
    />
  );
}

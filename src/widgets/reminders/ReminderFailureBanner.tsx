import { useTranslation } from 'react-i18next';

import { selectReminderStatus } from '../../features/reminders/reminderSelectors';
import { Banner, type NoticeProps } from '../../shared/ui/Banner';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { reminderSchedulingRetried } from '../../store/remindersSlice';

export function ReminderFailureBanner({ as: Notice = Banner }: NoticeProps) {
  const { t } = useTranslation('reminders', { keyPrefix: 'failure' });
  const dispatch = useAppDispatch();
  const hasFailed = useAppSelector(state => selectReminderStatus(state).hasSchedulingFailed);
  if (!hasFailed) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      title={t('title')}
      message={t('message')}
      onPress={() => dispatch(reminderSchedulingRetried())}
    />
  );
}

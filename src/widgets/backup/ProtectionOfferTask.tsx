import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportSheet } from './ExportSheet';
import { useAction } from '../../features/actions/useAction';
import {
  selectLastBackupDate,
  selectShouldOfferBackup,
  selectShouldOfferLock,
} from '../../features/backup/backupSelectors';
import { setLockEnabled } from '../../features/lock/lockThunks';
import { selectToday } from '../../features/runtime/runtimeSelectors';
import { updateDeviceSettings } from '../../features/settings/settingsThunks';
import { formatDate } from '../../shared/format/formatDate';
import { TaskRow } from '../../shared/ui/TaskRow';
import { useAppSelector } from '../../store/hooks';

/** Home's offer of the lock on a new phone, or else of a backup that is overdue. */
export function ProtectionOfferTask() {
  return useAppSelector(selectShouldOfferLock) ? <LockOffer /> : <BackupOffer />;
}

function LockOffer() {
  const { t } = useTranslation('transfer', { keyPrefix: 'lockOffer' });
  const { runAction } = useAction();
  return (
    <TaskRow
      icon={FingerprintPattern}
      tone="owing"
      title={t('title')}
      message={t('message')}
      onPress={() => runAction(setLockEnabled(true))}
      action={{
        label: t('decline'),
        onPress: () => runAction(updateDeviceSettings({ shouldOfferLock: false })),
      }}
    />
  );
}

function BackupOffer() {
  const { t } = useTranslation('transfer', { keyPrefix: 'backupOffer' });
  const { runAction } = useAction();
  const shouldOffer = useAppSelector(selectShouldOfferBackup);
  const lastBackupDate = useAppSelector(selectLastBackupDate);
  const today = useAppSelector(selectToday);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      {shouldOffer && (
        <TaskRow
          icon={ShieldCheck}
          tone="success"
          title={t('title')}
          message={
            lastBackupDate
              ? t('backedUp', { date: formatDate(lastBackupDate, today) })
              : t('neverBackedUp')
          }
          onPress={() => setIsSheetOpen(true)}
          action={{
            label: t('decline'),
            onPress: () => runAction(updateDeviceSettings({ hasDismissedBackupOffer: true })),
          }}
        />
      )}
      <ExportSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}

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
} from '../../features/data/backupSelectors';
import { setLockEnabled } from '../../features/lock/lockThunks';
import { selectToday } from '../../features/session/sessionSelectors';
import { updateDeviceSettings } from '../../features/settings/settingsThunks';
import { formatDate } from '../../shared/format/formatDate';
import { OfferCard } from '../../shared/ui/OfferCard';
import { useAppSelector } from '../../store/hooks';

/** Home's offer of the lock on a new phone, or else of a backup that is overdue. */
export function DataOffers() {
  return useAppSelector(selectShouldOfferLock) ? <LockOffer /> : <BackupOffer />;
}

function LockOffer() {
  const { t } = useTranslation('transfer', { keyPrefix: 'lockOffer' });
  const { runAction } = useAction();
  return (
    <OfferCard
      icon={FingerprintPattern}
      hue="violet"
      title={t('title')}
      message={t('message')}
      acceptLabel={t('accept')}
      declineLabel={t('decline')}
      onAccept={() => runAction(setLockEnabled(true))}
      onDecline={() => runAction(updateDeviceSettings({ shouldOfferLock: false }))}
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
        <OfferCard
          icon={ShieldCheck}
          hue="teal"
          title={t('title')}
          message={
            lastBackupDate
              ? t('backedUp', { date: formatDate(lastBackupDate, today) })
              : t('neverBackedUp')
          }
          acceptLabel={t('accept')}
          declineLabel={t('decline')}
          onAccept={() => setIsSheetOpen(true)}
          onDecline={() => runAction(updateDeviceSettings({ hasDismissedBackupOffer: true }))}
        />
      )}
      <ExportSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}

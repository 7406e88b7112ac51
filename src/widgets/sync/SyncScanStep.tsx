import { useTranslation } from 'react-i18next';

import type { Scan } from '../../domain/importing/scan';
import { parseSyncKey } from '../../domain/sync/syncKey';
import { Screen } from '../../shared/ui/Screen';
import { PhotoScanner } from '../importing/PhotoScanner';

type SyncScanStepProps = { onKeyScanned: (syncKey: string) => void; onClose: () => void };

export function SyncScanStep({ onKeyScanned, onClose }: SyncScanStepProps) {
  const { t } = useTranslation('sync');

  function deliverKey({ barcodes }: Scan): boolean {
    const syncKey = barcodes.map(barcode => parseSyncKey(barcode).syncKey).find(Boolean);
    if (syncKey) {
      onKeyScanned(syncKey);
    }
    return Boolean(syncKey);
  }

  return (
    <Screen title={t('join.scan')} onBack={onClose}>
      <PhotoScanner
        permissionMessage={t('scan.permissionMessage')}
        hint={t('scan.hint')}
        nothingFoundMessage={t('scan.nothingFound')}
        typeInsteadLabel={t('scan.typeInstead')}
        onTypeInstead={onClose}
        onScan={deliverKey}
      />
    </Screen>
  );
}

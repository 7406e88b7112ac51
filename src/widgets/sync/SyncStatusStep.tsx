import CloudOff from 'lucide-react-native/icons/cloud-off';
import Folder from 'lucide-react-native/icons/folder';
import QrCode from 'lucide-react-native/icons/qr-code';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DisableSyncSheet } from './DisableSyncSheet';
import { SyncActionButton } from './SyncActionButton';
import { SyncStatusCard } from './SyncStatusCard';
import type { SyncConfiguration } from '../../domain/sync/syncConfiguration';
import { AppText } from '../../shared/ui/AppText';
import { ListRow } from '../../shared/ui/ListRow';
import { RowGroup } from '../../shared/ui/RowGroup';
import { Screen } from '../../shared/ui/Screen';

type SyncStatusStepProps = { configuration: SyncConfiguration; onShowKey: () => void };

export function SyncStatusStep({ configuration, onShowKey }: SyncStatusStepProps) {
  const { t } = useTranslation('sync');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Screen title={t('title')} footer={<SyncActionButton configuration={configuration} />}>
      <SyncStatusCard configuration={configuration} />
      <RowGroup>
        <ListRow
          icon={TabletSmartphone}
          label={t('status.devicesLabel')}
          title={t('status.otherDevices', { count: configuration.otherDeviceCount })}
        />
        <ListRow
          icon={Folder}
          label={t('status.directoryLabel')}
          title={configuration.directory.name}
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          icon={QrCode}
          tone="owing"
          title={t('status.addDevice')}
          subtitle={t('status.addDeviceHint')}
          onPress={onShowKey}
        />
        <ListRow
          icon={CloudOff}
          tone="danger"
          title={t('disable.button')}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      <AppText variant="secondary" color="textSecondary" align="center">
        {t('status.schedule')}
      </AppText>
      <DisableSyncSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </Screen>
  );
}

import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';

import type { SyncConfiguration } from '../../domain/sync/syncConfiguration';
import { formatSyncKey } from '../../domain/sync/syncKey';
import { AppText } from '../../shared/ui/AppText';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { QrCode } from '../../shared/ui/QrCode';
import { Screen } from '../../shared/ui/Screen';

type SyncKeyStepProps = { configuration: SyncConfiguration; onClose: () => void };

export function SyncKeyStep({ configuration, onClose }: SyncKeyStepProps) {
  const { t } = useTranslation(['sync', 'common']);
  const { syncKey, directory } = configuration;
  return (
    <Screen
      title={t('key.title')}
      onBack={onClose}
      footer={<Button label={t('common:actions.done')} onPress={onClose} />}
    >
      <Card>
        <QrCode value={syncKey} label={t('key.qrLabel')} />
        <AppText selectable variant="code" align="center">
          {formatSyncKey(syncKey)}
        </AppText>
        <AppText variant="secondary" color="textSecondary" align="center">
          {t('key.instructions', { directoryName: directory.name })}
        </AppText>
      </Card>
      <Banner tone="warning" icon={ShieldAlert} message={t('key.warning')} />
    </Screen>
  );
}

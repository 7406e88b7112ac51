import { useNavigation } from '@react-navigation/native';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useTranslation } from 'react-i18next';

import { describeLastSync, describeProblem } from './describeSync';
import { selectToday } from '../../features/runtime/runtimeSelectors';
import { selectSyncConfiguration, selectSyncFailure } from '../../features/sync/syncSelectors';
import { joinDetails } from '../../shared/format/formatText';
import { ListRow } from '../../shared/ui/ListRow';
import { useAppSelector } from '../../store/hooks';

export function SyncSettingsRow() {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const configuration = useAppSelector(selectSyncConfiguration);
  const failure = useAppSelector(selectSyncFailure);
  const hasWarning = failure !== null || configuration?.isDirectoryLocal;

  function describeStatus(): string {
    if (!configuration) {
      return t('status.off');
    }
    if (configuration.isDirectoryLocal && !failure) {
      return t('status.local.summary');
    }
    const lastSync = describeLastSync(configuration.lastSyncedAt, today);
    return failure
      ? joinDetails(describeProblem(failure.problem).title, lastSync)
      : joinDetails(lastSync, t('status.otherDevices', { count: configuration.otherDeviceCount }));
  }

  return (
    <ListRow
      icon={hasWarning ? CloudAlert : Cloud}
      tone={hasWarning ? 'warning' : 'accent'}
      title={t('title')}
      subtitle={describeStatus()}
      onPress={() => navigation.navigate('Sync')}
    />
  );
}

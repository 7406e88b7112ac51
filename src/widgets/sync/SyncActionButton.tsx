import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { useSyncAction } from './useSyncAction';
import type { SyncConfiguration } from '../../domain/sync/syncConfiguration';
import type { SyncProblem } from '../../domain/sync/SyncError';
import { runFullSync } from '../../features/sync/runSync';
import { selectIsSyncing, selectSyncFailure } from '../../features/sync/syncSelectors';
import { reauthorizeDirectory, recreateCloudCopy } from '../../features/sync/syncSetupThunks';
import { Button } from '../../shared/ui/Button';
import { useAppSelector } from '../../store/hooks';

function chooseAction(configuration: SyncConfiguration, problem: SyncProblem | undefined) {
  switch (problem) {
    case 'accessRevoked':
      return {
        labelKey: 'recovery.reauthorize',
        icon: FolderOpen,
        thunk: reauthorizeDirectory(configuration),
      } as const;
    case 'cloudCopyMissing':
      return {
        labelKey: 'recovery.recreate',
        icon: CloudUpload,
        thunk: recreateCloudCopy(configuration),
      } as const;
    default:
      return { labelKey: 'status.syncNow', icon: RefreshCw, thunk: runFullSync() } as const;
  }
}

type SyncActionButtonProps = { configuration: SyncConfiguration };

/** "Sync now", or the action that a stopped sync needs first. */
export function SyncActionButton({ configuration }: SyncActionButtonProps) {
  const { t } = useTranslation('sync');
  const { runSyncAction, isPending } = useSyncAction();
  const isSyncing = useAppSelector(selectIsSyncing);
  const failure = useAppSelector(selectSyncFailure);
  const { labelKey, icon, thunk } = chooseAction(configuration, failure?.problem);
  return (
    <Button
      icon={icon}
      label={t(isSyncing ? 'status.syncing' : labelKey)}
      isLoading={isSyncing || isPending}
      onPress={() => runSyncAction(thunk)}
    />
  );
}

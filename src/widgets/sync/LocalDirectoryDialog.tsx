import { useTranslation } from 'react-i18next';

import { describeDrives } from './describeSync';
import { useSyncAction } from './useSyncAction';
import { releaseUnusedDirectory } from '../../features/sync/syncConfigurationThunks';
import { enableSyncWithNewKey } from '../../features/sync/syncSetupThunks';
import type { SyncDirectory } from '../../services/SyncService';
import { Button } from '../../shared/ui/Button';
import { Dialog } from '../../shared/ui/Dialog';
import { useAppDispatch } from '../../store/hooks';

type LocalDirectoryDialogProps = {
  directory: SyncDirectory;
  onChooseAgain: () => void;
  onEnabled: () => void;
  onClose: () => void;
};

export function LocalDirectoryDialog({
  directory,
  onChooseAgain,
  onEnabled,
  onClose,
}: LocalDirectoryDialogProps) {
  const { t } = useTranslation('sync', { keyPrefix: 'localDirectory' });
  const dispatch = useAppDispatch();
  const { runSyncAction, isPending } = useSyncAction();

  function declineDirectory(onDeclined: () => void) {
    // A pending `enableSyncWithNewKey` needs the directory's grant.
    if (!isPending) {
      dispatch(releaseUnusedDirectory(directory));
      onDeclined();
    }
  }

  return (
    <Dialog
      isOpen
      title={t('title')}
      message={t('message', { drives: describeDrives() })}
      confirmLabel={t('chooseAgain')}
      onConfirm={() => declineDirectory(onChooseAgain)}
      onClose={() => declineDirectory(onClose)}
    >
      <Button
        variant="plain"
        label={t('keep')}
        isLoading={isPending}
        onPress={() => runSyncAction(enableSyncWithNewKey(directory), onEnabled)}
      />
    </Dialog>
  );
}

import Cloud from 'lucide-react-native/icons/cloud';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';

import { describeSyncSupport } from './describeSync';
import { useSyncAction } from './useSyncAction';
import { releaseUnusedDirectory } from '../../features/sync/syncConfigurationThunks';
import { enableSyncWithNewKey } from '../../features/sync/syncSetupThunks';
import type { SyncDirectory } from '../../services/SyncService';
import { ListRow } from '../../shared/ui/ListRow';
import { RowGroup } from '../../shared/ui/RowGroup';
import { Sheet } from '../../shared/ui/Sheet';
import { useAppDispatch } from '../../store/hooks';

type LocalDirectorySheetProps = {
  /** The sheet is closed while this is null. */
  directory: SyncDirectory | null;
  onChooseAgain: () => void;
  onClose: () => void;
};

export function LocalDirectorySheet({
  directory,
  onChooseAgain,
  onClose,
}: LocalDirectorySheetProps) {
  const { t } = useTranslation('sync', { keyPrefix: 'localDirectory' });
  const dispatch = useAppDispatch();
  const { runSyncAction } = useSyncAction();

  function declineDirectory(onDeclined: () => void) {
    if (directory) {
      dispatch(releaseUnusedDirectory(directory));
      onDeclined();
    }
  }

  function keepDirectory() {
    if (directory) {
      runSyncAction(enableSyncWithNewKey(directory));
      onClose();
    }
  }

  return (
    <Sheet isOpen={directory !== null} title={t('title')} onClose={() => declineDirectory(onClose)}>
      <RowGroup isPlain>
        <ListRow
          icon={Cloud}
          title={t('chooseAgain.title')}
          subtitle={t('chooseAgain.message', describeSyncSupport())}
          onPress={() => declineDirectory(onChooseAgain)}
        />
        <ListRow
          icon={Smartphone}
          tone="warning"
          title={t('keep.title')}
          subtitle={t('keep.message')}
          onPress={keepDirectory}
        />
      </RowGroup>
    </Sheet>
  );
}

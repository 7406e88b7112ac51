import CloudOff from 'lucide-react-native/icons/cloud-off';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { useAction } from '../../features/actions/useAction';
import { removeCloudCopy } from '../../features/sync/removeCloudCopy';
import { disableSync } from '../../features/sync/syncConfigurationThunks';
import { ListRow } from '../../shared/ui/ListRow';
import { RowGroup } from '../../shared/ui/RowGroup';
import { Sheet } from '../../shared/ui/Sheet';
import { useAppDispatch } from '../../store/hooks';
import { toastShown } from '../../store/toastSlice';

type DisableSyncSheetProps = { isOpen: boolean; onClose: () => void };

export function DisableSyncSheet({ isOpen, onClose }: DisableSyncSheetProps) {
  const { t } = useTranslation('sync');
  const dispatch = useAppDispatch();
  const disableAction = useAction();
  const removeAction = useAction();
  const isRemoving = removeAction.isPending;

  function disableAndKeepCopy() {
    disableAction.runAction(disableSync(), {
      onSuccess: () => dispatch(toastShown({ message: t('disable.keptToast') })),
    });
  }

  function disableAndRemoveCopy() {
    removeAction.runAction(removeCloudCopy(), {
      // The status card behind the sheet shows a failure.
      onSuccess: result =>
        result === 'removed'
          ? dispatch(toastShown({ message: t('disable.removedToast') }))
          : onClose(),
    });
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={t('disable.title')}
      subtitle={t('disable.subtitle')}
      onClose={onClose}
    >
      <RowGroup isPlain>
        <ListRow
          icon={CloudOff}
          title={t('disable.keep.title')}
          subtitle={t('disable.keep.message')}
          isDisabled={isRemoving}
          onPress={disableAndKeepCopy}
        />
        <ListRow
          icon={Trash}
          tone="danger"
          title={t(isRemoving ? 'disable.removing' : 'disable.remove.title')}
          subtitle={t('disable.remove.message')}
          isDisabled={isRemoving}
          onPress={disableAndRemoveCopy}
        />
      </RowGroup>
    </Sheet>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupContents } from './BackupContents';
import { BackupPicker } from './BackupPicker';
import type { Backup } from '../../domain/backup/backup';
import { useAction } from '../../features/actions/useAction';
import { recoverFromBackup } from '../../features/data/recoveryThunks';
import { restoreBackup } from '../../features/data/restoreThunks';
import { Button } from '../../shared/ui/Button';
import { Sheet } from '../../shared/ui/Sheet';
import { useAppDispatch } from '../../store/hooks';
import { toastShown } from '../../store/toastSlice';

type RestoreSheetProps = {
  isOpen: boolean;
  /** The database cannot be opened, so the backup replaces it instead of merging into it. */
  isRecovery?: boolean;
  onClose: () => void;
};

export function RestoreSheet({ isOpen, isRecovery = false, onClose }: RestoreSheetProps) {
  const { t } = useTranslation('data', { keyPrefix: 'restore' });
  return (
    <Sheet isOpen={isOpen} title={t('title')} onClose={onClose}>
      <RestoreForm isRecovery={isRecovery} onRestored={onClose} />
    </Sheet>
  );
}

type RestoreFormProps = { isRecovery: boolean; onRestored: () => void };

function RestoreForm({ isRecovery, onRestored }: RestoreFormProps) {
  const { t } = useTranslation('data', { keyPrefix: 'restore' });
  const dispatch = useAppDispatch();
  const { runAction, isPending } = useAction();
  const [backup, setBackup] = useState<Backup | null>(null);
  if (!backup) {
    return <BackupPicker onPick={setBackup} />;
  }

  const confirmRestore = () =>
    runAction(isRecovery ? recoverFromBackup(backup) : restoreBackup(backup), {
      onSuccess: changes => {
        dispatch(toastShown({ message: t(changes.length > 0 ? 'restored' : 'unchanged') }));
        onRestored();
      },
    });

  return (
    <>
      <BackupContents backup={backup} isRecovery={isRecovery} />
      <Button label={t('confirm')} isLoading={isPending} onPress={confirmRestore} />
    </>
  );
}

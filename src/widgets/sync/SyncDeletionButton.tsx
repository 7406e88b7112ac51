import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSyncAction } from './useSyncAction';
import { Button } from '../../shared/ui/Button';
import { Dialog } from '../../shared/ui/Dialog';
import type { AppThunk } from '../../store/types';

type SyncDeletionButtonProps = {
  textKey: 'join.reset' | 'oldCopy' | 'recovery.deleteFile';
  thunk: AppThunk;
  onSuccess?: () => void;
};

/** Asks for confirmation, then runs a `thunk` that deletes files from the drive. */
export function SyncDeletionButton({ textKey, thunk, onSuccess }: SyncDeletionButtonProps) {
  const { t } = useTranslation('sync');
  const { runSyncAction, isPending } = useSyncAction();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function finishDeletion() {
    setIsDialogOpen(false);
    onSuccess?.();
  }

  return (
    <>
      <Button
        isSmall
        variant="plain"
        label={t(`${textKey}.button`)}
        onPress={() => setIsDialogOpen(true)}
      />
      <Dialog
        isOpen={isDialogOpen}
        title={t(`${textKey}.title`)}
        message={t(`${textKey}.message`)}
        confirmLabel={t(`${textKey}.confirm`)}
        isDestructive
        isPending={isPending}
        onConfirm={() => runSyncAction(thunk, finishDeletion)}
        onClose={() => setIsDialogOpen(false)}
      />
    </>
  );
}

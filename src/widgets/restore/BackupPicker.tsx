import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Backup } from '../../domain/backup/backup';
import { BackupError } from '../../domain/backup/BackupError';
import { MAX_DATA_FILE_MEGABYTES } from '../../domain/limits';
import { useAction } from '../../features/actions/useAction';
import { pickBackup } from '../../features/restore/restoreThunks';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { EmptyState } from '../../shared/ui/EmptyState';

type BackupPickerProps = {
  /** Receives null if the user cancels the system's picker. */
  onPick: (backup: Backup | null) => void;
};

export function BackupPicker({ onPick }: BackupPickerProps) {
  const { t } = useTranslation('backup', { keyPrefix: 'restore' });
  const { runAction, isPending } = useAction();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function showError(error: unknown) {
    setErrorMessage(
      error instanceof BackupError
        ? t(`errors.${error.code}`, { maxMegabytes: MAX_DATA_FILE_MEGABYTES })
        : t('errors.unreadable'),
    );
  }

  function chooseFile() {
    setErrorMessage(null);
    runAction(pickBackup(), { onSuccess: onPick, onError: showError });
  }

  return (
    <>
      {errorMessage ? (
        <Banner tone="danger" title={t('errors.title')} message={errorMessage} />
      ) : (
        <EmptyState
          icon={ArchiveRestore}
          hue="teal"
          title={t('chooseTitle')}
          message={t('chooseMessage')}
        />
      )}
      <Button
        label={t(errorMessage ? 'chooseAnother' : 'choose')}
        icon={FolderOpen}
        isLoading={isPending}
        onPress={chooseFile}
      />
    </>
  );
}

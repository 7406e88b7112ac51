import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupContents } from './BackupContents';
import { BackupPicker } from './BackupPicker';
import { RestorePeopleForm } from './RestorePeopleForm';
import type { Backup } from '../../domain/backup/backup';
import type { PeopleQuestions, PersonAnswer } from '../../domain/household/peopleQuestions';
import { useAction } from '../../features/actions/useAction';
import { recoverFromBackup } from '../../features/restore/recoveryThunks';
import { getRestoreQuestions, restoreBackup } from '../../features/restore/restoreThunks';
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
  const { t } = useTranslation('backup', { keyPrefix: 'restore' });
  return (
    <Sheet isOpen={isOpen} title={t('title')} onClose={onClose}>
      <RestoreForm isRecovery={isRecovery} onRestored={onClose} />
    </Sheet>
  );
}

type RestoreFormProps = { isRecovery: boolean; onRestored: () => void };

function RestoreForm({ isRecovery, onRestored }: RestoreFormProps) {
  const { t } = useTranslation('backup', { keyPrefix: 'restore' });
  const dispatch = useAppDispatch();
  const { runAction, isPending } = useAction();
  const [backup, setBackup] = useState<Backup | null>(null);
  const [questions, setQuestions] = useState<PeopleQuestions | null>(null);
  if (!backup) {
    return <BackupPicker onPick={setBackup} />;
  }

  const runRestore = (answers?: readonly PersonAnswer[]) =>
    runAction(isRecovery ? recoverFromBackup(backup) : restoreBackup(backup, answers), {
      onSuccess: changes => {
        // With answers, nothing changes only if everyone was left out.
        const unchangedKey = answers ? 'errors.title' : 'unchanged';
        dispatch(toastShown({ message: t(changes.length > 0 ? 'restored' : unchangedKey) }));
        onRestored();
      },
    });

  const confirmRestore = () => {
    const openQuestions = isRecovery ? null : dispatch(getRestoreQuestions(backup));
    return openQuestions ? setQuestions(openQuestions) : runRestore();
  };

  if (questions) {
    return <RestorePeopleForm questions={questions} isPending={isPending} onSubmit={runRestore} />;
  }
  return (
    <>
      <BackupContents backup={backup} isRecovery={isRecovery} />
      <Button label={t('confirm')} isLoading={isPending} onPress={confirmRestore} />
    </>
  );
}

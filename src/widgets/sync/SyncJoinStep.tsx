import { zodResolver } from '@hookform/resolvers/zod';
import KeyRound from 'lucide-react-native/icons/key-round';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { describeSetupError } from './describeSync';
import { SyncDeletionButton } from './SyncDeletionButton';
import { SyncHeadline } from './SyncHeadline';
import { syncKeyFormSchema } from './syncKeyFormSchema';
import { SyncPeopleStep } from './SyncPeopleStep';
import { SyncScanStep } from './SyncScanStep';
import type { PeopleQuestions } from '../../domain/household/peopleQuestions';
import { MAX_PROFILES } from '../../domain/limits';
import { RuleError } from '../../domain/RuleError';
import type { JoinAnswers } from '../../domain/sync/planJoin';
import { formatSyncKey, SYNC_KEY_LENGTH } from '../../domain/sync/syncKey';
import { useAction } from '../../features/actions/useAction';
import { joinSync } from '../../features/sync/joinSync';
import { releaseUnusedDirectory } from '../../features/sync/syncConfigurationThunks';
import { resetSyncDirectory } from '../../features/sync/syncSetupThunks';
import type { SyncDirectory } from '../../services/SyncService';
import { DiscardEditsGuard } from '../../shared/forms/DiscardEditsGuard';
import { FormTextField } from '../../shared/forms/FormField';
import { i18n } from '../../shared/i18n/i18n';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { Screen } from '../../shared/ui/Screen';
import { useAppDispatch } from '../../store/hooks';
import { toastShown } from '../../store/toastSlice';

/** The key is right, and the user has yet to identify the other devices' people. */
type PendingJoin = { syncKey: string; questions: PeopleQuestions };

function describeJoinError(error: unknown): string {
  return error instanceof RuleError && error.code === 'profileLimit'
    ? i18n.t('transfer:join.profileLimit', { maxProfiles: MAX_PROFILES })
    : describeSetupError(error);
}

type SyncJoinStepProps = {
  directory: SyncDirectory;
  onJoined: () => void;
  /** The user replaced the directory's contents, and sync is on with a new key. */
  onReset: () => void;
};

export function SyncJoinStep({ directory, onJoined, onReset }: SyncJoinStepProps) {
  const { t } = useTranslation('sync');
  const dispatch = useAppDispatch();
  const { runAction, isPending } = useAction();
  const [isScanning, setIsScanning] = useState(false);
  const [pendingJoin, setPendingJoin] = useState<PendingJoin | null>(null);
  const { control, formState, handleSubmit, setError, setValue } = useForm({
    resolver: zodResolver(syncKeyFormSchema),
    defaultValues: { syncKey: '' },
  });
  useEffect(() => () => dispatch(releaseUnusedDirectory(directory)), [dispatch, directory]);

  function attemptJoin(syncKey: string, onError: (message: string) => void, answers?: JoinAnswers) {
    runAction(joinSync(directory, syncKey, answers), {
      onSuccess: questions => (questions ? setPendingJoin({ syncKey, questions }) : onJoined()),
      onError: error => onError(describeJoinError(error)),
    });
  }

  const submitKey = handleSubmit(({ syncKey }) =>
    attemptJoin(syncKey, message => setError('syncKey', { message }, { shouldFocus: true })),
  );

  function submitScannedKey(syncKey: string) {
    setIsScanning(false);
    setValue('syncKey', formatSyncKey(syncKey));
    void submitKey();
  }

  if (pendingJoin) {
    const { syncKey, questions } = pendingJoin;
    const showError = (message: string) => dispatch(toastShown({ message, isError: true }));
    return (
      <SyncPeopleStep
        // The form restarts if another device changes who is in it.
        key={questions.people.map(({ profile }) => profile.id).join()}
        questions={questions}
        isPending={isPending}
        onSubmit={answers => attemptJoin(syncKey, showError, answers)}
        onBack={() => setPendingJoin(null)}
      />
    );
  }
  if (isScanning) {
    return <SyncScanStep onKeyScanned={submitScannedKey} onClose={() => setIsScanning(false)} />;
  }
  return (
    <Screen
      title={t('join.title')}
      subtitle={t('join.directory', { name: directory.name })}
      footer={<Button label={t('join.submit')} isLoading={isPending} onPress={submitKey} />}
    >
      <Card>
        <SyncHeadline
          icon={KeyRound}
          hue="violet"
          title={t('join.heading')}
          message={t('join.message')}
        />
        <Button
          variant="secondary"
          icon={ScanQrCode}
          label={t('join.scan')}
          onPress={() => setIsScanning(true)}
        />
        <FormTextField
          control={control}
          name="syncKey"
          label={t('join.keyLabel')}
          hint={t('join.keyHint', { length: SYNC_KEY_LENGTH })}
          autoCapitalize="characters"
          autoComplete="off"
          spellCheck={false}
          multiline
        />
      </Card>
      <Banner tone="accent" message={t('join.mergeNote')} />
      <SyncDeletionButton
        textKey="join.reset"
        thunk={resetSyncDirectory(directory)}
        onSuccess={onReset}
      />
      <DiscardEditsGuard hasUnsavedEdits={formState.isDirty} />
    </Screen>
  );
}

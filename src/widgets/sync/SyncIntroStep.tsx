import Cloud from 'lucide-react-native/icons/cloud';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import QrCode from 'lucide-react-native/icons/qr-code';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { describeSetupError, describeSyncSupport } from './describeSync';
import { LocalDirectorySheet } from './LocalDirectorySheet';
import { SyncArtwork } from './SyncArtwork';
import { SyncDeletionButton } from './SyncDeletionButton';
import { useAction } from '../../features/actions/useAction';
import { removePickedCloudCopy } from '../../features/sync/cloudCopyThunks';
import { beginSyncSetup, type SyncSetupResult } from '../../features/sync/syncSetupThunks';
import type { SyncDirectory } from '../../services/SyncService';
import { spacing } from '../../shared/theme/scales';
import { useIsLargeText } from '../../shared/theme/useIsLargeText';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { Headline } from '../../shared/ui/Headline';
import { ListRow } from '../../shared/ui/ListRow';
import { RowGroup } from '../../shared/ui/RowGroup';
import { Screen } from '../../shared/ui/Screen';

const TOPICS = [
  { name: 'drive', icon: Cloud, tone: 'accent' },
  { name: 'encryption', icon: ShieldCheck, tone: 'success' },
  { name: 'devices', icon: QrCode, tone: 'owing' },
] as const;

type SyncIntroStepProps = {
  /** Omits the button that creates a new cloud copy. */
  isJoining: boolean;
  onEnabled: () => void;
  onKeyRequired: (directory: SyncDirectory) => void;
};

export function SyncIntroStep({ isJoining, onEnabled, onKeyRequired }: SyncIntroStepProps) {
  const { t } = useTranslation('sync');
  const { runAction, isPending } = useAction();
  const isLargeText = useIsLargeText();
  const [intent, setIntent] = useState<'create' | 'join'>('create');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [localDirectory, setLocalDirectory] = useState<SyncDirectory | null>(null);
  const support = describeSyncSupport();

  function showResult(result: SyncSetupResult) {
    if (result.status === 'enabled') {
      onEnabled();
    } else if (result.status === 'keyRequired') {
      onKeyRequired(result.directory);
    } else if (result.status === 'directoryLocal') {
      setLocalDirectory(result.directory);
    } else if (result.status !== 'cancelled') {
      setErrorMessage(t(`intro.${result.status}`, support));
    }
  }

  function beginSetup(chosenIntent: typeof intent) {
    setIntent(chosenIntent);
    setErrorMessage(undefined);
    setLocalDirectory(null);
    runAction(beginSyncSetup(chosenIntent), {
      onSuccess: showResult,
      onError: error => setErrorMessage(describeSetupError(error)),
    });
  }

  const joinButton = (
    <Button
      variant={isJoining ? 'primary' : 'secondary'}
      label={t('intro.join')}
      isLoading={isPending && intent === 'join'}
      onPress={() => beginSetup('join')}
    />
  );

  return (
    <Screen
      title={t('title')}
      contentKey={errorMessage}
      footer={
        isJoining ? (
          joinButton
        ) : (
          <>
            <Button
              icon={FolderOpen}
              label={t('intro.create')}
              isLoading={isPending && intent === 'create'}
              onPress={() => beginSetup('create')}
            />
            {!isLargeText && joinButton}
          </>
        )
      }
    >
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : <SyncArtwork />}
      <Headline
        title={t('intro.title')}
        message={t('intro.message', support)}
        style={styles.text}
      />
      <RowGroup>
        {TOPICS.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`intro.${name}.title`)}
            subtitle={t(`intro.${name}.message`, support)}
          />
        ))}
      </RowGroup>
      {isLargeText && !isJoining && joinButton}
      {!isJoining && <SyncDeletionButton textKey="oldCopy" thunk={removePickedCloudCopy()} />}
      <LocalDirectorySheet
        directory={localDirectory}
        onChooseAgain={() => beginSetup('create')}
        onClose={() => setLocalDirectory(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ text: { gap: spacing.xs, padding: spacing.sm } });

import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';

import { describeLastSync, describeProblem, describeSyncSupport } from './describeSync';
import { SyncDeletionButton } from './SyncDeletionButton';
import { SyncHeadline } from './SyncHeadline';
import type { SyncConfiguration } from '../../domain/sync/syncConfiguration';
import type { SyncProblem } from '../../domain/sync/SyncError';
import { selectToday } from '../../features/runtime/runtimeSelectors';
import { selectSyncFailure } from '../../features/sync/syncSelectors';
import { deleteUnreadableFile } from '../../features/sync/syncSetupThunks';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { useAnnouncement } from '../../shared/ui/useAnnouncement';
import { useAppSelector } from '../../store/hooks';

/** A device that is no longer in use never replaces such a file. */
const UNREADABLE_FILE_PROBLEMS: SyncProblem[] = ['fileDamaged', 'fileTooLarge', 'wrongKey'];

type SyncStatusCardProps = { configuration: SyncConfiguration };

export function SyncStatusCard({ configuration }: SyncStatusCardProps) {
  const { t } = useTranslation('sync');
  const today = useAppSelector(selectToday);
  const failure = useAppSelector(selectSyncFailure);
  const lastSync = describeLastSync(configuration.lastSyncedAt, today);
  useAnnouncement(failure ? describeProblem(failure.problem).title : lastSync);

  if (!failure) {
    return (
      <Card>
        {configuration.isDirectoryLocal ? (
          <SyncHeadline
            icon={Smartphone}
            hue="amber"
            title={t('status.local.title')}
            message={t('status.local.message', describeSyncSupport())}
          />
        ) : (
          <SyncHeadline icon={CloudCheck} hue="teal" title={t('status.on')} message={lastSync} />
        )}
      </Card>
    );
  }
  const { problem, fileName } = failure;
  return (
    <Card>
      <SyncHeadline icon={CloudAlert} hue="amber" {...describeProblem(problem)} />
      <AppText variant="secondaryStrong" color="textSecondary" align="center">
        {lastSync}
      </AppText>
      {fileName && UNREADABLE_FILE_PROBLEMS.includes(problem) ? (
        <SyncDeletionButton
          textKey="recovery.deleteFile"
          thunk={deleteUnreadableFile(configuration, fileName)}
        />
      ) : null}
    </Card>
  );
}

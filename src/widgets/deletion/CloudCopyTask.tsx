import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CloudCopy } from '../../domain/sync/cloudCopy';
import { getSyncProblem } from '../../domain/sync/SyncError';
import { useAction } from '../../features/actions/useAction';
import {
  forgetCloudCopy,
  reauthorizeCloudCopyRemoval,
  retryCloudCopyRemoval,
} from '../../features/sync/cloudCopyThunks';
import { selectUnremovedCloudCopy } from '../../features/sync/syncSelectors';
import { spacing } from '../../shared/theme/scales';
import { AppText } from '../../shared/ui/AppText';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { Sheet } from '../../shared/ui/Sheet';
import { TaskRow } from '../../shared/ui/TaskRow';
import { useAppSelector } from '../../store/hooks';
import { describeSetupError } from '../sync/describeSync';

/** Stays until the cloud copy that Delete all could not remove is gone. */
export function CloudCopyTask() {
  const cloudCopy = useAppSelector(selectUnremovedCloudCopy);
  return cloudCopy && <RemovalTask key={cloudCopy.id} cloudCopy={cloudCopy} />;
}

type RemovalTaskProps = { cloudCopy: CloudCopy };

function RemovalTask({ cloudCopy }: RemovalTaskProps) {
  const { t } = useTranslation(['deletion', 'common', 'sync']);
  const { runAction, isPending } = useAction();
  const [error, setError] = useState<unknown>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isAccessRevoked = getSyncProblem(error) === 'accessRevoked';
  const directoryName = cloudCopy.directory.name;

  function retryRemoval() {
    const createThunk = isAccessRevoked ? reauthorizeCloudCopyRemoval : retryCloudCopyRemoval;
    runAction(createThunk(cloudCopy), { onError: setError });
  }

  return (
    <>
      <TaskRow
        tone="warning"
        icon={CloudAlert}
        title={t('cloudCopy.title')}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        title={t('cloudCopy.title')}
        onClose={() => setIsSheetOpen(false)}
      >
        <AppText color="textSecondary">{t('cloudCopy.message', { directoryName })}</AppText>
        {error !== null && !isPending && (
          <Banner
            tone="danger"
            message={
              isAccessRevoked
                ? t('cloudCopy.accessRevoked', { directoryName })
                : describeSetupError(error)
            }
          />
        )}
        <View style={styles.buttons}>
          <Button
            icon={isAccessRevoked ? FolderOpen : RotateCw}
            label={t(isAccessRevoked ? 'sync:recovery.reauthorize' : 'common:actions.retry')}
            isLoading={isPending}
            onPress={retryRemoval}
          />
          <Button
            variant="plain"
            label={t('cloudCopy.dismiss')}
            onPress={() => runAction(forgetCloudCopy(cloudCopy))}
          />
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ buttons: { gap: spacing.xs } });

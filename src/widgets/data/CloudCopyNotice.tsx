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
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { useAppSelector } from '../../store/hooks';
import { describeSetupError } from '../sync/describeSync';

/** Stays until the cloud copy that Delete all could not remove is gone. */
export function CloudCopyNotice() {
  const cloudCopy = useAppSelector(selectUnremovedCloudCopy);
  return cloudCopy && <RemovalCard key={cloudCopy.id} cloudCopy={cloudCopy} />;
}

type RemovalCardProps = { cloudCopy: CloudCopy };

function RemovalCard({ cloudCopy }: RemovalCardProps) {
  const { t } = useTranslation(['deletion', 'common', 'sync']);
  const { runAction, isPending } = useAction();
  const [error, setError] = useState<unknown>(null);
  const isAccessRevoked = getSyncProblem(error) === 'accessRevoked';
  const directoryName = cloudCopy.directory.name;

  function retryRemoval() {
    const createThunk = isAccessRevoked ? reauthorizeCloudCopyRemoval : retryCloudCopyRemoval;
    runAction(createThunk(cloudCopy), { onError: setError });
  }

  return (
    <Card>
      <Banner
        tone="warning"
        icon={CloudAlert}
        title={t('cloudCopy.title')}
        message={t('cloudCopy.message', { directoryName })}
      />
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
    </Card>
  );
}

const styles = StyleSheet.create({ buttons: { gap: spacing.xs } });

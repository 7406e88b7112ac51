import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { CameraAccess } from '../../features/importing/useCameraAccess';
import { useTheme } from '../../shared/theme/useTheme';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { EmptyState } from '../../shared/ui/EmptyState';

type CameraAccessCardProps = {
  access: Exclude<CameraAccess, 'granted'>;
  permissionMessage: string;
  onRequestAccess: () => void;
};

export function CameraAccessCard({
  access,
  permissionMessage,
  onRequestAccess,
}: CameraAccessCardProps) {
  const { t } = useTranslation(['importing', 'common']);
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      {access === 'checking' && (
        <ActivityIndicator aria-label={t('common:loading')} color={colors.accent} />
      )}
      {access === 'undetermined' && (
        <>
          <EmptyState
            icon={Camera}
            hue="violet"
            title={t('camera.undetermined.title')}
            message={permissionMessage}
          />
          <Button label={t('camera.undetermined.action')} onPress={onRequestAccess} />
        </>
      )}
      {(access === 'denied' || access === 'unavailable') && (
        <>
          <EmptyState
            icon={CameraOff}
            hue="orange"
            title={t(`camera.${access}.title`)}
            message={t(`camera.${access}.message`)}
          />
          <Button
            label={t(access === 'denied' ? 'camera.denied.action' : 'common:actions.retry')}
            onPress={onRequestAccess}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, justifyContent: 'center' } });

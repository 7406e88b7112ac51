import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { LiveCamera, type LiveCameraProps } from './LiveCamera';
import { NoticeCard } from './NoticeCard';
import { useCameraAccess } from '../../features/importing/useCameraAccess';
import { useTheme } from '../../shared/theme/useTheme';
import { Button } from '../../shared/ui/Button';

type PhotoScannerProps = Omit<LiveCameraProps, 'onUnavailable'> & {
  /** Why the camera is needed. It is shown before the system's permission prompt. */
  permissionMessage: string;
  typeInsteadLabel: string;
  onTypeInstead: () => void;
};

/** The permission flow and then the camera. It fills the content of a `Screen`. */
export function PhotoScanner({
  permissionMessage,
  typeInsteadLabel,
  onTypeInstead,
  ...cameraProps
}: PhotoScannerProps) {
  const { t } = useTranslation('importing', { keyPrefix: 'camera' });
  const { colors } = useTheme();
  const { access, requestAccess, markUnavailable } = useCameraAccess();
  const typeInsteadButton = (
    <Button variant="secondary" icon={Keyboard} label={typeInsteadLabel} onPress={onTypeInstead} />
  );

  if (access === 'granted' || access === 'checking') {
    return (
      <>
        {access === 'granted' ? (
          <LiveCamera {...cameraProps} onUnavailable={markUnavailable} />
        ) : (
          <View accessible role="progressbar" aria-label={t('checking')} style={styles.spinner}>
            <ActivityIndicator aria-hidden color={colors.accent} />
          </View>
        )}
        {typeInsteadButton}
      </>
    );
  }

  const isPrompt = access === 'undetermined';
  return (
    <NoticeCard
      icon={isPrompt ? Camera : CameraOff}
      hue={isPrompt ? 'violet' : 'orange'}
      title={t(`${access}.title`)}
      message={isPrompt ? permissionMessage : t(`${access}.message`)}
    >
      <Button label={t(`${access}.action`)} onPress={requestAccess} />
      {typeInsteadButton}
    </NoticeCard>
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, justifyContent: 'center' } });

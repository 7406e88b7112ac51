import Keyboard from 'lucide-react-native/icons/keyboard';

import { CameraAccessCard } from './CameraAccessCard';
import { LiveCamera, type LiveCameraProps } from './LiveCamera';
import { useCameraAccess } from '../../features/importing/useCameraAccess';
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
  const { access, requestAccess, markUnavailable } = useCameraAccess();
  return (
    <>
      {access === 'granted' ? (
        <LiveCamera {...cameraProps} onUnavailable={markUnavailable} />
      ) : (
        <CameraAccessCard
          access={access}
          permissionMessage={permissionMessage}
          onRequestAccess={requestAccess}
        />
      )}
      <Button
        variant="secondary"
        icon={Keyboard}
        label={typeInsteadLabel}
        onPress={onTypeInstead}
      />
    </>
  );
}

import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CameraControls } from './CameraControls';
import { FrameGuide } from './FrameGuide';
import type { Scan } from '../../domain/importing/scan';
import { useAction } from '../../features/actions/useAction';
import { scanPhoto } from '../../features/importing/scanPhoto';
import { selectIsLocked } from '../../features/lock/lockSelectors';
import { selectIsAppActive } from '../../features/runtime/runtimeSelectors';
import type { ViewfinderHandle } from '../../services/CameraService';
import { useServices } from '../../services/useServices';
import { radius } from '../../shared/theme/scales';
import { createThemedStyles } from '../../shared/theme/useTheme';
import { AppText } from '../../shared/ui/AppText';
import { Banner } from '../../shared/ui/Banner';
import { useAppSelector } from '../../store/hooks';

const MIN_VIEWFINDER_HEIGHT = 280;

export type LiveCameraProps = {
  /** What to point the camera at. */
  hint: string;
  nothingFoundMessage: string;
  /** Returns whether `scan` held anything of use. False shows `nothingFoundMessage`. */
  onScan: (scan: Scan) => boolean;
  onUnavailable: (error?: unknown) => void;
};

export function LiveCamera({ hint, nothingFoundMessage, onScan, onUnavailable }: LiveCameraProps) {
  const { t } = useTranslation('importing');
  const styles = useStyles();
  const navigation = useNavigation();
  const { Viewfinder } = useServices().camera;
  const { runAction, isPending } = useAction();
  const isFocused = useIsFocused();
  const isAppVisible = useAppSelector(state => selectIsAppActive(state) && !selectIsLocked(state));
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isActive = isFocused && isAppVisible;

  function deliverScan(scan: Scan) {
    const isStillOpen = viewfinderRef.current !== null && navigation.isFocused();
    if (isStillOpen && !onScan(scan)) {
      setErrorMessage(nothingFoundMessage);
    }
  }

  function takePhoto() {
    if (viewfinderRef.current) {
      setErrorMessage(null);
      runAction(scanPhoto(viewfinderRef.current), {
        onSuccess: deliverScan,
        onError: () => setErrorMessage(t('camera.readFailed')),
      });
    }
  }

  return (
    <>
      {errorMessage && <Banner tone="danger" message={errorMessage} />}
      <View accessibilityIgnoresInvertColors style={styles.viewfinder}>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Viewfinder
            ref={viewfinderRef}
            isActive={isActive}
            isTorchOn={isTorchOn && isActive}
            onUnavailable={onUnavailable}
          />
        </View>
        <FrameGuide isReading={isPending} />
        <CameraControls
          isTorchOn={isTorchOn}
          isReading={isPending}
          onToggleTorch={() => setIsTorchOn(!isTorchOn)}
          onTakePhoto={takePhoto}
        />
      </View>
      <AppText variant="secondary" color="textSecondary" align="center">
        {hint}
      </AppText>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewfinder: {
    flexGrow: 1,
    minHeight: MIN_VIEWFINDER_HEIGHT,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.scrim,
  },
}));

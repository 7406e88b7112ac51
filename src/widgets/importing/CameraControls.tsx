import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radius, spacing } from '../../shared/theme/scales';
import { createThemedStyles } from '../../shared/theme/useTheme';
import { IconButton } from '../../shared/ui/IconButton';
import { PressableScale } from '../../shared/ui/PressableScale';

const SHUTTER_SIZE = 72;

type CameraControlsProps = {
  isTorchOn: boolean;
  isReading: boolean;
  onToggleTorch: () => void;
  onTakePhoto: () => void;
};

export function CameraControls({
  isTorchOn,
  isReading,
  onToggleTorch,
  onTakePhoto,
}: CameraControlsProps) {
  const { t } = useTranslation('importing', { keyPrefix: 'camera' });
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View style={styles.side} />
      <PressableScale
        aria-label={t('takePhoto')}
        disabled={isReading}
        onPress={onTakePhoto}
        style={styles.shutter}
      >
        <View style={styles.shutterFill} />
      </PressableScale>
      <View style={styles.side}>
        <IconButton
          variant={isTorchOn ? 'accent' : 'onBrand'}
          icon={isTorchOn ? Flashlight : FlashlightOff}
          label={t(isTorchOn ? 'torchOff' : 'torchOn')}
          onPress={onToggleTorch}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
    backgroundColor: colors.scrim,
  },
  side: { flex: 1, alignItems: 'center' },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderWidth: spacing.xs,
    borderRadius: radius.pill,
    borderColor: colors.onBrand,
  },
  shutterFill: { flex: 1, borderRadius: radius.pill, backgroundColor: colors.onBrand },
}));

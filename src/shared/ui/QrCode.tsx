import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { radius } from '../theme/scales';
import { QR_COLORS } from '../theme/themes';

const MAX_SIZE = 320;
const HORIZONTAL_MARGIN = 64;
/** Leaves room for the header, the footer, two brief warnings and the medication's name. */
const MAX_HEIGHT_SHARE = 0.38;
// The standard asks for 4 blank modules on each side. The smallest symbol is 21 modules wide.
const SYMBOL_SHARE = 21 / (21 + 2 * 4);

type QrCodeProps = { value: string; label: string };

export function QrCode({ value, label }: QrCodeProps) {
  const { width, height } = useWindowDimensions();
  const size = Math.min(MAX_SIZE, width - HORIZONTAL_MARGIN, Math.floor(height * MAX_HEIGHT_SHARE));
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      accessibilityIgnoresInvertColors
      style={[styles.quietZone, { width: size, height: size }]}
    >
      <QRCode
        value={value}
        ecl="M"
        size={Math.floor(size * SYMBOL_SHARE)}
        color={QR_COLORS.foreground}
        backgroundColor={QR_COLORS.background}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  quietZone: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.inset,
    backgroundColor: QR_COLORS.background,
  },
});

import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Tablet from 'lucide-react-native/icons/tablet';
import { View } from 'react-native';

import { radius, spacing } from '../../shared/theme/scales';
import { createThemedStyles, useTheme } from '../../shared/theme/useTheme';
import { GradientFill } from '../../shared/ui/GradientFill';
import { ShapeIcon } from '../../shared/ui/ShapeIcon';

function DottedLine() {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <View style={styles.dot} />
      <View style={styles.dot} />
      <View style={styles.dot} />
    </View>
  );
}

export function SyncArtwork() {
  const styles = useStyles();
  const { gradients } = useTheme();
  return (
    <View aria-hidden style={styles.artwork}>
      <GradientFill colors={gradients.brand} direction="diagonal" />
      <ShapeIcon icon={Smartphone} shape="squircle" hue="teal" size={60} />
      <DottedLine />
      <ShapeIcon icon={LockKeyhole} shape="flower" hue="blue" size={84} />
      <DottedLine />
      <ShapeIcon icon={Tablet} shape="hexagon" hue="pink" size={60} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  artwork: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xxl,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  line: { flexDirection: 'row', justifyContent: 'space-evenly', width: '11%' },
  dot: { width: 4, height: 4, borderRadius: radius.pill, backgroundColor: colors.onBrand },
}));

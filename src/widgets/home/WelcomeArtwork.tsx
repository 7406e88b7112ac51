import { View, StyleSheet } from 'react-native';

import { spacing } from '../../shared/theme/scales';
import { FORM_ICONS } from '../../shared/ui/domainIcons';
import { ShapeIcon } from '../../shared/ui/ShapeIcon';

export function WelcomeArtwork() {
  return (
    <View style={styles.artwork}>
      <View style={styles.left}>
        <ShapeIcon icon={FORM_ICONS.tablet} shape="diamond" hue="red" size={68} />
      </View>
      <ShapeIcon icon={FORM_ICONS.drops} shape="hexagon" hue="blue" size={94} />
      <View style={styles.right}>
        <ShapeIcon icon={FORM_ICONS.pen} shape="flower" hue="teal" size={64} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
  left: { marginTop: 42, transform: [{ rotate: '-14deg' }] },
  right: { marginTop: 54, transform: [{ rotate: '12deg' }] },
});

import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { radius } from '../theme/scales';
import type { Tone } from '../theme/themes';
import { useTheme } from '../theme/useTheme';

type IconCircleProps = { icon: LucideIcon; tone?: Tone; size?: number };

export function IconCircle({ icon, tone = 'accent', size = 44 }: IconCircleProps) {
  const { tints } = useTheme();
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: tints[tone] }]}>
      <Icon icon={icon} color={tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});

import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import type { Profile } from '../../domain/profiles/profile';
import { radius } from '../theme/scales';
import { useTheme } from '../theme/useTheme';

type ProfileAvatarProps = { profile: Pick<Profile, 'name' | 'hue'>; size?: number };

export function ProfileAvatar({ profile, size = 44 }: ProfileAvatarProps) {
  const colors = useTheme().hues[profile.hue];
  // Destructuring iterates code points, so an emoji is not split in half.
  const [initial = ''] = profile.name;
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: colors.tint }]}
    >
      <AppText
        variant="heading"
        allowFontScaling={false}
        style={{ color: colors.icon, fontSize: size * 0.42, lineHeight: size * 0.6 }}
      >
        {initial.toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});

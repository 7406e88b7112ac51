import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { getInitials } from '../../domain/profiles/getInitials';
import type { Profile } from '../../domain/profiles/profile';
import { radius } from '../theme/scales';
import { lightTheme } from '../theme/themes';

type ProfileAvatarProps = { profile: Pick<Profile, 'name' | 'hue'>; size?: number };

export function ProfileAvatar({ profile, size = 44 }: ProfileAvatarProps) {
  // The light hues are further apart than the dark ones, and stand out on the gradient.
  const { shade } = lightTheme.hues[profile.hue];
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: shade }]}
    >
      <AppText
        variant="heading"
        allowFontScaling={false}
        style={{ color: lightTheme.colors.text, fontSize: size * 0.4, lineHeight: size * 0.6 }}
      >
        {getInitials(profile.name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});

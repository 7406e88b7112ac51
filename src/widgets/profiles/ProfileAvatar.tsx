import { takeWhile } from 'es-toolkit/array';
import { StyleSheet, View } from 'react-native';

import { getInitials } from '../../domain/profiles/getInitials';
import type { Profile } from '../../domain/profiles/profile';
import { selectProfiles } from '../../features/profiles/profileSelectors';
import { radius } from '../../shared/theme/scales';
import { HUE_COLORS, lightTheme } from '../../shared/theme/themes';
import { AppText } from '../../shared/ui/AppText';
import { useAppSelector } from '../../store/hooks';

type ProfileAvatarProps = {
  /** An unsaved profile has no `id`. */
  profile: Pick<Profile, 'name' | 'hue'> & { id?: string };
  /** The profiles to tell it apart from, oldest first. Defaults to the saved profiles. */
  peers?: readonly Profile[];
  size?: number;
};

export function ProfileAvatar({ profile, peers, size = 44 }: ProfileAvatarProps) {
  const savedProfiles = useAppSelector(selectProfiles);
  const earlierNames = takeWhile(peers ?? savedProfiles, ({ id }) => id !== profile.id).map(
    ({ name }) => name,
  );
  const { shade } = HUE_COLORS[profile.hue];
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
        {getInitials(profile.name, earlierNames)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});

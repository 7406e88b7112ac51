import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { ProfileAvatar } from './ProfileAvatar';
import { ProfileSwitcherSheet } from './ProfileSwitcherSheet';
import {
  selectActiveProfile,
  selectHasSeveralProfiles,
} from '../../features/profiles/profileSelectors';
import { selectProfileOverviews } from '../../features/profiles/selectProfileOverviews';
import { minHeight, radius, spacing } from '../../shared/theme/scales';
import { createThemedStyles } from '../../shared/theme/useTheme';
import { Icon } from '../../shared/ui/Icon';
import { PressableScale } from '../../shared/ui/PressableScale';
import { WholeWordText } from '../../shared/ui/WholeWordText';
import { useAppSelector } from '../../store/hooks';

/** What a tab's title and the header's padding take of the window's width. */
const TAB_TITLE_WIDTH = 172;
const MIN_CHEVRON_WINDOW_WIDTH = 360;
/** The avatar and the pill's padding, and the chevron with its gap. */
const AVATAR_COLUMN_WIDTH = 56;
const CHEVRON_COLUMN_WIDTH = 24;

type ProfileSwitcherProps = { variant: 'onBrand' | 'surface' };

/** The `surface` variant renders nothing while there is only one profile. */
export function ProfileSwitcher({ variant }: ProfileSwitcherProps) {
  const { t } = useTranslation('profiles', { keyPrefix: 'switcher' });
  const styles = useStyles();
  const { width } = useWindowDimensions();
  // Home's header wraps, so there the name may take a whole line.
  const maxWidth = width - (variant === 'onBrand' ? 2 * spacing.md : TAB_TITLE_WIDTH);
  const hasChevron = variant === 'onBrand' || width >= MIN_CHEVRON_WINDOW_WIDTH;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const activeProfile = useAppSelector(selectActiveProfile);
  const hasSeveralProfiles = useAppSelector(selectHasSeveralProfiles);
  const hasAttentionElsewhere = useAppSelector(state =>
    selectProfileOverviews(state).some(
      ({ profile, attentionSummaries }) =>
        profile.id !== activeProfile.id && attentionSummaries.length > 0,
    ),
  );
  if (variant === 'surface' && !hasSeveralProfiles) {
    return null;
  }

  const { name } = activeProfile;
  const color = variant === 'onBrand' ? 'onBrand' : 'text';
  return (
    <>
      <PressableScale
        aria-label={t(hasAttentionElsewhere ? 'labelWithAttention' : 'label', { name })}
        onPress={() => setIsSheetOpen(true)}
        style={[styles.pill, styles[variant], { maxWidth }]}
      >
        <ProfileAvatar profile={activeProfile} size={32} />
        <WholeWordText
          variant="bodyStrong"
          color={color}
          maxWidth={maxWidth - AVATAR_COLUMN_WIDTH - (hasChevron ? CHEVRON_COLUMN_WIDTH : 0)}
          numberOfLines={2}
          style={styles.name}
        >
          {name}
        </WholeWordText>
        {hasChevron && <Icon icon={ChevronDown} color={color} size={18} />}
        {hasAttentionElsewhere && <View style={styles.attentionDot} />}
      </PressableScale>
      <ProfileSwitcherSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: minHeight.touchTarget,
    paddingLeft: 6,
    paddingRight: spacing.md,
    borderRadius: radius.pill,
  },
  onBrand: { backgroundColor: colors.brandTile },
  surface: { backgroundColor: colors.surface },
  name: { flexShrink: 1 },
  attentionDot: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: 14,
    height: 14,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radius.pill,
    backgroundColor: colors.danger,
  },
}));

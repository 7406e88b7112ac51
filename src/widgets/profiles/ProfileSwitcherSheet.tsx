import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProfileAvatar } from './ProfileAvatar';
import { useAction } from '../../features/actions/useAction';
import { selectActiveProfileId } from '../../features/profiles/profileSelectors';
import { switchProfile } from '../../features/profiles/profileThunks';
import {
  type ProfileOverview,
  selectProfileOverviews,
} from '../../features/profiles/selectProfileOverviews';
import { joinDetails } from '../../shared/format/formatText';
import { radius, spacing } from '../../shared/theme/scales';
import { createThemedStyles } from '../../shared/theme/useTheme';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { OptionRow } from '../../shared/ui/OptionRow';
import { RowGroup } from '../../shared/ui/RowGroup';
import { Sheet } from '../../shared/ui/Sheet';
import { useAppSelector } from '../../store/hooks';

type ProfileSwitcherSheetProps = { isOpen: boolean; onClose: () => void };

export function ProfileSwitcherSheet({ isOpen, onClose }: ProfileSwitcherSheetProps) {
  const { t } = useTranslation('profiles', { keyPrefix: 'switcher' });
  const navigation = useNavigation();
  const { runAction } = useAction();
  const overviews = useAppSelector(selectProfileOverviews);
  const activeProfileId = useAppSelector(selectActiveProfileId);

  function openProfiles() {
    onClose();
    navigation.navigate('Profiles');
  }

  return (
    <Sheet isOpen={isOpen} title={t('title')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('title')}>
        <RowGroup isPlain>
          {overviews.map(overview => (
            <ProfileOption
              key={overview.profile.id}
              overview={overview}
              isSelected={overview.profile.id === activeProfileId}
              onPress={() => runAction(switchProfile(overview.profile.id), { onSuccess: onClose })}
            />
          ))}
        </RowGroup>
      </View>
      <Button label={t('manage')} icon={Users} variant="secondary" onPress={openProfiles} />
    </Sheet>
  );
}

type ProfileOptionProps = { overview: ProfileOverview; isSelected: boolean; onPress: () => void };

function ProfileOption({ overview, isSelected, onPress }: ProfileOptionProps) {
  const { t } = useTranslation('profiles', { keyPrefix: 'status' });
  const styles = useStyles();
  const { profile, medicationCount, isReadOnly } = overview;
  const attentionCount = overview.attentionSummaries.length;
  const status =
    medicationCount === 0
      ? t('medicationCount', { count: 0 })
      : t('attentionCount', { count: attentionCount });

  return (
    <OptionRow
      role="radio"
      title={profile.name}
      subtitle={joinDetails(status, isReadOnly && t('readOnly'))}
      leading={
        <View aria-hidden>
          <ProfileAvatar profile={profile} />
          {attentionCount > 0 && (
            <View style={styles.countBadge}>
              <AppText variant="gridLabel" color="textInverse">
                {attentionCount}
              </AppText>
            </View>
          )}
        </View>
      }
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  countBadge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -6,
    minWidth: 22,
    minHeight: 22,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radius.pill,
    backgroundColor: colors.danger,
  },
}));

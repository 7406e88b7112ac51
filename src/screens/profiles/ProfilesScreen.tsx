import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_PROFILES } from '../../domain/limits';
import { selectProfileOverviews } from '../../features/profiles/selectProfileOverviews';
import { selectEntitlement } from '../../features/settings/settingsSelectors';
import type { StackScreenProps } from '../../shared/navigation/routes';
import { AppText } from '../../shared/ui/AppText';
import { Banner } from '../../shared/ui/Banner';
import { HeroScreen } from '../../shared/ui/HeroScreen';
import { IconButton } from '../../shared/ui/IconButton';
import { RowGroup } from '../../shared/ui/RowGroup';
import { useAppSelector } from '../../store/hooks';
import { AddProfileButton } from '../../widgets/profiles/AddProfileButton';
import { ProfileRow } from '../../widgets/profiles/ProfileRow';

export function ProfilesScreen({ navigation }: StackScreenProps<'Profiles'>) {
  const { t } = useTranslation(['profiles', 'common']);
  const overviews = useAppSelector(selectProfileOverviews);
  const entitlement = useAppSelector(selectEntitlement);

  return (
    <HeroScreen
      title={t('title')}
      message={t('message')}
      headerAction={
        <IconButton
          icon={ChevronLeft}
          variant="onBrand"
          label={t('common:actions.back')}
          onPress={navigation.goBack}
        />
      }
      footer={<AddProfileButton />}
    >
      <View>
        <AppText role="heading" variant="secondaryStrong" color="textSecondary">
          {t('profileCount', { profileCount: overviews.length, max: MAX_PROFILES })}
        </AppText>
        <RowGroup isPlain>
          {overviews.map(overview => (
            <ProfileRow key={overview.profile.id} overview={overview} />
          ))}
        </RowGroup>
      </View>
      {entitlement === 'free' && (
        <Banner tone="accent" message={t('common:errors.subscriptionRequired')} />
      )}
    </HeroScreen>
  );
}

import { useTranslation } from 'react-i18next';

import { MAX_PROFILES } from '../../domain/limits';
import { selectProfileOverviews } from '../../features/profiles/selectProfileOverviews';
import { selectEntitlement } from '../../features/settings/settingsSelectors';
import { Banner } from '../../shared/ui/Banner';
import { RowGroup } from '../../shared/ui/RowGroup';
import { Screen } from '../../shared/ui/Screen';
import { useAppSelector } from '../../store/hooks';
import { AddProfileButton } from '../../widgets/profiles/AddProfileButton';
import { ProfileAttentionRow } from '../../widgets/profiles/ProfileAttentionRow';
import { ProfileRow } from '../../widgets/profiles/ProfileRow';

export function ProfilesScreen() {
  const { t } = useTranslation(['profiles', 'common']);
  const overviews = useAppSelector(selectProfileOverviews);
  const entitlement = useAppSelector(selectEntitlement);

  return (
    <Screen
      title={t('title')}
      subtitle={t('profileCount', { profileCount: overviews.length, max: MAX_PROFILES })}
      footer={<AddProfileButton />}
    >
      {overviews.map(overview => (
        <RowGroup key={overview.profile.id}>
          <ProfileRow overview={overview} />
          {overview.medicationCount > 0 && <ProfileAttentionRow overview={overview} />}
        </RowGroup>
      ))}
      {entitlement === 'free' ? (
        <Banner tone="accent" message={t('common:errors.subscriptionRequired')} />
      ) : (
        <Banner tone="neutral" message={t('message')} />
      )}
    </Screen>
  );
}

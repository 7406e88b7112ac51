import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { usePaywall } from '../../features/billing/usePaywall';
import {
  selectActiveProfileId,
  selectIsProfileReadOnly,
} from '../../features/profiles/profileSelectors';
import { Banner, type NoticeProps } from '../../shared/ui/Banner';
import { useAppSelector } from '../../store/hooks';

type ReadOnlyBannerProps = NoticeProps & {
  /** Defaults to the active profile. */
  profileId?: string;
};

export function ReadOnlyBanner({ profileId, as: Notice = Banner }: ReadOnlyBannerProps) {
  const { t } = useTranslation('profiles', { keyPrefix: 'readOnly' });
  const openPaywall = usePaywall();
  const isReadOnly = useAppSelector(state =>
    selectIsProfileReadOnly(state, profileId ?? selectActiveProfileId(state)),
  );

  return isReadOnly ? (
    <Notice
      tone="owing"
      icon={Lock}
      title={t('title')}
      message={t('message')}
      onPress={() => openPaywall('readOnlyProfile')}
    />
  ) : null;
}

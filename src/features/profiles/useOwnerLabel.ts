import { useTranslation } from 'react-i18next';

import { selectHasSeveralProfiles, selectProfile } from './profileSelectors';
import { useAppSelector } from '../../store/hooks';

/** Returns "For Mum" for the subtitle of a screen or sheet, or undefined with only one profile. */
export function useOwnerLabel(profileId: string): string | undefined {
  const { t } = useTranslation();
  const profile = useAppSelector(state => selectProfile(state, profileId));
  const hasSeveralProfiles = useAppSelector(selectHasSeveralProfiles);
  if (!profile || !hasSeveralProfiles) {
    return undefined;
  }
  return profile.name === t('primaryProfileName')
    ? t('ownerLabelSelf')
    : t('ownerLabel', { name: profile.name });
}

import { useTranslation } from 'react-i18next';

import { countProfiles, isMatch } from '../../domain/medications/findRepeatTarget';
import { selectHasSeveralProfiles } from '../../features/profiles/profileSelectors';
import type { RepeatChoice } from '../../features/review/useRepeatTarget';
import { Banner } from '../../shared/ui/Banner';
import { Card } from '../../shared/ui/Card';
import { useAppSelector } from '../../store/hooks';
import { ProfileChips } from '../profiles/ProfileChips';

type ProfileChoiceCardProps = { target: RepeatChoice };

export function ProfileChoiceCard({
  target: { candidates, decision, profileId, chooseProfile },
}: ProfileChoiceCardProps) {
  const { t } = useTranslation('review', { keyPrefix: 'target' });
  const hasSeveralProfiles = useAppSelector(selectHasSeveralProfiles);
  const isAmbiguous = decision === 'undecided' && countProfiles(candidates.filter(isMatch)) > 1;
  if (!hasSeveralProfiles) {
    return null;
  }

  return (
    <Card>
      <ProfileChips
        label={t('profile')}
        value={isAmbiguous ? null : profileId}
        onChange={chooseProfile}
      />
      {isAmbiguous && <Banner tone="warning" message={t('severalProfiles')} />}
    </Card>
  );
}

import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';

import { countRepeatsAfterPickup, type ResolvedScript } from '../../domain/scripts/script';
import { Banner } from '../../shared/ui/Banner';

type RepeatsBannerProps = { script: ResolvedScript; supplyCount: number; hasOtherScript: boolean };

/** Says what the pickup does to the script's repeats. */
export function RepeatsBanner({ script, supplyCount, hasOtherScript }: RepeatsBannerProps) {
  const { t } = useTranslation('pickup');
  if (script.state === 'superseded') {
    return <Banner tone="accent" message={t('previousCode')} />;
  }
  const count = countRepeatsAfterPickup(script, supplyCount);
  if (count > 0) {
    return <Banner tone="accent" icon={Repeat} message={t('repeatsAfter', { count })} />;
  }
  return hasOtherScript ? (
    <Banner tone="accent" icon={Repeat} message={t('lastSupplyBeforeNext')} />
  ) : (
    <Banner tone="warning" message={t('lastSupply')} />
  );
}

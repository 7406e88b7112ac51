import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';

import { countRepeatsAfterPickup, type ResolvedScript } from '../../domain/scripts/script';
import { Banner } from '../../shared/ui/Banner';

type RepeatsBannerProps = { script: ResolvedScript; supplyCount: number };

/** Says what the pickup does to the script's repeats. */
export function RepeatsBanner({ script, supplyCount }: RepeatsBannerProps) {
  const { t } = useTranslation('pickup');
  if (script.state === 'superseded') {
    return <Banner tone="accent" message={t('previousCode')} />;
  }
  const count = countRepeatsAfterPickup(script, supplyCount);
  return count === 0 ? (
    <Banner tone="warning" message={t('lastSupply')} />
  ) : (
    <Banner tone="accent" icon={Repeat} message={t('repeatsAfter', { count })} />
  );
}

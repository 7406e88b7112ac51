import { useNavigation } from '@react-navigation/native';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useTranslation } from 'react-i18next';

import type { ResolvedScript } from '../../domain/scripts/script';
import { findUnrecordedScript } from '../../domain/scripts/scriptQueries';
import { Banner } from '../../shared/ui/Banner';

type DispensedCodeBannerProps = { scripts: readonly ResolvedScript[] };

/** Offers to record the pickup of a code that eRx reports as dispensed. */
export function DispensedCodeBanner({ scripts }: DispensedCodeBannerProps) {
  const { t } = useTranslation('scripts', { keyPrefix: 'check' });
  const navigation = useNavigation();
  const script = findUnrecordedScript(scripts);
  if (script?.check?.status !== 'dispensed') {
    return null;
  }
  const { id: scriptId, medicationId } = script;
  return (
    <Banner
      tone="warning"
      icon={ShoppingBag}
      title={t('dispensedTitle')}
      message={t('dispensedMessage')}
      onPress={() => navigation.navigate('RecordPickup', { medicationId, scriptId })}
    />
  );
}

import { useTranslation } from 'react-i18next';

import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { HeroScreen } from '../../shared/ui/HeroScreen';

type CrashScreenProps = { onRetry: () => void };

export function CrashScreen({ onRetry }: CrashScreenProps) {
  const { t } = useTranslation();
  return (
    <HeroScreen
      title={t('crash.title')}
      footer={<Button label={t('actions.retry')} onPress={onRetry} />}
    >
      <AppText color="textSecondary" align="center">
        {t('crash.message')}
      </AppText>
    </HeroScreen>
  );
}

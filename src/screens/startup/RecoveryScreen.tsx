import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { useAction } from '../../features/actions/useAction';
import { openDatabase } from '../../features/runtime/openDatabase';
import {
  selectDatabaseStatus,
  selectIsDatabaseDeleted,
} from '../../features/runtime/runtimeSelectors';
import { AppText } from '../../shared/ui/AppText';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { Disclosure } from '../../shared/ui/Disclosure';
import { HeroScreen } from '../../shared/ui/HeroScreen';
import { useAppSelector } from '../../store/hooks';
import { DatabaseResetButtons } from '../../widgets/restore/DatabaseResetButtons';

export function RecoveryScreen() {
  const { t } = useTranslation(['recovery', 'common']);
  const { runAction } = useAction();
  const status = useAppSelector(selectDatabaseStatus);
  const isDeleted = useAppSelector(selectIsDatabaseDeleted);
  if (status === 'loading' || status === 'ready') {
    return null;
  }
  const title = t(`${status}.title`);
  const message = t(`${status}.message`);

  if (status === 'keyMissing' || status === 'undecryptable') {
    return (
      <HeroScreen title={title} message={message}>
        <AppText color="textSecondary" align="center">
          {t('resetAdvice')}
        </AppText>
        <DatabaseResetButtons restoreVariant="primary" />
      </HeroScreen>
    );
  }
  return (
    <HeroScreen title={title} message={message}>
      {!isDeleted && <Banner tone="success" icon={ShieldCheck} message={t('nothingDeleted')} />}
      <AppText color="textSecondary" align="center">
        {t(`${status}.advice`)}
      </AppText>
      <Button
        label={t('common:actions.retry')}
        icon={RotateCw}
        onPress={() => runAction(openDatabase())}
      />
      {/* A corrupt file or keychain entry fails every retry, so a reset stays available. */}
      {status !== 'newerVersion' && (
        <Disclosure label={t('moreOptions')}>
          <DatabaseResetButtons restoreVariant="secondary" />
        </Disclosure>
      )}
    </HeroScreen>
  );
}

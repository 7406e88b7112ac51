import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import ExternalLink from 'lucide-react-native/icons/external-link';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { MAX_FREE_MEDICATIONS } from '../../domain/limits';
import type { BillingProblem } from '../../features/billing/getBillingProblem';
import { useRestorePurchases } from '../../features/billing/useRestorePurchases';
import { logError } from '../../features/errorLog/errorLogThunks';
import { selectActiveSummaries } from '../../features/medications/medicationSelectors';
import { selectProfiles } from '../../features/profiles/profileSelectors';
import { selectEntitlement } from '../../features/settings/settingsSelectors';
import { useServices } from '../../services/useServices';
import { formatList } from '../../shared/format/formatText';
import { useTheme } from '../../shared/theme/useTheme';
import { Icon } from '../../shared/ui/Icon';
import { ListRow } from '../../shared/ui/ListRow';
import { RowGroup } from '../../shared/ui/RowGroup';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { toastShown } from '../../store/toastSlice';

export function SubscriptionSettingsSection() {
  const { t } = useTranslation('billing');
  const { colors } = useTheme();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const entitlement = useAppSelector(selectEntitlement);
  const profileNames = useAppSelector(selectProfiles).map(profile => profile.name);
  const medicationCount = useAppSelector(state => selectActiveSummaries(state).length);
  const { billing } = useServices();
  const { startRestore, isRestoring } = useRestorePurchases(showProblem);

  function showProblem(problem: BillingProblem) {
    dispatch(toastShown({ message: t(`problems.${problem}`), isError: problem !== 'cancelled' }));
  }

  function manageSubscription() {
    // No timeout: on iOS the call settles only when the user closes the store's sheet.
    billing.openSubscriptionManagement().catch(error => {
      dispatch(logError('openSubscriptionManagement', error));
      showProblem('unavailable');
    });
  }

  return (
    <RowGroup>
      <ListRow
        icon={Users}
        title={t('settings.profiles')}
        subtitle={profileNames.length > 1 ? formatList(profileNames) : t('settings.profilesHint')}
        onPress={() => navigation.navigate('Profiles')}
      />
      {entitlement === 'free' ? (
        <ListRow
          icon={Sparkles}
          tone="owing"
          title={t('settings.subscription')}
          subtitle={
            medicationCount > MAX_FREE_MEDICATIONS
              ? t('settings.status.overLimit')
              : t('settings.status.free', { medicationCount, maxMedications: MAX_FREE_MEDICATIONS })
          }
          onPress={() => navigation.navigate('Paywall')}
        />
      ) : (
        <ListRow
          icon={BadgeCheck}
          tone="success"
          title={t('settings.subscription')}
          subtitle={t(`settings.status.${entitlement}`)}
          trailing={<Icon icon={ExternalLink} color="textSecondary" size={20} />}
          onPress={manageSubscription}
        />
      )}
      <ListRow
        icon={RotateCcw}
        title={t('settings.restore')}
        subtitle={isRestoring ? t('settings.restoring') : undefined}
        trailing={isRestoring ? <ActivityIndicator aria-hidden color={colors.accent} /> : undefined}
        onPress={startRestore}
      />
    </RowGroup>
  );
}

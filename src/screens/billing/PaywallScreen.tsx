import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '../../features/actions/useAction';
import { purchasePlan } from '../../features/billing/billingThunks';
import { describePaywallReason } from '../../features/billing/describePaywallReason';
import { type BillingProblem, getBillingProblem } from '../../features/billing/getBillingProblem';
import { usePlans } from '../../features/billing/usePlans';
import { useRestorePurchases } from '../../features/billing/useRestorePurchases';
import { selectProfileOverviews } from '../../features/profiles/selectProfileOverviews';
import { selectEntitlement } from '../../features/settings/settingsSelectors';
import type { PlanId } from '../../services/BillingService';
import type { StackScreenProps } from '../../shared/navigation/routes';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { HeroScreen } from '../../shared/ui/HeroScreen';
import { IconButton } from '../../shared/ui/IconButton';
import { useAppSelector } from '../../store/hooks';
import { BenefitList } from '../../widgets/billing/BenefitList';
import { BillingProblemBanner } from '../../widgets/billing/BillingProblemBanner';
import { PaywallLinks } from '../../widgets/billing/PaywallLinks';
import { PlanPicker, PlanPickerSkeleton } from '../../widgets/billing/PlanPicker';
import { PurchaseButton } from '../../widgets/billing/PurchaseButton';

/** Closes itself once the user has a subscription, however that arrives. */
export function PaywallScreen({ navigation, route }: StackScreenProps<'Paywall'>) {
  const { t } = useTranslation(['billing', 'common']);
  const { status, plans, reloadPlans } = usePlans();
  const [chosenPlanId, setChosenPlanId] = useState<PlanId | null>(null);
  const [problem, setProblem] = useState<BillingProblem | null>(null);
  const { runAction, isPending: isPurchasing } = useAction();
  const { startRestore, isRestoring } = useRestorePurchases(setProblem);
  const selectedPlan = plans.find(plan => plan.id === chosenPlanId) ?? plans[0];

  const overviews = useAppSelector(selectProfileOverviews);
  const entitlement = useAppSelector(selectEntitlement);
  const shouldClose = useIsFocused() && entitlement !== 'free';
  useEffect(() => {
    if (shouldClose) {
      navigation.goBack();
    }
  }, [navigation, shouldClose]);

  function requestPurchase(planId: PlanId) {
    setProblem(null);
    runAction(purchasePlan(planId), { onError: error => setProblem(getBillingProblem(error)) });
  }

  function requestRestore() {
    setProblem(null);
    startRestore();
  }

  return (
    <HeroScreen
      title={t('paywall.title')}
      message={describePaywallReason(route.params?.reason, overviews)}
      isCompact={problem !== null}
      headerAction={
        <IconButton
          icon={X}
          variant="onBrand"
          label={t('common:actions.close')}
          onPress={navigation.goBack}
        />
      }
      footer={
        <>
          {problem && <BillingProblemBanner problem={problem} />}
          {status === 'failed' && !problem && (
            <Banner tone="danger" message={t('paywall.plansFailed')} />
          )}
          {selectedPlan ? (
            <PurchaseButton
              plan={selectedPlan}
              isPurchasing={isPurchasing}
              isDisabled={isRestoring}
              onPress={() => requestPurchase(selectedPlan.id)}
            />
          ) : (
            <Button
              label={status === 'loading' ? t('paywall.loadingPlans') : t('common:actions.retry')}
              isLoading={status === 'loading'}
              onPress={reloadPlans}
            />
          )}
        </>
      }
    >
      <BenefitList />
      {status === 'loading' && <PlanPickerSkeleton />}
      {selectedPlan && (
        <PlanPicker
          plans={plans}
          selectedPlanId={selectedPlan.id}
          isDisabled={isPurchasing}
          onSelect={setChosenPlanId}
        />
      )}
      <PaywallLinks
        isRestoring={isRestoring}
        isRestoreDisabled={isPurchasing}
        onRestore={requestRestore}
      />
    </HeroScreen>
  );
}

import { useTranslation } from 'react-i18next';

import type { Plan } from '../../services/BillingService';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';

type PurchaseButtonProps = {
  plan: Plan;
  isPurchasing: boolean;
  isDisabled: boolean;
  onPress: () => void;
};

/** The price is repeated beside the button, because on a small screen the plans scroll out of view. */
export function PurchaseButton({ plan, isPurchasing, isDisabled, onPress }: PurchaseButtonProps) {
  const { t } = useTranslation('billing');
  const price = t(`plans.${plan.id}.price`, { price: plan.displayPrice });
  const label = t(plan.hasFreeTrial ? 'paywall.startTrial' : 'paywall.subscribe');

  return (
    <>
      <AppText variant="secondaryStrong" align="center">
        {t(plan.hasFreeTrial ? 'paywall.summaryWithTrial' : 'paywall.summary', { price })}
      </AppText>
      <Button
        label={isPurchasing ? t('paywall.purchasing') : label}
        isLoading={isPurchasing}
        isDisabled={isDisabled}
        onPress={onPress}
      />
    </>
  );
}

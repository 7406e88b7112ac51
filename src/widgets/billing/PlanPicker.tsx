import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getYearlySavingPercent } from '../../domain/billing/getYearlySavingPercent';
import type { Plan, PlanId } from '../../services/BillingService';
import { radius, spacing } from '../../shared/theme/scales';
import { createThemedStyles } from '../../shared/theme/useTheme';
import { AppText } from '../../shared/ui/AppText';
import { Columns } from '../../shared/ui/Columns';
import { Icon } from '../../shared/ui/Icon';
import { PressableScale } from '../../shared/ui/PressableScale';
import { Skeleton } from '../../shared/ui/Skeleton';

const SKELETON_HEIGHT = 128;

function getSavingPercent(plan: Plan, plans: readonly Plan[]): number {
  const monthlyPlan = plans.find(({ id }) => id === 'monthly');
  return plan.id === 'yearly' && monthlyPlan
    ? getYearlySavingPercent(monthlyPlan.priceMicros, plan.priceMicros)
    : 0;
}

type PlanPickerProps = {
  plans: readonly Plan[];
  selectedPlanId: PlanId;
  isDisabled: boolean;
  onSelect: (planId: PlanId) => void;
};

export function PlanPicker({ plans, selectedPlanId, isDisabled, onSelect }: PlanPickerProps) {
  const { t } = useTranslation('billing');
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={t('paywall.planGroup')}>
      <Columns>
        {plans.map(plan => {
          const isSelected = plan.id === selectedPlanId;
          const percent = getSavingPercent(plan, plans);
          return (
            <PressableScale
              key={plan.id}
              role="radio"
              aria-checked={isSelected}
              disabled={isDisabled && !isSelected}
              onPress={() => onSelect(plan.id)}
              style={[styles.plan, isSelected && styles.selectedPlan]}
            >
              <View style={styles.heading}>
                <AppText variant="bodyStrong">{t(`plans.${plan.id}.name`)}</AppText>
                <Icon
                  icon={isSelected ? CircleCheck : Circle}
                  color={isSelected ? 'accent' : 'controlOutline'}
                />
              </View>
              <AppText variant="title">{plan.displayPrice}</AppText>
              <AppText variant="secondary" color="textSecondary">
                {t(`plans.${plan.id}.period`)}
              </AppText>
              {plan.hasFreeTrial && (
                <AppText variant="captionStrong" color="success">
                  {t('paywall.trial')}
                </AppText>
              )}
              {percent > 0 && (
                <View style={styles.savingBadge}>
                  <AppText variant="gridLabel" color="textInverse">
                    {t('paywall.saving', { percent })}
                  </AppText>
                </View>
              )}
            </PressableScale>
          );
        })}
      </Columns>
    </View>
  );
}

export function PlanPickerSkeleton() {
  return (
    <Columns>
      <Skeleton height={SKELETON_HEIGHT} />
      <Skeleton height={SKELETON_HEIGHT} />
    </Columns>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  plan: {
    flexGrow: 1,
    gap: 2,
    marginTop: spacing.xs,
    padding: spacing.md,
    borderWidth: 2,
    borderColor: colors.inputBackground,
    borderRadius: radius.sheet,
    backgroundColor: colors.inputBackground,
  },
  selectedPlan: { borderColor: colors.accent, backgroundColor: tints.accent },
  savingBadge: {
    position: 'absolute',
    top: -11,
    left: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));

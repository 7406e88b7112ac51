import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PharmacyRunItem } from '../../domain/pharmacyRun/planPharmacyRun';
import { formatItemCounts, formatVisitDate } from '../../features/pharmacyRun/describePharmacyRun';
import { selectPharmacyRunItems } from '../../features/pharmacyRun/pharmacyRunSelectors';
import { selectToday } from '../../features/runtime/runtimeSelectors';
import { formatDate } from '../../shared/format/formatDate';
import { radius, spacing } from '../../shared/theme/scales';
import { useIsLargeText } from '../../shared/theme/useIsLargeText';
import { useTheme } from '../../shared/theme/useTheme';
import { AppText } from '../../shared/ui/AppText';
import { EmptyState } from '../../shared/ui/EmptyState';
import { GradientFill } from '../../shared/ui/GradientFill';
import { ShapeIcon } from '../../shared/ui/ShapeIcon';
import { useAppSelector } from '../../store/hooks';

type PharmacyRunSummaryProps = { dueItems: readonly PharmacyRunItem[] };

/** When to go and for how much, or the date of the next reorder when nothing is due. */
export function PharmacyRunSummary({ dueItems }: PharmacyRunSummaryProps) {
  const { t } = useTranslation('pharmacyRun');
  const { gradients } = useTheme();
  const isLargeText = useIsLargeText();
  const today = useAppSelector(selectToday);
  const [nextItem] = useAppSelector(selectPharmacyRunItems);

  if (dueItems.length === 0) {
    const message = nextItem
      ? t('empty.next', { date: formatDate(nextItem.dueDate, today) })
      : t('empty.message');
    return <EmptyState icon={ShoppingBag} hue="teal" title={t('empty.title')} message={message} />;
  }

  return (
    <View accessible style={styles.card}>
      <GradientFill colors={gradients.brand} direction="diagonal" />
      <View style={styles.text}>
        <AppText variant="title" color="onBrand">
          {formatVisitDate(dueItems, today)}
        </AppText>
        <AppText color="onBrand">{formatItemCounts(dueItems, today)}</AppText>
      </View>
      {!isLargeText && <ShapeIcon icon={ShoppingBag} shape="flower" hue="blue" size={60} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  text: { flex: 1 },
});

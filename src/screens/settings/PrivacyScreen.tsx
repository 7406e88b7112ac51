import Bell from 'lucide-react-native/icons/bell';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Cloud from 'lucide-react-native/icons/cloud';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Link from 'lucide-react-native/icons/link';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { spacing } from '../../shared/theme/scales';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { EmptyState } from '../../shared/ui/EmptyState';
import { IconCircle } from '../../shared/ui/IconCircle';
import { Screen } from '../../shared/ui/Screen';

const TOPICS = [
  { key: 'storage', icon: Smartphone, tone: 'success' },
  { key: 'links', icon: Link, tone: 'accent' },
  { key: 'scans', icon: ScanLine, tone: 'owing' },
  { key: 'mlKit', icon: ChartColumn, tone: 'accent' },
  { key: 'reminders', icon: Bell, tone: 'warning' },
  { key: 'sync', icon: Cloud, tone: 'accent' },
  { key: 'exports', icon: Share, tone: 'success' },
  { key: 'subscription', icon: CreditCard, tone: 'owing' },
  { key: 'deletion', icon: Trash, tone: 'danger' },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation('settings', { keyPrefix: 'privacy' });
  // iOS scans with Apple's Vision, and does not link ML Kit.
  const topics = TOPICS.filter(({ key }) => key !== 'mlKit' || Platform.OS !== 'ios');
  return (
    <Screen title={t('title')}>
      <EmptyState icon={ShieldCheck} hue="teal" title={t('headline')} message={t('introduction')} />
      {topics.map(({ key, icon, tone }) => (
        <Card key={key} style={styles.card}>
          <View style={styles.heading}>
            <IconCircle icon={icon} tone={tone} />
            <AppText role="heading" variant="subheading" style={styles.title}>
              {t(`topics.${key}.title`)}
            </AppText>
          </View>
          <AppText color="textSecondary">{t(`topics.${key}.body`)}</AppText>
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});

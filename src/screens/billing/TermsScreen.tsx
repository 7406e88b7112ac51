import Archive from 'lucide-react-native/icons/archive';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Scale from 'lucide-react-native/icons/scale';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_FREE_MEDICATIONS, MAX_PROFILES } from '../../domain/limits';
import { spacing } from '../../shared/theme/scales';
import { AppText } from '../../shared/ui/AppText';
import { Banner } from '../../shared/ui/Banner';
import { Card } from '../../shared/ui/Card';
import { IconCircle } from '../../shared/ui/IconCircle';
import { Screen } from '../../shared/ui/Screen';

const SECTIONS = [
  { name: 'plans', icon: Users },
  { name: 'payment', icon: CreditCard },
  { name: 'cancellation', icon: CalendarX },
  { name: 'lapse', icon: Archive },
  { name: 'forecasts', icon: CalendarClock },
  { name: 'rights', icon: Scale },
] as const;

export function TermsScreen() {
  const { t } = useTranslation(['billing', 'common']);
  return (
    <Screen title={t('terms.title')}>
      {SECTIONS.map(({ name, icon }) => (
        <Card key={name} style={styles.section}>
          <View style={styles.heading}>
            <IconCircle icon={icon} size={36} />
            <AppText role="heading" variant="subheading" style={styles.title}>
              {t(`terms.${name}.title`)}
            </AppText>
          </View>
          <AppText color="textSecondary">
            {t(`terms.${name}.message`, {
              maxMedications: MAX_FREE_MEDICATIONS,
              maxProfiles: MAX_PROFILES,
            })}
          </AppText>
        </Card>
      ))}
      <Banner tone="neutral" message={t('common:notMedicalAdvice')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});

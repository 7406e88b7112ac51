import Pill from 'lucide-react-native/icons/pill';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_PROFILES } from '../../domain/limits';
import { spacing } from '../../shared/theme/scales';
import { AppText } from '../../shared/ui/AppText';
import { ShapeIcon } from '../../shared/ui/ShapeIcon';

const BENEFITS = [
  { name: 'medications', icon: Pill, shape: 'diamond', hue: 'red' },
  { name: 'profiles', icon: Users, shape: 'hexagon', hue: 'blue' },
  { name: 'privacy', icon: ShieldCheck, shape: 'flower', hue: 'teal' },
] as const;

export function BenefitList() {
  const { t } = useTranslation('billing', { keyPrefix: 'paywall.benefits' });
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ name, ...artwork }) => (
        <View key={name} style={styles.benefit}>
          <ShapeIcon {...artwork} size={36} />
          <AppText style={styles.text}>{t(name, { maxProfiles: MAX_PROFILES })}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});

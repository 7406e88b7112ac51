import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { selectActiveSummaries } from '../../features/medications/medicationSelectors';
import { formatItemCounts } from '../../features/pharmacyRun/describePharmacyRun';
import { selectPharmacyRun } from '../../features/pharmacyRun/pharmacyRunSelectors';
import { minHeight, radius, spacing } from '../../shared/theme/scales';
import { useIsLargeText } from '../../shared/theme/useIsLargeText';
import { createThemedStyles } from '../../shared/theme/useTheme';
import { AppText } from '../../shared/ui/AppText';
import { Icon } from '../../shared/ui/Icon';
import { IconCircle } from '../../shared/ui/IconCircle';
import { PressableScale } from '../../shared/ui/PressableScale';
import { useAppSelector } from '../../store/hooks';

export function PharmacyRunTile() {
  const { t } = useTranslation('pharmacyRun');
  const styles = useStyles();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const hasMedications = useAppSelector(state => selectActiveSummaries(state).length > 0);
  const { dueItems } = useAppSelector(selectPharmacyRun);
  if (!hasMedications) {
    return null;
  }

  return (
    <PressableScale onPress={() => navigation.navigate('PharmacyRun')} style={styles.tile}>
      {!isLargeText && <IconCircle icon={ShoppingBag} />}
      <View style={styles.text}>
        <AppText variant="bodyStrong">{t('tileTitle')}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {formatItemCounts(dueItems)}
        </AppText>
      </View>
      <Icon icon={ChevronRight} color="textSecondary" size={20} />
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: minHeight.row,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  text: { flex: 1, paddingLeft: spacing.md },
}));

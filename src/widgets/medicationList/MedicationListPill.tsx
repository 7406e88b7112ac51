import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useTranslation } from 'react-i18next';

import { minHeight, radius, spacing } from '../../shared/theme/scales';
import { createThemedStyles } from '../../shared/theme/useTheme';
import { AppText } from '../../shared/ui/AppText';
import { Icon } from '../../shared/ui/Icon';
import { PressableScale } from '../../shared/ui/PressableScale';

/** Opens the active profile's list from the brand header. */
export function MedicationListPill() {
  const { t } = useTranslation('medicationList');
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <PressableScale onPress={() => navigation.navigate('MedicationList')} style={styles.pill}>
      <Icon icon={ClipboardList} color="onBrand" size={20} />
      <AppText variant="bodyStrong" color="onBrand">
        {t('title')}
      </AppText>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: minHeight.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.brandTile,
  },
}));

import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { minHeight, radius, spacing } from '../../shared/theme/scales';
import { createThemedStyles, useTheme } from '../../shared/theme/useTheme';
import { GradientFill } from '../../shared/ui/GradientFill';
import { Icon } from '../../shared/ui/Icon';
import { PressableScale } from '../../shared/ui/PressableScale';
import { useAppSelector } from '../../store/hooks';

export const ADD_BUTTON_SIZE = 58;

export function AddMedicationButton() {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const { gradients } = useTheme();
  const navigation = useNavigation();
  const isAboveToast = useAppSelector(({ toast }) => toast !== null && !toast.isError);
  return (
    <PressableScale
      aria-label={t('addMedication')}
      onPress={() => navigation.navigate('Add')}
      style={[styles.button, isAboveToast && styles.aboveToast]}
    >
      <View style={styles.circle}>
        <GradientFill colors={gradients.button.slice(0, 2)} direction="diagonal" />
        <Icon icon={Plus} color="onBrand" size={30} />
      </View>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ shadows }) => ({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    borderRadius: radius.pill,
    boxShadow: shadows.floating,
  },
  aboveToast: { marginBottom: minHeight.row },
  circle: {
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
}));

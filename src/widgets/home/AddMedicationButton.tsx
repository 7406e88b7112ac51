import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { radius } from '../../shared/theme/scales';
import { useTheme } from '../../shared/theme/useTheme';
import { GradientFill } from '../../shared/ui/GradientFill';
import { Icon } from '../../shared/ui/Icon';
import { PressableScale } from '../../shared/ui/PressableScale';

export const ADD_BUTTON_SIZE = 50;

type AddMedicationButtonProps = { style: StyleProp<ViewStyle> };

export function AddMedicationButton({ style }: AddMedicationButtonProps) {
  const { t } = useTranslation('home');
  const { gradients } = useTheme();
  const navigation = useNavigation();
  return (
    <PressableScale
      aria-label={t('addMedication')}
      onPress={() => navigation.navigate('Add')}
      style={[styles.button, style]}
    >
      <GradientFill colors={gradients.button.slice(0, 2)} direction="diagonal" />
      <Icon icon={Plus} color="onBrand" size={28} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
});

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getMaxFontScale, spacing, typography } from '../../shared/theme/scales';
import { IconButton } from '../../shared/ui/IconButton';
import { PillInput } from '../../shared/ui/PillInput';

type TimePartStepperProps = {
  label: string;
  value: string;
  hasError: boolean;
  onStep: (direction: 1 | -1) => void;
  onChangeText: (text: string) => void;
};

/** The hour or minute of a time, which can be stepped or typed. */
export function TimePartStepper({ label, onStep, ...inputProps }: TimePartStepperProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.column}>
      <IconButton
        isRepeatable
        icon={ChevronUp}
        variant="accent"
        label={t('actions.increase', { label })}
        onPress={() => onStep(1)}
      />
      <PillInput
        {...inputProps}
        aria-label={label}
        inputMode="numeric"
        maxLength={2}
        maxFontSizeMultiplier={getMaxFontScale('figureLarge')}
        selectTextOnFocus
        containerStyle={styles.inputContainer}
        style={styles.input}
      />
      <IconButton
        isRepeatable
        icon={ChevronDown}
        variant="accent"
        label={t('actions.decrease', { label })}
        onPress={() => onStep(-1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', gap: spacing.sm },
  inputContainer: { width: 104 },
  input: {
    paddingLeft: 0,
    paddingRight: 0,
    fontSize: typography.figureLarge.fontSize,
    fontWeight: typography.figureLarge.fontWeight,
    textAlign: 'center',
  },
});

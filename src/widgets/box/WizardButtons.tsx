import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../shared/theme/scales';
import { Button } from '../../shared/ui/Button';

type WizardButtonsProps = {
  nextLabel?: string;
  isPending: boolean;
  /** Omitted on a step that has none before it. */
  onBack?: () => void;
  onNext: () => void;
};

export function WizardButtons({ nextLabel, isPending, onBack, onNext }: WizardButtonsProps) {
  const { t } = useTranslation(['common', 'box']);
  return (
    <View style={styles.row}>
      {onBack && (
        <Button
          label={t('actions.back')}
          accessibleName={t('box:actions.previousStep')}
          variant="neutral"
          onPress={onBack}
          style={styles.back}
        />
      )}
      <Button
        label={nextLabel ?? t('actions.next')}
        isLoading={isPending}
        onPress={onNext}
        style={styles.next}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  back: { minWidth: '32%' },
  next: { flex: 1 },
});

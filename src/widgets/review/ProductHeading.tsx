import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ReviewContext } from '../../features/review/reviewSchema';
import { useReviewFormContext } from '../../features/review/useReviewForm';
import { formatProductDetails } from '../../shared/format/formatProduct';
import { spacing } from '../../shared/theme/scales';
import { useIsLargeText } from '../../shared/theme/useIsLargeText';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { MedicationAvatar } from '../../shared/ui/MedicationAvatar';

type ProductHeadingProps = { context: ReviewContext; onChange: () => void };

export function ProductHeading({ context: { summary }, onChange }: ProductHeadingProps) {
  const { t } = useTranslation('review', { keyPrefix: 'medication' });
  const isLargeText = useIsLargeText();
  const [name, ingredient, dosageForm] = useWatch({
    control: useReviewFormContext().control,
    name: ['name', 'ingredient', 'dosageForm'],
  });
  const avatar = summary?.medication.avatar ?? null;

  return (
    <View style={isLargeText ? styles.stack : styles.row}>
      {!isLargeText && <MedicationAvatar medication={{ ...dosageForm, avatar }} size={44} />}
      <View style={isLargeText ? styles.stackedText : styles.text}>
        <AppText role="heading" variant="subheading">
          {name}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {formatProductDetails({ name, ingredient, ...dosageForm })}
        </AppText>
      </View>
      <Button
        isSmall
        variant="plain"
        label={t('change')}
        accessibleName={t('changeProduct', { name })}
        onPress={onChange}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stack: { alignItems: 'flex-start' },
  text: { flex: 1 },
  stackedText: { alignSelf: 'stretch' },
  button: { paddingHorizontal: 0, borderRadius: 0 },
});

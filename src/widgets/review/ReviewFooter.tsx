import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ReviewForecast } from './ReviewForecast';
import type { ReviewContext } from '../../features/review/reviewSchema';
import { useReviewFormContext } from '../../features/review/useReviewForm';
import { useIsLargeText } from '../../shared/theme/useIsLargeText';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { useAnnouncement } from '../../shared/ui/useAnnouncement';
import { WrapRow } from '../../shared/ui/WrapRow';

type ReviewFooterProps = {
  context: ReviewContext;
  hasChoiceError: boolean;
  isPending: boolean;
  onSave: () => void;
  onAddAnother?: () => void;
};

export function ReviewFooter({
  context,
  hasChoiceError,
  isPending,
  onSave,
  onAddAnother,
}: ReviewFooterProps) {
  const { t } = useTranslation(['review', 'common']);
  const isLargeText = useIsLargeText();
  const { isSubmitted, errors } = useFormState({ control: useReviewFormContext().control });
  const hasFieldErrors = Object.keys(errors).length > 0;
  const isBlocked = hasChoiceError || (isSubmitted && hasFieldErrors);
  // A field error announces itself.
  useAnnouncement(hasChoiceError ? t('target.choiceRequired') : undefined);

  return (
    <>
      {isBlocked ? (
        <AppText variant="secondaryStrong" color="danger" align="center">
          {t(hasChoiceError ? 'target.choiceRequired' : 'fixErrors')}
        </AppText>
      ) : (
        <ReviewForecast context={context} />
      )}
      <WrapRow>
        {onAddAnother && !isLargeText && (
          <Button variant="secondary" label={t('next.addAnother')} onPress={onAddAnother} />
        )}
        <Button
          label={t('common:actions.save')}
          isLoading={isPending}
          onPress={onSave}
          style={styles.saveButton}
        />
      </WrapRow>
    </>
  );
}

const styles = StyleSheet.create({ saveButton: { flexGrow: 1 } });

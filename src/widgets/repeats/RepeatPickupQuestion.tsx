import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowButton } from './RowButton';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import type { PickupAnswers, RepeatPickup } from '../../features/repeats/repeatPickups';
import { selectToday } from '../../features/runtime/runtimeSelectors';
import { formatDate } from '../../shared/format/formatDate';
import { formatQuantity } from '../../shared/format/formatQuantity';
import { formatMedicationName } from '../../shared/format/formatText';
import { radius, spacing } from '../../shared/theme/scales';
import { createThemedStyles } from '../../shared/theme/useTheme';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { DateSheet } from '../../shared/ui/DateSheet';
import { TextField } from '../../shared/ui/TextField';
import { WrapRow } from '../../shared/ui/WrapRow';
import { useAppSelector } from '../../store/hooks';
import { RecentPickupBanner } from '../pickup/RecentPickupBanner';
import { RecountQuestion } from '../pickup/RecountQuestion';

type RepeatPickupQuestionProps = {
  summary: MedicationSummary;
  pickup: RepeatPickup;
  isFirst: boolean;
  isSubmitted: boolean;
  /** Undefined leaves the pickup unrecorded. */
  onAnswer: (answers: PickupAnswers | undefined) => void;
};

export function RepeatPickupQuestion({
  summary,
  pickup,
  isFirst,
  isSubmitted,
  onAnswer,
}: RepeatPickupQuestionProps) {
  const { t, i18n } = useTranslation('importing', { keyPrefix: 'repeats.pickup' });
  const styles = useStyles();
  const today = useAppSelector(selectToday);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const { answers, unrecordedCount } = pickup;
  const { unit } = summary.medication;
  const name = formatMedicationName(summary.medication);

  function renderAnswers({ date, quantityText = '', isInRecount }: PickupAnswers) {
    const quantity = pickup.draft && formatQuantity(pickup.draft.receivedQuantity, unit);
    const isRecountUnanswered = isSubmitted && isInRecount === undefined;
    return (
      <>
        <WrapRow style={[styles.inset, styles.answer]}>
          <View accessible style={styles.answerText}>
            <AppText variant="secondaryStrong" color="success">
              {date === today ? t('today') : t('onDate', { date: formatDate(date, today) })}
            </AppText>
            {quantity ? (
              <AppText variant="secondary" color="success">
                {quantity}
              </AppText>
            ) : null}
          </View>
          <Button
            isSmall
            variant="plain"
            label={t('change')}
            accessibleName={t('changeLabel', { name })}
            onPress={() => onAnswer(undefined)}
          />
        </WrapRow>
        {isFirst && <RecentPickupBanner summary={summary} today={today} />}
        {!pickup.isQuantityKnown && (
          <TextField
            label={t('quantity')}
            doseUnit={unit}
            value={quantityText}
            errorMessage={isSubmitted ? pickup.quantityError : undefined}
            onChangeText={text => onAnswer({ date, quantityText: text, isInRecount })}
          />
        )}
        {pickup.recount && (
          <RecountQuestion
            recount={pickup.recount}
            unit={unit}
            today={today}
            isIncluded={isInRecount ?? null}
            errorMessage={
              isRecountUnanswered ? i18n.t('stock:recountQuestion.required') : undefined
            }
            onChange={isIncluded => onAnswer({ date, quantityText, isInRecount: isIncluded })}
          />
        )}
      </>
    );
  }

  return (
    <>
      {answers ? (
        renderAnswers(answers)
      ) : (
        <View style={styles.inset}>
          <AppText variant="caption">
            {t(isFirst ? 'unrecorded' : 'moreUnrecorded', { count: unrecordedCount })}
          </AppText>
          <WrapRow>
            <RowButton
              label={t('today')}
              accessibleName={t('todayLabel', { name })}
              onPress={() => onAnswer({ date: today })}
              style={styles.option}
            />
            <RowButton
              label={t('anotherDay')}
              accessibleName={t('anotherDayLabel', { name })}
              onPress={() => setIsCalendarOpen(true)}
              style={styles.option}
            />
          </WrapRow>
        </View>
      )}
      <DateSheet
        isOpen={isCalendarOpen}
        title={i18n.t('pickup:dateQuestion')}
        value={null}
        maxDate={today}
        onSelect={date => onAnswer({ date })}
        onClose={() => setIsCalendarOpen(false)}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  inset: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.inset,
    backgroundColor: colors.inputBackground,
  },
  option: { paddingHorizontal: spacing.sm, backgroundColor: colors.surface },
  answer: { gap: 0, paddingVertical: spacing.xs, paddingRight: 0, backgroundColor: tints.success },
  answerText: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
}));

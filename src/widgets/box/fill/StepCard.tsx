import StickyNote from 'lucide-react-native/icons/sticky-note';
import { StyleSheet, View } from 'react-native';

import { InstructionText } from './InstructionText';
import type { Fill } from '../../../domain/box/box';
import { buildInstructions } from '../../../domain/box/buildInstructions';
import type { FillStep } from '../../../domain/box/listFillSteps';
import {
  type CalendarDate,
  DAYS_PER_WEEK,
  fromEpochDay,
} from '../../../domain/calendar/calendarDate';
import { formatDate } from '../../../shared/format/formatDate';
import { formatQuantity } from '../../../shared/format/formatQuantity';
import { formatMedicationName } from '../../../shared/format/formatText';
import { i18n } from '../../../shared/i18n/i18n';
import { spacing } from '../../../shared/theme/scales';
import { AppText } from '../../../shared/ui/AppText';
import { Banner } from '../../../shared/ui/Banner';
import { Card } from '../../../shared/ui/Card';
import { Icon } from '../../../shared/ui/Icon';
import { MedicationHeading } from '../../../shared/ui/MedicationHeading';
import { useAnnouncement } from '../../../shared/ui/useAnnouncement';
import { formatMovedQuantity, formatWeekNumbers } from '../formatBoxText';

const t = i18n.getFixedT(null, 'box', 'step');

type ShortStockBannerProps = { step: FillStep; today: CalendarDate };

function ShortStockBanner({ step, today }: ShortStockBannerProps) {
  const { entry, shortCells, movedQuantity, takenQuantity, isConfirmed } = step;
  const [firstCell] = shortCells;
  if (!firstCell) {
    return null;
  }
  const { unit } = entry.medication;
  const sentences: string[] = [
    t('shortMessage', { date: formatDate(fromEpochDay(firstCell.day), today) }),
  ];
  const remainingQuantity = entry.packQuantity - takenQuantity - movedQuantity;
  if (!isConfirmed && remainingQuantity > 0) {
    sentences.unshift(t('keepInPacks', { quantity: formatQuantity(remainingQuantity, unit) }));
  }
  return (
    <Banner
      tone="warning"
      title={t('shortTitle', { count: shortCells.length })}
      message={sentences.join(' ')}
    />
  );
}

type StepCardProps = { step: FillStep; fill: Fill; today: CalendarDate };

/** One step in words. */
export function StepCard({ step, fill, today }: StepCardProps) {
  const { medication, isDeleted } = step.entry;
  const weekCount = fill.lengthDays / DAYS_PER_WEEK;
  const weeks = buildInstructions(step).filter(week => week.instructions.length > 0);
  useAnnouncement(formatMedicationName(medication));

  return (
    <Card style={styles.card}>
      <MedicationHeading medication={medication} subtitle={formatMovedQuantity(step)} />
      {medication.note ? (
        <View style={styles.note}>
          <Icon icon={StickyNote} color="textSecondary" size={20} />
          <AppText style={styles.noteText}>{medication.note}</AppText>
        </View>
      ) : null}
      {isDeleted && <Banner tone="neutral" message={t('deleted')} />}
      {weeks.map(({ startDay, weekNumbers, instructions }) => (
        <View key={startDay} style={styles.week}>
          {weekCount > 1 && (
            <AppText role="heading" variant="bodyStrong" color="accent">
              {formatWeekNumbers(weekNumbers, weekCount)}
            </AppText>
          )}
          {instructions.map((instruction, index) => (
            <InstructionText key={index} instruction={instruction} />
          ))}
        </View>
      ))}
      {weeks.length === 0 && (
        <AppText variant="heading">
          {t(step.shortCells.length > 0 ? 'none' : 'alreadyTaken')}
        </AppText>
      )}
      <ShortStockBanner step={step} today={today} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  noteText: { flex: 1 },
  week: { gap: spacing.sm },
});

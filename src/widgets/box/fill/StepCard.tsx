import StickyNote from 'lucide-react-native/icons/sticky-note';
import { StyleSheet, View } from 'react-native';

import { InstructionText } from './InstructionText';
import { buildInstructions, orderInstructions } from '../../../domain/box/buildInstructions';
import type { FillStep } from '../../../domain/box/listFillSteps';
import { type CalendarDate, fromEpochDay } from '../../../domain/calendar/calendarDate';
import { describeMedication } from '../../../features/documents/describeMedication';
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
import { formatMovedQuantity, formatWeekHeading } from '../formatBoxText';

const t = i18n.getFixedT(null, 'box', 'step');

type StepCardProps = { step: FillStep; today: CalendarDate };

/** Shown if the step reaches a day after the stock's earliest use-by date. */
function UseByBanner({ step, today }: StepCardProps) {
  const { useByDate } = step.entry.useByLimits;
  const cells = [...step.changedCells, ...step.shortCells];
  return useByDate && cells.some(cell => fromEpochDay(cell.day) > useByDate) ? (
    <Banner tone="warning" message={t('useBy', { date: formatDate(useByDate, today) })} />
  ) : null;
}

function ShortStockBanner({ step, today }: StepCardProps) {
  const { entry, shortCells, movedQuantity, packQuantity, isConfirmed } = step;
  const [firstCell] = shortCells;
  if (!firstCell) {
    return null;
  }
  const { unit } = entry.medication;
  const sentences: string[] = [
    t('shortMessage', { date: formatDate(fromEpochDay(firstCell.day), today) }),
  ];
  const remainingQuantity = packQuantity - movedQuantity;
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

/** One step in words. */
export function StepCard({ step, today }: StepCardProps) {
  const { medication, removal } = step.entry;
  const weeks = orderInstructions(buildInstructions(step)).map(week => ({
    ...week,
    heading: formatWeekHeading(step, week, today),
  }));
  useAnnouncement(formatMedicationName(medication));

  return (
    <Card style={styles.card}>
      <MedicationHeading medication={medication} subtitle={formatMovedQuantity(step)} />
      {medication.directions ? (
        <AppText>{describeMedication(medication).directions}</AppText>
      ) : null}
      {medication.note ? (
        <View style={styles.note}>
          <Icon icon={StickyNote} color="textSecondary" size={20} />
          <AppText style={styles.noteText}>{medication.note}</AppText>
        </View>
      ) : null}
      {removal && <Banner tone="neutral" message={t(removal)} />}
      {weeks.map(({ heading, instructions }, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {heading !== '' && (
            <AppText role="heading" variant="bodyStrong" color="accent">
              {heading}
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
      {step.changedCells.some(cell => cell.isExpired) ? (
        <Banner tone="warning" message={t('expired')} />
      ) : (
        <>
          <UseByBanner step={step} today={today} />
          <ShortStockBanner step={step} today={today} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  noteText: { flex: 1 },
  week: { gap: spacing.sm },
});

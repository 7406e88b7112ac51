import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LargeRow } from './LargeRow';
import type { CalendarDate } from '../../domain/calendar/calendarDate';
import { listWeekdayAmounts } from '../../domain/medicationList/listWeekdayAmounts';
import type { Medication } from '../../domain/medications/medication';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import { describeMedication } from '../../features/documents/describeMedication';
import { listDoseLines } from '../../features/documents/listDoseLines';
import { describeWeekdayAmounts } from '../../features/medicationList/describeMedicationList';
import { radius, spacing } from '../../shared/theme/scales';
import { createThemedStyles } from '../../shared/theme/useTheme';
import { AppText } from '../../shared/ui/AppText';
import { MedicationAvatar } from '../../shared/ui/MedicationAvatar';
import { WrapRow } from '../../shared/ui/WrapRow';

type ProductRowsProps = {
  /** The strengths of one product. */
  summaries: MedicationSummary[];
  today: CalendarDate;
  onSelect?: (medication: Medication) => void;
};

export function ProductRows({ summaries, today, onSelect }: ProductRowsProps) {
  const { t } = useTranslation('documents');
  const styles = useStyles();
  const weekdayLines = listWeekdayAmounts(summaries, today).map(describeWeekdayAmounts);

  function renderRow(summary: MedicationSummary) {
    const { medication } = summary;
    const { title, brands, directions, purpose } = describeMedication(medication);
    return (
      <LargeRow
        key={medication.id}
        leading={<MedicationAvatar medication={medication} size={44} />}
        title={title}
        lines={[
          { text: brands, isSecondary: true },
          ...listDoseLines(summary, today).map(text => ({ text })),
          { text: directions, isSecondary: true },
          { text: purpose, isSecondary: true },
        ]}
        onPress={onSelect && (() => onSelect(medication))}
      />
    );
  }

  return (
    <View>
      {summaries.map(renderRow)}
      {weekdayLines.length > 0 && (
        <View style={styles.weekdays}>
          <AppText variant="secondaryStrong" color="textSecondary">
            {t('list.together')}
          </AppText>
          {weekdayLines.map(({ weekdays, total, amounts }) => (
            <View key={weekdays} accessible>
              <WrapRow style={styles.totalRow}>
                <AppText variant="bodyLargeStrong">{weekdays}</AppText>
                <AppText variant="bodyLargeStrong" color="accent">
                  {total}
                </AppText>
              </WrapRow>
              <AppText color="textSecondary">{amounts}</AppText>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  weekdays: {
    gap: spacing.sm,
    marginBottom: spacing.lg,
    padding: spacing.lg,
    borderRadius: radius.inset,
    backgroundColor: colors.inputBackground,
  },
  totalRow: { justifyContent: 'space-between', rowGap: 0 },
}));

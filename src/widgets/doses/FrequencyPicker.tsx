import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { CalendarDate } from '../../domain/calendar/calendarDate';
import { changeFrequency, type DoseValues, FREQUENCIES } from '../../features/doses/doseValues';
import { useDoseFormContext } from '../../features/doses/useDoseForm';
import { minHeight, radius, spacing } from '../../shared/theme/scales';
import { createThemedStyles } from '../../shared/theme/useTheme';
import { AppText } from '../../shared/ui/AppText';
import { ChipGroup } from '../../shared/ui/ChipGroup';
import { Icon } from '../../shared/ui/Icon';
import { PressableScale } from '../../shared/ui/PressableScale';
import { Sheet } from '../../shared/ui/Sheet';
import { SwitchRow } from '../../shared/ui/SwitchRow';

type FrequencyPickerProps = { startDate: CalendarDate };

/** A pill that names how often the dose is taken, and opens the choices. */
export function FrequencyPicker({ startDate }: FrequencyPickerProps) {
  const { t } = useTranslation('doses', { keyPrefix: 'form' });
  const styles = useStyles();
  const { control, setValue } = useDoseFormContext();
  const dose = useWatch({ control, name: 'dose' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t(`frequencies.${dose.frequency}`);

  function applyChoice(nextDose: DoseValues) {
    setValue('dose', nextDose, { shouldDirty: true });
    setIsSheetOpen(false);
  }

  return (
    <>
      <PressableScale
        aria-label={t('frequencyButton', { label })}
        onPress={() => setIsSheetOpen(true)}
        style={styles.pill}
      >
        <AppText variant="secondaryStrong" color="accent" style={styles.label}>
          {label}
        </AppText>
        <Icon icon={ChevronDown} color="accent" size={18} />
      </PressableScale>
      <Sheet isOpen={isSheetOpen} title={t('frequency')} onClose={() => setIsSheetOpen(false)}>
        <ChipGroup
          label={t('frequencyHint')}
          options={FREQUENCIES.map(value => ({ value, label: t(`frequencies.${value}`) }))}
          value={dose.frequency}
          onChange={frequency => applyChoice(changeFrequency(dose, frequency, startDate))}
        />
        {dose.frequency !== 'asNeeded' && (
          <SwitchRow
            title={t('hasExtraDoses')}
            subtitle={t('hasExtraDosesDetail')}
            isOn={dose.hasExtraDoses}
            onChange={hasExtraDoses => applyChoice({ ...dose, hasExtraDoses })}
          />
        )}
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles(({ tints }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: minHeight.touchTarget,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: tints.accent,
  },
  label: { flexShrink: 1 },
}));

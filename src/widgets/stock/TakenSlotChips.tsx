import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Slot } from '../../domain/schedules/schedule';
import { AppText } from '../../shared/ui/AppText';
import { Chip } from '../../shared/ui/Chip';
import { FieldFrame } from '../../shared/ui/FieldFrame';
import { WrapRow } from '../../shared/ui/WrapRow';

type TakenSlotChipsProps = {
  label?: string;
  hint?: string;
  /** Distinguishes the chips of several medications for a screen reader. */
  medicationName?: string;
  /** Puts the question beside the chips, while there are few enough. */
  isInline?: boolean;
  slots: readonly Slot[];
  takenSlots: readonly Slot[];
  onToggle: (slot: Slot) => void;
};

export function TakenSlotChips({
  label,
  hint,
  medicationName,
  isInline,
  slots,
  takenSlots,
  onToggle,
}: TakenSlotChipsProps) {
  const { t } = useTranslation(['stock', 'common']);
  if (slots.length === 0) {
    return null;
  }
  const question = label ?? t('count.takenToday');
  const isFullWidth = slots.length > 2;
  const chips = (
    <WrapRow role="group" aria-label={question}>
      {slots.map(slot => {
        const slotName = t(`common:slots.${slot}`);
        return (
          <Chip
            key={slot}
            role="checkbox"
            label={slotName}
            accessibleName={
              medicationName && t('count.fieldOf', { label: slotName, name: medicationName })
            }
            isStretched={isFullWidth}
            isSelected={takenSlots.includes(slot)}
            onPress={() => onToggle(slot)}
          />
        );
      })}
    </WrapRow>
  );

  return isInline && !isFullWidth ? (
    <WrapRow style={styles.inlineRow}>
      <AppText variant="secondary" color="textSecondary">
        {question}
      </AppText>
      {chips}
    </WrapRow>
  ) : (
    <FieldFrame label={question} hint={hint}>
      {chips}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ inlineRow: { justifyContent: 'space-between' } });

import { useTranslation } from 'react-i18next';

import type { Slot } from '../../domain/schedules/schedule';
import { Chip } from '../../shared/ui/Chip';
import { FieldFrame } from '../../shared/ui/FieldFrame';
import { WrapRow } from '../../shared/ui/WrapRow';

type TakenSlotChipsProps = {
  label?: string;
  hint?: string;
  /** Distinguishes the chips of several medications for a screen reader. */
  medicationName?: string;
  slots: readonly Slot[];
  takenSlots: readonly Slot[];
  onToggle: (slot: Slot) => void;
};

export function TakenSlotChips({
  label,
  hint,
  medicationName,
  slots,
  takenSlots,
  onToggle,
}: TakenSlotChipsProps) {
  const { t } = useTranslation(['stock', 'common']);
  if (slots.length === 0) {
    return null;
  }
  const question = label ?? t('count.takenToday');
  return (
    <FieldFrame label={question} hint={hint}>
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
              isStretched={slots.length > 2}
              isSelected={takenSlots.includes(slot)}
              onPress={() => onToggle(slot)}
            />
          );
        })}
      </WrapRow>
    </FieldFrame>
  );
}

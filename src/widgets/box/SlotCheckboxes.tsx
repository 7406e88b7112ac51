import { useTranslation } from 'react-i18next';

import type { Slot } from '../../domain/schedules/schedule';
import { SLOT_APPEARANCES } from '../../shared/ui/domainIcons';
import { OptionRow } from '../../shared/ui/OptionRow';
import { RowGroup } from '../../shared/ui/RowGroup';

type SlotCheckboxesProps = {
  slots: readonly Slot[];
  value: readonly Slot[];
  onChange: (value: Slot[]) => void;
};

export function SlotCheckboxes({ slots, value, onChange }: SlotCheckboxesProps) {
  const { t } = useTranslation();
  const toggleSlot = (slot: Slot) =>
    onChange(value.includes(slot) ? value.filter(other => other !== slot) : [...value, slot]);
  return (
    <RowGroup>
      {slots.map(slot => (
        <OptionRow
          key={slot}
          role="checkbox"
          title={t(`slots.${slot}`)}
          {...SLOT_APPEARANCES[slot]}
          isSelected={value.includes(slot)}
          onPress={() => toggleSlot(slot)}
        />
      ))}
    </RowGroup>
  );
}

import { union } from 'es-toolkit/array';

import type { FillSession } from './box';
import { getFilledAmount } from './boxContents';
import { type BoxEntry, type BoxModel, getScheduledAmount } from './boxModel';
import { overrideDoses, type SlotAmounts } from '../schedules/overrideDoses';
import { canBeTakenLate } from '../stock/deriveStock';

/**
 * Returns `entry` with the doses that the user ticked for `session`. A ticked dose is what its cell
 * held, whatever the schedule says now. On a day that was not filled, it came from the packs.
 */
export function applyTakenSlots(model: BoxModel, entry: BoxEntry, session: FillSession): BoxEntry {
  const { day, slots: knownSlots } = entry.takenDoses;
  const slots = union(
    knownSlots,
    session.takenDoses.date === model.today ? session.takenDoses.slots : [],
  );
  // A non-daily dose that its cell lacked is still due, so it is counted out of the packs.
  const isEmptyCellMissed =
    session.kind === 'update' && model.contents.has(day) && !canBeTakenLate(entry.timeline, day);

  const amounts: SlotAmounts = {};
  for (const slot of entry.removal ? [] : slots) {
    const amount = getFilledAmount(model.contents, entry.medication.id, day, slot);
    const isFromCell = amount > 0 || (isEmptyCellMissed && !knownSlots.includes(slot));
    if (isFromCell && amount !== getScheduledAmount(entry, day, slot)) {
      amounts[slot] = amount;
    }
  }
  return {
    ...entry,
    timeline: overrideDoses(entry.timeline, day, amounts),
    takenDoses: { day, slots, amounts: { ...entry.takenDoses.amounts, ...amounts } },
  };
}

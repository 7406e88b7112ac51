import {
  allocateCells,
  listCurrentCells,
  sumMissingQuantity,
  sumPackDosesBefore,
} from './allocateCells';
import type { Cycle } from './box';
import { getNextFill } from './boxCycle';
import type { BoxEntry, BoxModel } from './boxModel';
import type { Quantity } from '../quantity/quantity';

export type ReadinessItem = {
  entry: BoxEntry;
  requiredQuantity: Quantity;
  /** `requiredQuantity` minus today's pack stock, or 0. */
  shortfall: Quantity;
  /** The doses that must still come out of the packs before the cycle starts. */
  reservedQuantity: Quantity;
  /** What the fill would leave out. Doses taken from the packs can make it exceed `shortfall`. */
  unsuppliedQuantity: Quantity;
  /** Null when the pack size is unknown. */
  packCount: number | null;
};

function assessEntry(model: BoxModel, entry: BoxEntry, cycle: Cycle): ReadinessItem {
  const requiredQuantity = sumMissingQuantity(listCurrentCells(model, entry, cycle));
  return {
    entry,
    requiredQuantity,
    shortfall: Math.max(0, requiredQuantity - entry.packQuantity),
    reservedQuantity: sumPackDosesBefore(model, entry, cycle),
    unsuppliedQuantity: sumMissingQuantity(allocateCells(model, entry, cycle)),
    packCount: entry.unitsPerPack ? Math.ceil(requiredQuantity / entry.unitsPerPack) : null,
  };
}

export function isShort(item: ReadinessItem): boolean {
  return item.unsuppliedQuantity > 0;
}

/** Returns one item for each medication that the next fill needs. */
export function assessReadiness(model: BoxModel): ReadinessItem[] {
  const cycle = getNextFill(model.box, model.today);
  return model.entries
    .map(entry => assessEntry(model, entry, cycle))
    .filter(item => item.requiredQuantity > 0);
}

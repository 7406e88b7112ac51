import { difference } from 'es-toolkit/array';

import type { EpochDay } from '../../src/domain/calendar/calendarDate';
import { sumBy } from '../../src/domain/collections';
import type { Quantity } from '../../src/domain/quantity/quantity';
import type { SlotAmounts } from '../../src/domain/schedules/overrideDoses';
import { type Slot, SLOTS } from '../../src/domain/schedules/schedule';

/** One medication's tablets, tracked day by day without the app's stock rules. */
export class PhysicalStock {
  /** The slots whose doses were taken today. */
  takenSlots: Slot[] = [];
  private readonly cells = new Map<string, Quantity>();

  constructor(
    public day: EpochDay,
    public packQuantity: Quantity,
    public doses: SlotAmounts,
  ) {}

  getAmount(day: EpochDay, slot: Slot): Quantity {
    return this.cells.get(`${day} ${slot}`) ?? 0;
  }

  sumCells(): Quantity {
    return sumBy([...this.cells.values()], amount => amount);
  }

  /** A negative `quantity` moves from the cell to the packs. */
  moveToCell(day: EpochDay, slot: Slot, quantity: Quantity): void {
    const amount = this.getAmount(day, slot) + quantity;
    if (amount < 0 || quantity > this.packQuantity) {
      throw new RangeError(`quantity ${quantity} is not available for ${slot} of day ${day}`);
    }
    this.cells.set(`${day} ${slot}`, amount);
    this.packQuantity -= quantity;
  }

  /** Swallows what the cell holds. An empty cell's dose comes from the packs if `canUsePacks`. */
  takeDose(slot: Slot, canUsePacks: boolean): void {
    if (this.getAmount(this.day, slot) === 0 && canUsePacks) {
      this.packQuantity = Math.max(0, this.packQuantity - (this.doses[slot] ?? 0));
    }
    this.cells.delete(`${this.day} ${slot}`);
    this.takenSlots.push(slot);
  }

  /** Takes the remaining doses, as far as today's cells and the packs allow. */
  endDay(): void {
    SLOTS.forEach(slot => this.moveToCell(this.day, slot, -this.getAmount(this.day, slot)));
    const dueQuantity = sumBy(difference(SLOTS, this.takenSlots), slot => this.doses[slot] ?? 0);
    this.packQuantity = Math.max(0, this.packQuantity - dueQuantity);
    this.takenSlots = [];
    this.day++;
  }

  emptyCells(): void {
    this.packQuantity += this.sumCells();
    this.cells.clear();
  }
}

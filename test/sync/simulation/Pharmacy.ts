import type { Fact } from './ReferenceModel';
import { createSampleCode } from '../../../dev/samples/createSampleCode';
import type { CalendarDate } from '../../../src/domain/calendar/calendarDate';
import { type Quantity, toQuantity } from '../../../src/domain/quantity/quantity';
import { getDay } from '../../dates';

const SUPPLIES_PER_PRESCRIPTION = 3;

/** One collectable supply of a prescription, with the facts that collecting it creates. */
export type Supply = {
  script: { code: string; repeatsLeft: number; expiryDate: CalendarDate };
  supplyCount: number;
  pickup: Fact;
  owing: Fact;
  collection: Fact;
};

/** The true state of each medication's prescription, which no device sees directly. */
export class Pharmacy {
  /** The pickups without a script. */
  readonly purchases: Fact[] = [];
  private sequenceNumber = 0;
  private readonly suppliesByMedication = new Map<Fact, Supply[]>();

  /** Each result differs from every other and from any sum of two, so it identifies its stock event. */
  createQuantity(): Quantity {
    return toQuantity(31 + 2 * ++this.sequenceNumber);
  }

  getNextSupply(medication: Fact): Supply {
    return this.suppliesByMedication.get(medication)?.at(-1) ?? this.issuePrescription(medication);
  }

  listCollectedSupplies(medication: Fact): Supply[] {
    return this.suppliesByMedication.get(medication)?.slice(0, -1) ?? [];
  }

  /** Replaces the uncollected supply, as when the prescriber writes a new script. */
  renewPrescription(medication: Fact): Supply {
    this.suppliesByMedication.get(medication)?.pop();
    return this.issuePrescription(medication);
  }

  /** Dispenses up to `maxSupplyCount` supplies on one code, and issues the next code. */
  collectSupply(medication: Fact, maxSupplyCount: number): Supply {
    const supply = this.getNextSupply(medication);
    const { repeatsLeft, expiryDate } = supply.script;
    supply.supplyCount = Math.min(maxSupplyCount, repeatsLeft);
    if (repeatsLeft > supply.supplyCount) {
      this.issueSupply(medication, repeatsLeft - supply.supplyCount, expiryDate);
    } else {
      this.issuePrescription(medication);
    }
    return supply;
  }

  private issuePrescription(medication: Fact): Supply {
    return this.issueSupply(
      medication,
      SUPPLIES_PER_PRESCRIPTION,
      getDay(200 + this.sequenceNumber),
    );
  }

  private issueSupply(owner: Fact, repeatsLeft: number, expiryDate: CalendarDate): Supply {
    const code = createSampleCode(++this.sequenceNumber);
    const owedQuantity = this.createQuantity();
    const owing: Fact = { kind: 'owing', owner, quantity: owedQuantity };
    const supply: Supply = {
      script: { code, repeatsLeft, expiryDate },
      supplyCount: 1,
      pickup: { kind: 'pickup', owner, code, quantity: this.createQuantity(), owing },
      owing,
      collection: { kind: 'collection', owner, quantity: owedQuantity },
    };
    this.suppliesByMedication.set(owner, [...(this.suppliesByMedication.get(owner) ?? []), supply]);
    return supply;
  }
}

import { assessRenewal } from './assessRenewal';
import { createDoses } from '../../../dev/samples/drafts';
import { getDay, TODAY } from '../../../test/dates';
import {
  createPause,
  createScript,
  createSummary,
  type SummaryOptions,
} from '../../../test/factories';
import { createTrip } from '../../../test/tripFactories';
import { toQuantity } from '../quantity/quantity';

function assessOnDay20(options: SummaryOptions) {
  return assessRenewal(createSummary(options), getDay(20));
}

describe('assessRenewal for a visit on day 20', () => {
  it('lists a script with no repeats, the lead days before its run-out', () => {
    expect(assessOnDay20({ stockUnits: 18, script: { repeatsLeft: 0 } })).toMatchObject({
      reason: { kind: 'noRepeats' },
      bookByDate: getDay(11),
    });
  });

  it('lists a script whose last repeat is collected before the visit', () => {
    expect(assessOnDay20({ stockUnits: 10, script: { repeatsLeft: 1 } })).toMatchObject({
      reason: { kind: 'lastRepeat' },
      bookByDate: getDay(33),
    });
  });

  it('lists a script that expires before the projected run-out', () => {
    const script = { repeatsLeft: 4, expiryDate: getDay(25) };

    expect(assessOnDay20({ stockUnits: 20, script })).toMatchObject({
      reason: { kind: 'expiring', expiryDate: getDay(25) },
      bookByDate: getDay(18),
    });
  });

  it('omits a script with repeats and a distant expiry', () => {
    expect(assessOnDay20({ stockUnits: 20, script: { repeatsLeft: 4 } })).toBeNull();
  });

  it('lists an expired script whatever the stock', () => {
    const renewal = assessOnDay20({ stockUnits: 500, script: { expiryDate: getDay(-1) } });

    expect(renewal?.reason).toEqual({ kind: 'expired', expiryDate: getDay(-1) });
  });

  it('lists a prescription medication without a script', () => {
    expect(assessOnDay20({})).toMatchObject({
      reason: { kind: 'noScript' },
      bookByDate: getDay(23),
    });
  });

  it('omits a non-prescription medication', () => {
    expect(assessOnDay20({ isPrescription: false, stockUnits: 1 })).toBeNull();
  });

  it('does not count a first supply as a repeat', () => {
    expect(
      assessOnDay20({ stockUnits: 10, script: { repeatsLeft: 1, isFirstSupplyPending: true } }),
    ).toBeNull();
  });

  it('lists a script without a quantity that expires before the visit', () => {
    const script = { quantity: null, expiryDate: getDay(15) };

    expect(assessOnDay20({ stockUnits: 10, script })?.reason?.kind).toBe('expiring');
  });

  it('prefers the prescriber of the script to that of the medication', () => {
    const script = { repeatsLeft: 0, prescriber: 'Dr Sample' };

    expect(assessOnDay20({ script })?.prescriber).toBe('Dr Sample');
  });

  it('uses the lead days of the medication', () => {
    expect(assessOnDay20({ leadDays: 14 })?.bookByDate).toBe(getDay(16));
  });

  it('postpones the book-by date by the length of a pause', () => {
    const pauses = [createPause({ endDate: getDay(9) })];

    expect(assessOnDay20({ extraRecords: { pauses } })?.bookByDate).toBe(getDay(33));
  });

  describe('an as-needed medication', () => {
    it('is listed when its script expires within 30 days after the visit', () => {
      expect(assessOnDay20({ doses: [], script: { expiryDate: getDay(50) } })?.bookByDate).toBe(
        getDay(43),
      );
    });

    it('is omitted when its script expires later', () => {
      expect(assessOnDay20({ doses: [], script: { expiryDate: getDay(51) } })).toBeNull();
    });

    it('has no book-by date without a script', () => {
      expect(assessOnDay20({ doses: [] })?.bookByDate).toBeNull();
    });

    it.each([null, 'LASTCODE'])('is due today with no stock, no repeats and code %s', code => {
      const options = { doses: [], stockUnits: 0, script: { repeatsLeft: 0, code } };

      expect(assessOnDay20(options)?.bookByDate).toBe(TODAY);
    });

    it('is due today when it is low with nothing to collect', () => {
      const options = { doses: [], lowStockLevel: toQuantity(30), script: { repeatsLeft: 0 } };

      expect(assessOnDay20(options)?.bookByDate).toBe(TODAY);
    });
  });

  describe('a course', () => {
    it('is omitted when the stock finishes its taper', () => {
      const taper = {
        doses: createDoses({ morning: 4 }),
        laterSteps: [{ startDate: getDay(5), doses: createDoses({ morning: 2 }) }],
        endDate: getDay(9),
      };

      expect(assessOnDay20(taper)).toBeNull();
    });

    it('is omitted when the last repeat finishes it', () => {
      expect(
        assessOnDay20({ stockUnits: 10, endDate: getDay(39), script: { repeatsLeft: 1 } }),
      ).toBeNull();
    });

    it('is listed when it outlasts the last repeat', () => {
      expect(
        assessOnDay20({ stockUnits: 10, endDate: getDay(40), script: { repeatsLeft: 1 } })
          ?.bookByDate,
      ).toBe(getDay(33));
    });
  });

  describe('a queued script', () => {
    function queueScript(repeatsLeft: number) {
      return {
        scripts: [
          createScript({ id: 'queued', savedState: 'queued', code: 'QUEUED', repeatsLeft }),
        ],
      };
    }

    it('makes renewal unnecessary when the active script ends', () => {
      expect(
        assessOnDay20({ stockUnits: 10, script: { repeatsLeft: 1 }, extraRecords: queueScript(5) }),
      ).toBeNull();
    });

    it('is not listed for having no repeats while the active script has some', () => {
      expect(
        assessOnDay20({ stockUnits: 10, script: { repeatsLeft: 5 }, extraRecords: queueScript(0) }),
      ).toBeNull();
    });
  });
});

it.each([0, 20])('counts an uncollected first supply for a visit on day %i', visitDay => {
  const script = { repeatsLeft: 0, isFirstSupplyPending: true, quantity: toQuantity(200) };

  const renewal = assessRenewal(createSummary({ stockUnits: 25, script }), getDay(visitDay));

  expect(renewal?.bookByDate).toBe(getDay(218));
});

describe('assessRenewal with a saved trip', () => {
  function assessWithTrip(startDay: number, endDay: number, options: SummaryOptions) {
    return assessOnDay20({ ...options, extraRecords: { trips: [createTrip(startDay, endDay)] } });
  }

  it('lists a script whose repeats end while away, the lead days before leaving', () => {
    expect(assessWithTrip(40, 130, { stockUnits: 50, script: { repeatsLeft: 2 } })).toMatchObject({
      reason: null,
      tripTask: { source: 'newScript' },
      bookByDate: getDay(33),
    });
  });

  it('lists a script whose days between supplies are too long for the trip', () => {
    const script = { repeatsLeft: 5, supplyIntervalDays: 25 };

    expect(assessWithTrip(25, 100, { script })?.tripTask?.source).toBe('earlySupply');
  });

  it('omits a script whose repeats cover the trip', () => {
    expect(assessWithTrip(40, 70, { stockUnits: 50, script: { repeatsLeft: 5 } })).toBeNull();
  });

  it('books before leaving if the last supply runs out while away', () => {
    const renewal = assessWithTrip(40, 70, { stockUnits: 60, script: { repeatsLeft: 0 } });

    expect(renewal?.bookByDate).toBe(getDay(33));
  });

  it('moves a book-by date that falls while away to the day before leaving', () => {
    const renewal = assessWithTrip(40, 55, { stockUnits: 60, script: { repeatsLeft: 0 } });

    expect(renewal?.bookByDate).toBe(getDay(39));
  });

  it('keeps a book-by date that falls after the trip', () => {
    const renewal = assessWithTrip(30, 40, { stockUnits: 60, script: { repeatsLeft: 0 } });

    expect(renewal?.bookByDate).toBe(getDay(53));
  });
});

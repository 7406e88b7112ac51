import { listReminderItems } from './listReminderItems';
import { createDoses } from '../../../dev/samples/drafts';
import { createBox } from '../../../test/boxFactories';
import { getDay, TODAY } from '../../../test/dates';
import {
  createOwing,
  createPause,
  createScript,
  createSummary,
  type SummaryOptions,
} from '../../../test/factories';
import { countDaysBetween } from '../calendar/calendarDate';
import { toQuantity } from '../quantity/quantity';
import type { ReminderType } from '../settings/settings';

const WEEKLY_BOX = createBox({ lengthDays: 7, nextFillDate: getDay(7) });

function listDayOffsets(type: ReminderType, options: SummaryOptions): number[] {
  return listReminderItems([createSummary(options)], options.date ?? TODAY)
    .filter(item => item.type === type)
    .map(item => countDaysBetween(TODAY, item.date));
}

describe('reorder items', () => {
  const taper: SummaryOptions = {
    doses: createDoses({ morning: 4 }),
    laterSteps: [3, 2, 1].map((morning, index) => ({
      startDate: getDay(5 * (index + 1)),
      doses: createDoses({ morning }),
    })),
    endDate: getDay(19),
  };
  const asNeeded: SummaryOptions = { doses: [], lowStockLevel: toQuantity(10) };

  it.each<[string, SummaryOptions, number[]]>([
    ['the reorder date', { stockUnits: 18 }, [11]],
    ['the leadDays of the medication', { leadDays: 14 }, [16]],
    ['a taper that the stock covers', { ...taper, stockUnits: 60 }, []],
    ['a taper that the stock does not cover', { ...taper, stockUnits: 45 }, [8]],
    ['a 10-day pause', { extraRecords: { pauses: [createPause({ endDate: getDay(9) })] } }, [33]],
    ['an open-ended pause', { extraRecords: { pauses: [createPause()] } }, []],
    [
      'the discard rule',
      { stockUnits: 50, usesPerUnit: toQuantity(50), discardAfterDays: 28 },
      [21],
    ],
    ['priming', { primingAmount: toQuantity(1) }, [8]],
    ['as-needed stock at lowStockLevel', { ...asNeeded, stockUnits: 10 }, [0]],
    ['as-needed stock above lowStockLevel', { ...asNeeded, stockUnits: 11 }, []],
    [
      'a collect-by date before the reorder date',
      {
        stockUnits: 50,
        extraRecords: { box: { ...WEEKLY_BOX, lengthDays: 28, nextFillDate: getDay(28) } },
      },
      [21],
    ],
  ])('agree with %s', (_rule, options, expectedOffsets) => {
    expect(listDayOffsets('reorder', options)).toEqual(expectedOffsets);
  });
});

describe('owing items', () => {
  it('fall 3 days after the owing was recorded', () => {
    expect(listDayOffsets('owing', { extraRecords: { owings: [createOwing()] } })).toEqual([3]);
  });
});

describe('expiry items', () => {
  const script = { expiryDate: getDay(60) };

  it('fall 30 and 7 days before expiryDate', () => {
    expect(listDayOffsets('expiry', { script })).toEqual([30, 53]);
  });

  it('follow the queued script instead of the active one', () => {
    const scripts = [createScript({ id: 'queued', savedState: 'queued', expiryDate: getDay(200) })];

    expect(listDayOffsets('expiry', { script, extraRecords: { scripts } })).toEqual([170, 193]);
  });

  it('are absent for an exhausted script', () => {
    expect(listDayOffsets('expiry', { script: { ...script, repeatsLeft: 0 } })).toEqual([]);
  });

  it('are absent for a course that the stock covers', () => {
    expect(listDayOffsets('expiry', { script, endDate: getDay(9) })).toEqual([]);
  });
});

describe('repeatsOut items', () => {
  const script = { repeatsLeft: 0 };

  it('fall 21 days before the run-out and on the book-by date', () => {
    expect(listDayOffsets('repeatsOut', { script })).toEqual([9, 23]);
  });

  it.each<[string, SummaryOptions]>([
    ['repeats remain', { script: { repeatsLeft: 1 } }],
    ['the medication needs no script', { script, isPrescription: false }],
    ['the stock covers the course', { script, endDate: getDay(9) }],
    [
      'a queued script has repeats',
      {
        script: { ...script, code: 'LAST' },
        extraRecords: { scripts: [createScript({ id: 'queued', savedState: 'queued' })] },
      },
    ],
  ])('are absent when %s', (_condition, options) => {
    expect(listDayOffsets('repeatsOut', options)).toEqual([]);
  });
});

describe('the items of a deferred renewal', () => {
  function listDeferredOffsets(type: ReminderType, options: SummaryOptions): number[] {
    const summary = createSummary(options);
    const deferredPrescriptionId = summary.renewalScript!.prescriptionId;
    const medication = { ...summary.medication, deferredPrescriptionId };
    return listReminderItems([{ ...summary, medication }], TODAY)
      .filter(item => item.type === type)
      .map(item => countDaysBetween(TODAY, item.date));
  }

  it('start when the warning returns, 14 days before the book-by date', () => {
    const options = { script: { repeatsLeft: 0 }, leadDays: 2 };

    expect(listDeferredOffsets('repeatsOut', options)).toEqual([14, 28]);
  });

  it('ignore the expiry of an exhausted script, as the warning does', () => {
    const options = { stockUnits: 100, script: { repeatsLeft: 0, expiryDate: getDay(10) } };

    expect(listDeferredOffsets('repeatsOut', options)).toEqual([79, 93]);
  });

  it('announce an expiry only once the warning has returned', () => {
    const options = { stockUnits: 100, script: { expiryDate: getDay(28) } };

    expect(listDeferredOffsets('expiry', options)).toEqual([7, 21]);
  });
});

describe('fill items', () => {
  const box = WEEKLY_BOX;

  it('fall on the day before and the day of each coming fill', () => {
    expect(listDayOffsets('fill', { extraRecords: { box } }).slice(0, 4)).toEqual([6, 7, 13, 14]);
  });

  it('omit the fills that have lapsed', () => {
    expect(listDayOffsets('fill', { extraRecords: { box }, date: getDay(30) }).slice(0, 4)).toEqual(
      [27, 28, 34, 35],
    );
  });

  it('omit a cycle that a pause covers', () => {
    const pauses = [createPause({ endDate: getDay(15) })];

    expect(listDayOffsets('fill', { extraRecords: { box, pauses } }).slice(0, 2)).toEqual([13, 14]);
  });

  it('stop when the last boxed course ends', () => {
    expect(listDayOffsets('fill', { endDate: getDay(10), extraRecords: { box } })).toEqual([6, 7]);
  });
});

import { buildSystemWidgetSnapshot } from './buildSystemWidgetSnapshot';
import { createBox } from '../../../test/boxFactories';
import { getDay, TODAY } from '../../../test/dates';
import {
  createOwing,
  createPause,
  createProfile,
  createSummary,
  type SummaryOptions,
} from '../../../test/factories';
import { toQuantity } from '../../domain/quantity/quantity';

const WEEKLY_BOX = createBox({ lengthDays: 7, nextFillDate: getDay(7) });

function buildSnapshot(...medications: SummaryOptions[]) {
  return buildSystemWidgetSnapshot({
    summaries: medications.map((options, index) =>
      createSummary({ id: `medication-${index}`, ...options }),
    ),
    profiles: [createProfile()],
    today: TODAY,
    isLockEnabled: false,
  });
}

function buildContents(dayOffset: number, ...medications: SummaryOptions[]) {
  return buildSnapshot(...medications).entries[dayOffset]?.contents;
}

describe('buildSystemWidgetSnapshot', () => {
  it('has an entry for each of 120 consecutive dates, across a clock change', () => {
    expect(buildSnapshot({}).entries.map(entry => entry.date)).toEqual(
      Array.from({ length: 120 }, (_, index) => getDay(index)),
    );
  });

  it('shows no figure after its last entry', () => {
    expect(buildSnapshot({}).fallback.nextRunOut).toMatchObject({ value: 'Out of date', rows: [] });
  });
});

describe('nextRunOut', () => {
  it.each([
    [0, { value: 'In 18 days', caption: 'Fri 29 Jan', tone: 'accent' }],
    [1, { value: 'In 17 days', tone: 'accent' }],
    [11, { value: 'In 7 days', tone: 'danger' }],
    [17, { value: 'Tomorrow' }],
    [18, { value: 'Now' }],
    [100, { value: 'Now', caption: 'Time to reorder' }],
  ])('of 18 tablets on day %i is %j', (dayOffset, expectedContent) => {
    expect(buildContents(dayOffset, { stockUnits: 18 })?.nextRunOut).toMatchObject(expectedContent);
  });

  it('links to the medication that runs out first', () => {
    expect(buildContents(0, {}, { stockUnits: 5 })?.nextRunOut.url).toBe(
      'daysworth://medication/medication-1',
    );
  });

  it.each<[string, SummaryOptions, string]>([
    [
      'a 10-day pause',
      { extraRecords: { pauses: [createPause({ endDate: getDay(9) })] } },
      'In 40 days',
    ],
    [
      'the discard rule',
      { stockUnits: 50, usesPerUnit: toQuantity(50), discardAfterDays: 28 },
      'In 28 days',
    ],
    ['a course that the stock covers', { endDate: getDay(19) }, 'None'],
    ['an as-needed medication', { doses: [] }, 'None'],
  ])('agrees with %s', (_rule, options, expectedValue) => {
    expect(buildContents(0, options)?.nextRunOut.value).toBe(expectedValue);
  });
});

describe('coveredUntil', () => {
  const coveredToDay70 = { stockUnits: 10, script: { repeatsLeft: 2, expiryDate: getDay(40) } };

  it('counts repeats', () => {
    expect(buildContents(0, coveredToDay70)?.coveredUntil).toMatchObject({
      value: '22 Mar',
      caption: 'with any repeats',
    });
  });

  it('shows the earliest date with the latest', () => {
    expect(buildContents(0, coveredToDay70, { stockUnits: 18 })?.coveredUntil).toMatchObject({
      value: '29 Jan',
      caption: 'to 22 Mar',
    });
  });

  it('starts with the count of medications that are out of stock', () => {
    expect(buildContents(19, coveredToDay70, { stockUnits: 18 })?.coveredUntil).toMatchObject({
      value: '2 out of stock',
      caption: 'Now to 22 Mar',
      tone: 'danger',
    });
  });

  it('stops counting repeats the day after their script expires', () => {
    const entries = buildSnapshot(coveredToDay70).entries.slice(40, 42);

    expect(entries.map(entry => entry.contents.coveredUntil.caption)).toEqual([
      '22 Mar, with repeats',
      'Open to update',
    ]);
  });
});

describe('pharmacyRun', () => {
  it.each([
    [3, { value: 'Nothing due', caption: 'Next reorder 22 Jan' }],
    [4, { value: '1 item', caption: '1 to reorder' }],
  ])('of 18 tablets on day %i is %j', (dayOffset, expectedContent) => {
    expect(buildContents(dayOffset, { stockUnits: 18 })?.pharmacyRun).toMatchObject(
      expectedContent,
    );
  });

  it('shows the quantity of an owing', () => {
    expect(
      buildContents(0, { extraRecords: { owings: [createOwing()] } })?.pharmacyRun.rows,
    ).toEqual([{ label: 'Metformin', value: '10 owing' }]);
  });

  it('has at most three rows', () => {
    const medications = [1, 2, 3, 4].map(stockUnits => ({ stockUnits }));

    expect(buildContents(0, ...medications)?.pharmacyRun.rows).toHaveLength(3);
  });
});

describe('box', () => {
  it.each([
    [0, { value: 'In 7 days', caption: 'Mon 18 Jan', tone: 'accent' }],
    [6, { value: 'Tomorrow', tone: 'warning' }],
    [9, { value: 'Now', caption: 'Was due Mon 18 Jan' }],
    [13, { value: 'Tomorrow', caption: 'Mon 25 Jan' }],
  ])('with a fill on day 7 is on day %i %j', (dayOffset, expectedContent) => {
    expect(buildContents(dayOffset, { extraRecords: { box: WEEKLY_BOX } })?.box).toMatchObject(
      expectedContent,
    );
  });

  it('asks for no fill when no dose goes in the box', () => {
    const finishedCourse = { endDate: getDay(3), extraRecords: { box: WEEKLY_BOX } };

    expect(buildContents(9, finishedCourse)?.box).toMatchObject({
      value: 'None due',
      tone: 'accent',
    });
  });

  it('links to the Box tab when there is no box', () => {
    expect(buildContents(0, {})?.box).toMatchObject({ value: 'No box', url: 'daysworth://box' });
  });
});

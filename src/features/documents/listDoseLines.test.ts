import { listDoseLines } from './listDoseLines';
import { createDoses } from '../../../dev/samples/drafts';
import { getDay, TODAY } from '../../../test/dates';
import { createPause, createSummary, type SummaryOptions } from '../../../test/factories';
import { getDayParity } from '../../domain/schedules/recurrence';
import type { Recurrence } from '../../domain/schedules/schedule';

function listLines(options: SummaryOptions): string[] {
  return listDoseLines(createSummary(options), options.date ?? TODAY);
}

describe('listDoseLines', () => {
  it('dates a dose that is due today', () => {
    const doses = createDoses(
      { morning: 1 },
      { kind: 'interval', everyNDays: 7, firstDate: TODAY },
    );

    expect(listLines({ doses })).toEqual([
      '1 tablet in the morning once a week',
      'Next dose Mon 11 Jan',
    ]);
  });

  it('dates one of two alternating amounts', () => {
    const doses = [
      ...createDoses({ evening: 1 }, { kind: 'alternating', dayParity: getDayParity(getDay(1)) }),
      ...createDoses({ evening: 2 }, { kind: 'alternating', dayParity: getDayParity(TODAY) }),
    ];

    expect(listLines({ doses })).toContain('On Mon 11 Jan: 2 tablets in the evening');
  });

  it('dates the next dose during the days off of a cycle', () => {
    const doses = createDoses(
      { morning: 1 },
      { kind: 'cycle', onDays: 21, offDays: 7, firstDate: TODAY },
    );

    expect(listLines({ doses, date: getDay(22) })).toContain('Next dose Mon 8 Feb');
  });

  it('gives a missed dose instead of the next one', () => {
    const doses = createDoses(
      { morning: 1 },
      { kind: 'monthly', everyNMonths: 6, firstDate: getDay(2) },
    );

    expect(listLines({ doses, stockUnits: 0, date: getDay(9) })).toEqual([
      '1 tablet every 6 months',
      'Dose due Wed 13 Jan not recorded as taken',
    ]);
  });

  it('puts a pause in effect before the dose', () => {
    expect(listLines({ extraRecords: { pauses: [createPause()] } })).toEqual([
      'Paused since 11 Jan',
      '1 tablet in the morning',
    ]);
  });

  it.each<[Recurrence, string]>([
    [
      { kind: 'weekdays', weekdays: [1] },
      '1 tablet on Monday mornings; 2 tablets on Monday evenings',
    ],
    [
      { kind: 'interval', everyNDays: 14, firstDate: TODAY },
      '1 tablet in the morning every 2 weeks; 2 tablets in the evening every 2 weeks',
    ],
  ])('names the days of each amount for %j', (recurrence, expectedLine) => {
    const doses = createDoses({ morning: 1, evening: 2 }, recurrence);

    expect(listLines({ doses })[0]).toBe(expectedLine);
  });
});

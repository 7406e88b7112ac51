import { createCorrectionContext, createDoseContext, type DoseContext } from './doseContext';
import { createDoseSchema } from './doseSchema';
import { changeFrequency, createDoseValues, type DoseValues } from './doseValues';
import { createDoses } from '../../../dev/samples/drafts';
import { getDay, TODAY } from '../../../test/dates';
import { createSchedule, createSummary } from '../../../test/factories';
import { isDoseDue } from '../../../test/recurrenceModel';
import { toQuantity } from '../../domain/quantity/quantity';
import { type Recurrence, type Regimen, regimenSchema } from '../../domain/schedules/schedule';

const TABLET = { form: 'tablet', unit: 'tablet' } as const;
const FORTNIGHTLY: Recurrence = { kind: 'interval', everyNDays: 14, firstDate: TODAY };

/** The context of a medication that was entered on `TODAY`, 30 days later. */
function createChangeContext(recurrence?: Recurrence): DoseContext {
  const doses = createDoses({ morning: 1 }, recurrence);
  return createDoseContext(createSummary({ doses, date: getDay(30) }), getDay(30));
}

function submitDose(context: DoseContext, edits: Partial<DoseValues> = {}) {
  const dose = { ...createDoseValues(context.savedRegimen, TABLET.unit), ...edits };
  return createDoseSchema({ dose, dosageForm: TABLET, lowStockLevel: '' }, context).safeParse(dose);
}

describe('a schedule that is opened for correction', () => {
  it.each<[string, Partial<Regimen>]>([
    ['weeks', { doses: createDoses({ morning: 1 }, FORTNIGHTLY) }],
    [
      'months',
      {
        doses: createDoses({ morning: 1 }, { kind: 'monthly', everyNMonths: 6, firstDate: TODAY }),
      },
    ],
    [
      'cycle',
      {
        doses: createDoses(
          { morning: 1 },
          { kind: 'cycle', onDays: 21, offDays: 7, firstDate: TODAY },
        ),
      },
    ],
    [
      'alternating days',
      { doses: createDoses({ evening: 2 }, { kind: 'alternating', dayParity: 1 }) },
    ],
    ['extra doses', { asNeededAmount: toQuantity(2) }],
    ['as-needed amount', { doses: [], asNeededAmount: toQuantity(2) }],
    [
      'past steps and last day',
      {
        laterSteps: [{ startDate: getDay(5), doses: createDoses({ morning: 0.5 }) }],
        endDate: getDay(9),
      },
    ],
  ])('keeps its %s', (_title, regimen) => {
    const schedule = createSchedule(regimen);

    const { data } = submitDose(createCorrectionContext([schedule], schedule, getDay(30)));

    expect(data).toEqual({ ...regimenSchema.parse(schedule), startDate: TODAY });
  });

  it.each([
    [0, 'Choose Tue 12 Jan or later.'],
    [20, 'Choose Sat 30 Jan or earlier.'],
  ])('cannot move onto its neighbour of day %i', (dayOffset, message) => {
    const schedules = [0, 10, 20].map(offset => createSchedule({ startDate: getDay(offset) }));
    const context = createCorrectionContext(schedules, schedules[1]!, getDay(30));

    const { error } = submitDose(context, { startDate: getDay(dayOffset) });

    expect(error?.issues).toMatchObject([{ path: ['startDate'], message }]);
  });
});

describe('changing an interval', () => {
  const context = createChangeContext(FORTNIGHTLY);

  it('requires the date of the last dose', () => {
    expect(submitDose(context, { intervalCount: '3' }).error?.issues).toMatchObject([
      { path: ['lastDoseDate'] },
    ]);
  });

  it('requires no last dose before the first one is due', () => {
    const laterContext = createChangeContext({ ...FORTNIGHTLY, firstDate: getDay(35) });

    expect(submitDose(laterContext, { intervalCount: '3' }).success).toBe(true);
  });

  it.each<[string, Partial<DoseValues>, number]>([
    ['runs on from the last dose', { intervalCount: '3', lastDoseDate: getDay(28) }, 28],
    [
      'counts today a dose that the new interval makes overdue',
      { intervalCount: '1', lastDoseDate: getDay(20) },
      30,
    ],
    [
      'counts the doses since a past start date',
      { intervalCount: '1', lastDoseDate: getDay(28), startDate: getDay(14) },
      14,
    ],
  ])('%s', (_title, edits, expectedOffset) => {
    expect(submitDose(context, edits).data?.doses).toMatchObject([
      { recurrence: { firstDate: getDay(expectedOffset) } },
    ]);
  });
});

describe('changing a daily dose', () => {
  const context = createChangeContext();

  it.each([30, 31])(
    'to alternating amounts on day %i keeps the typed amount on that day',
    dayOffset => {
      const date = getDay(dayOffset);
      const dose = changeFrequency(
        createDoseValues(context.savedRegimen, 'tablet'),
        'alternating',
        date,
      );

      expect(
        submitDose(context, dose).data?.doses.map(({ recurrence }) => isDoseDue(recurrence, date)),
      ).toEqual([true]);
    },
  );

  it('requires the size of extra doses', () => {
    expect(submitDose(context, { hasExtraDoses: true }).error?.issues).toMatchObject([
      { path: ['asNeededAmount'] },
    ]);
  });
});

describe('adding a six-monthly dose on 11 January 2027', () => {
  const context = createDoseContext(null, TODAY);
  const submitFirstDate = (firstDate: string, pastDoseAnswers = {}) =>
    submitDose(context, {
      ...createDoseValues(createSchedule(), TABLET.unit),
      frequency: 'months',
      intervalCount: '6',
      firstDate,
      pastDoseAnswers,
    });

  it.each(['10/1/27', '10/7/26', '1/5/26'])(
    'requires an answer about the last due dose for firstDate %s',
    firstDate => {
      expect(submitFirstDate(firstDate).error?.issues).toMatchObject([
        { path: ['pastDoseAnswers'] },
      ]);
    },
  );

  it.each(['15/10/26', '11/1/27', '1/3/27'])('requires no answer for firstDate %s', firstDate => {
    expect(submitFirstDate(firstDate).data?.startDate).toBe(TODAY);
  });

  it.each([
    [true, 0],
    [false, -1],
  ])('with the answer %s for yesterday starts on day %i', (isTaken, expectedOffset) => {
    const { data } = submitFirstDate('10/7/26', { [getDay(-1)]: isTaken });

    expect(data?.startDate).toBe(getDay(expectedOffset));
  });

  it('ignores an answer about another date', () => {
    expect(submitFirstDate('8/1/27', { [getDay(-1)]: true }).success).toBe(false);
  });
});

import { getDefaultNormalizer, render, screen } from '@testing-library/react-native';

import { StepCard } from './StepCard';
import { createDoses } from '../../../../dev/samples/drafts';
import { createBoxModel, getNextStep } from '../../../../test/boxFactories';
import { createFilledBoxDevice } from '../../../../test/createBoxDevice';
import { getDay } from '../../../../test/dates';
import { createPause, type SummaryOptions } from '../../../../test/factories';
import type { Box } from '../../../domain/box/box';
import type { BoxModel } from '../../../domain/box/boxModel';
import type { Weekday } from '../../../domain/calendar/calendarDate';
import type { Dose } from '../../../domain/schedules/schedule';

function renderStep(model: BoxModel): void {
  render(<StepCard step={getNextStep(model)} today={model.today} />);
}

function getTextContent(node: ReturnType<typeof screen.getByText> | string): string {
  return typeof node === 'string' ? node : node.children.map(getTextContent).join('');
}

function listInstructionTexts(): string[] {
  return screen
    .getAllByText(/^(In |(Put|Add|Take) [\d½¼])/)
    .map(getTextContent)
    .map(getDefaultNormalizer());
}

function createWeekdayDoses(units: number, ...weekdays: Weekday[]): Dose[] {
  return createDoses({ morning: units }, { kind: 'weekdays', weekdays });
}

type TestCase = { name: string; options: SummaryOptions; box?: Partial<Box>; expected: string[] };

const TEST_CASES: TestCase[] = [
  {
    name: 'a half and a whole tablet each day',
    options: { doses: createDoses({ morning: 0.5, evening: 1 }) },
    expected: ['Put ½ in Mon–Sun Morning', 'Put 1 in Mon–Sun Evening'],
  },
  {
    name: 'a weekly tablet',
    options: { doses: createWeekdayDoses(2, 2) },
    expected: ['Put 2 in Tue Morning'],
  },
  {
    name: 'doses that differ by weekday',
    options: { doses: [...createWeekdayDoses(1, 1, 3, 5), ...createWeekdayDoses(1.5, 2, 4, 6, 7)] },
    expected: ['Put 1 in Mon, Wed and Fri Morning', 'Put 1½ in Tue, Thu, Sat and Sun Morning'],
  },
  {
    name: 'a box that starts on a Thursday',
    options: {},
    box: { startDate: getDay(3) },
    expected: ['Put 1 in Thu–Wed Morning'],
  },
  { name: 'a late fill', options: { date: getDay(2) }, expected: ['Put 1 in Wed–Sun Morning'] },
  {
    name: 'a pause',
    options: {
      extraRecords: { pauses: [createPause({ startDate: getDay(3), endDate: getDay(5) })] },
    },
    expected: ['Put 1 in Mon–Wed and Sun Morning'],
  },
  {
    name: 'a taper that ends in the second week',
    options: {
      doses: createDoses({ morning: 2 }),
      laterSteps: [{ startDate: getDay(5), doses: createDoses({ morning: 1 }) }],
      endDate: getDay(9),
    },
    box: { lengthDays: 14 },
    expected: [
      'In week 1 only',
      'Put 2 in Mon–Fri Morning',
      'Put 1 in Sat and Sun Morning',
      'In week 2 only',
      'Put 1 in Mon–Wed Morning',
    ],
  },
  {
    name: 'four identical weeks',
    options: {},
    box: { lengthDays: 28 },
    expected: ['In each of the 4 weeks', 'Put 1 in Mon–Sun Morning'],
  },
  {
    name: 'a fortnightly tablet in a 28-day box',
    options: {
      doses: createDoses(
        { morning: 1 },
        { kind: 'interval', everyNDays: 14, firstDate: getDay(8) },
      ),
    },
    box: { lengthDays: 28 },
    expected: ['In weeks 2 and 4', 'Put 1 in Tue Morning'],
  },
  {
    name: 'stock that ends part-way through a dose',
    options: { stockUnits: 7, doses: createDoses({ morning: 2 }) },
    expected: ['Put 2 in Mon–Wed Morning'],
  },
  {
    name: 'short stock shared with a slot that the box lacks',
    options: { stockUnits: 8, doses: createDoses({ morning: 1, midday: 1 }) },
    box: { slots: ['morning'] },
    expected: ['Put 1 in Mon–Thu Morning'],
  },
];

describe('StepCard', () => {
  it.each(TEST_CASES)('names the cells for $name', ({ options, box, expected }) => {
    renderStep(createBoxModel(options, box));

    expect(listInstructionTexts()).toEqual(expected);
  });

  it.each([
    ['an increase', createDoses({ morning: 2 }), ['Add 1 to Thu–Sun Morning, to make 2']],
    ['a decrease', createDoses({ morning: 0.5 }), ['Take ½ out of Thu–Sun Morning, to leave ½']],
    [
      'a new slot',
      createDoses({ evening: 1 }),
      ['Take 1 out of Thu–Sun Morning', 'Put 1 in Thu–Sun Evening'],
    ],
  ])('names only the difference after %s', async (_name, doses, expected) => {
    const device = await createFilledBoxDevice();
    device.setDate(getDay(3));
    await device.changeDoses(doses);

    renderStep(device.getModel());

    expect(listInstructionTexts()).toEqual(expected);
  });

  it('shows the directions of the medication', () => {
    renderStep(createBoxModel({ directions: 'with food' }));

    expect(screen.getByText('With food')).toBeOnTheScreen();
  });

  it('shows the note of the medication', () => {
    renderStep(createBoxModel({ note: 'Small white oval' }));

    expect(screen.getByText('Small white oval')).toBeOnTheScreen();
  });

  it('says to keep the doses that are due before a short fill starts', () => {
    renderStep(createBoxModel({ stockUnits: 5 }, { startDate: getDay(1) }));

    expect(screen.getByText(/^Keep 1 tablet in the packs/)).toBeOnTheScreen();
  });

  it('says that an out-of-stock medication has none to put in', () => {
    renderStep(createBoxModel({ stockUnits: 0 }));

    expect(screen.getByText('None to put in yet')).toBeOnTheScreen();
  });
});

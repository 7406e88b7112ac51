import type { Box } from './box';
import { createDoses } from '../../../dev/samples/drafts';
import { createBox } from '../../../test/boxFactories';
import { getDay } from '../../../test/dates';
import { createSummary, type SummaryOptions } from '../../../test/factories';

function summarizeWithBox(options: SummaryOptions = {}, overrides: Partial<Box> = {}) {
  const box = createBox({ lengthDays: 28, nextFillDate: getDay(28), ...overrides });
  return createSummary({ stockUnits: 50, ...options, extraRecords: { box } });
}

describe('collectBy', () => {
  it('is leadDays before the first fill that the stock cannot complete', () => {
    expect(summarizeWithBox().collectBy).toEqual({ date: getDay(21), fillDate: getDay(28) });
  });

  it('sets dueDate and leaves reorderDate unchanged', () => {
    expect(summarizeWithBox()).toMatchObject({
      dueDate: getDay(21),
      forecast: { reorderDate: getDay(43) },
    });
  });

  it('passes over a fill that the stock completes exactly', () => {
    expect(summarizeWithBox({ stockUnits: 56 }).collectBy?.fillDate).toBe(getDay(56));
  });

  it('uses the leadDays of the medication', () => {
    expect(summarizeWithBox({ leadDays: 14 }).collectBy?.date).toBe(getDay(14));
  });

  it.each<[string, SummaryOptions]>([
    ['a liquid', { form: 'liquid', unit: 'mL' }],
    ['a course that the stock covers', { endDate: getDay(40) }],
    ['a short course that ends before the next fill', { stockUnits: 5, endDate: getDay(20) }],
  ])('is null for %s', (_name, options) => {
    expect(summarizeWithBox(options).collectBy).toBeNull();
  });

  it('is null when the box lacks the slot of every dose', () => {
    const doses = createDoses({ midday: 1 });

    expect(summarizeWithBox({ doses }, { slots: ['morning'] }).collectBy).toBeNull();
  });
});

import { listUnboxedMedications } from './listUnboxedMedications';
import { createDoses } from '../../../dev/samples/drafts';
import { getDay } from '../../../test/dates';
import { createMedication, createSummary, type SummaryOptions } from '../../../test/factories';

function listForMorningBox(options: SummaryOptions) {
  return listUnboxedMedications({ slots: ['morning'] }, [createSummary(options)]);
}

describe('listUnboxedMedications', () => {
  it('omits a tablet whose doses are all boxed', () => {
    expect(listForMorningBox({})).toEqual([]);
  });

  it('lists a form other than tablet', () => {
    expect(listForMorningBox({ form: 'patch', unit: 'patch' })).toMatchObject([{ reason: 'form' }]);
  });

  it('lists an as-needed tablet', () => {
    expect(listForMorningBox({ doses: [] })).toMatchObject([{ reason: 'asNeeded' }]);
  });

  it('lists an excluded tablet', () => {
    const summary = {
      ...createSummary(),
      medication: createMedication({ isExcludedFromBox: true }),
    };

    expect(listUnboxedMedications({ slots: ['morning'] }, [summary])).toMatchObject([
      { reason: 'excluded' },
    ]);
  });

  it('lists the missing slots of current and later doses', () => {
    const items = listForMorningBox({
      doses: createDoses({ morning: 1, midday: 1 }),
      laterSteps: [{ startDate: getDay(3), doses: createDoses({ bedtime: 1 }) }],
    });

    expect(items).toMatchObject([{ reason: 'missingSlots', slots: ['midday', 'bedtime'] }]);
  });
});

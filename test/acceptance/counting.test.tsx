import { screen } from '@testing-library/react-native';

import type { FakeServices } from '../../dev/createFakeServices';
import { createDoses } from '../../dev/samples/drafts';
import { addSampleMedication } from '../../dev/samples/sampleThunks';
import type { MedicationSummary } from '../../src/domain/medications/summarizeMedication';
import { toQuantity } from '../../src/domain/quantity/quantity';
import { selectAllSummaries } from '../../src/features/medications/medicationSelectors';
import { formatDateInput } from '../../src/shared/format/formatDate';
import { createBoxDevice } from '../createBoxDevice';
import { createTestDevice, createTestServices } from '../createTestDevice';
import { getDay } from '../dates';
import { launchMedicationDetail } from '../launchMedicationDetail';
import { fillField, pressButton, pressControl, renderApp } from '../renderApp';

const doses = createDoses({ morning: 0.5, evening: 1 });

async function loadSummary(services: FakeServices, name = 'Metformin'): Promise<MedicationSummary> {
  const { getState } = await createTestDevice(services);
  return selectAllSummaries(getState()).find(summary => summary.medication.name === name)!;
}

describe('the count form of a medication', () => {
  it('has an unticked chip for each of today’s doses', async () => {
    await launchMedicationDetail({ doses });

    await pressButton(/^In stock/);

    expect(screen.getAllByRole('checkbox', { checked: false })).toHaveLength(2);
  });

  it('stores the taken slots and the use-by date', async () => {
    const services = await launchMedicationDetail({ doses });
    await pressButton(/^In stock/);
    await pressControl('checkbox', 'Morning');
    await fillField('Use by', '05/27');

    await pressButton('Save');

    expect((await loadSummary(services)).balance.recount).toMatchObject({
      takenSlots: ['morning'],
      useByDate: '2027-05-31',
    });
  });

  it('says that a count past its discard date leaves no stock', async () => {
    await launchMedicationDetail({
      form: 'drops',
      unit: 'drop',
      usesPerUnit: toQuantity(50),
      discardAfterDays: 28,
    });
    await pressButton(/^In stock/);
    await fillField('Opened on', formatDateInput(getDay(-40)));

    await pressButton('Save');

    expect(
      screen.getByText('Counted 30 drops, with 30 past the date · 0 drops in stock'),
    ).toBeOnTheScreen();
  });
});

describe('the recount after a fill on the day before the box starts', () => {
  let services: FakeServices;

  beforeEach(async () => {
    ({ services } = await createBoxDevice({ doses, stockUnits: 40 }, { startDate: getDay(1) }));
    await renderApp(services);
    await pressControl('tab', 'Box');
    await pressButton('Start guided fill');
    await pressButton('Start');
    await pressButton('Finish');
    await pressControl('checkbox', 'Morning');
    await pressControl('checkbox', 'Evening');
  });

  it('expects the packs without the doses already taken', () => {
    expect(screen.getByText('Daysworth expects 28 tablets')).toBeOnTheScreen();
  });

  it('keeps a count of 28 on the next day', async () => {
    await fillField('Metformin 500 mg', '28');
    await pressButton('Save counts');

    services.clock.setDate(getDay(1));

    expect((await loadSummary(services)).packQuantity).toBe(toQuantity(28));
  });
});

describe('the count in Review', () => {
  it('has a chip for the dose as it is typed', async () => {
    const services = await createTestServices();
    await renderApp(services);
    await pressButton(/^Type it in/);
    await fillField('Name', 'Metformin');
    await fillField('Bedtime', '1');
    await pressControl('checkbox', 'Bedtime');
    await fillField('Current stock', '24');

    await pressButton('Save');

    expect((await loadSummary(services)).balance.recount?.takenSlots).toEqual(['bedtime']);
  });
});

describe('the quantity per supply in Review', () => {
  it('converts 25 pens to 7,500 units', async () => {
    const services = await launchMedicationDetail({
      form: 'pen',
      unit: 'unit',
      usesPerUnit: toQuantity(300),
      script: { quantity: null },
    });
    await pressButton('More actions');
    await pressButton('Edit medicine');
    await fillField('Quantity per supply', '25');
    await pressButton(/Enter Quantity per supply in pens/);

    await pressButton('Save');

    expect((await loadSummary(services)).currentScript?.quantity).toBe(toQuantity(7500));
  });
});

describe('counting all medications', () => {
  let services: FakeServices;

  const loadRecount = async (name: string) => (await loadSummary(services, name)).balance.recount;

  beforeEach(async () => {
    const device = await createTestDevice();
    ({ services } = device);
    await device.dispatch(addSampleMedication({ doses }));
    await device.dispatch(addSampleMedication({ name: 'Ramipril', strength: '' }));
    await renderApp(services);
    await pressButton(/^Count all medicines/);
    await pressControl('checkbox', 'Morning');
    await pressControl('checkbox', 'Evening');
    await fillField('Ramipril', '12');
  });

  it('applies one answer to the slots that each medication has', async () => {
    await fillField('Metformin 500 mg', '28');

    await pressButton('Save 2 counts');

    expect([await loadRecount('Metformin'), await loadRecount('Ramipril')]).toMatchObject([
      { quantity: toQuantity(28), takenSlots: ['morning', 'evening'] },
      { quantity: toQuantity(12), takenSlots: ['morning'] },
    ]);
  });

  it('lets one medication differ from the shared answer', async () => {
    await pressControl('checkbox', 'Morning, Ramipril');

    await pressButton('Save 1 count');

    expect((await loadRecount('Ramipril'))?.takenSlots).toEqual([]);
  });

  it('writes no recount for a blank quantity', async () => {
    await pressButton('Save 1 count');

    expect((await loadSummary(services)).stockEvents).toHaveLength(1);
  });
});

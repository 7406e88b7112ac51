import { createSampleCode } from '../../dev/samples/createSampleCode';
import { createStockCount } from '../../dev/samples/drafts';
import {
  addSampleMedication,
  addSampleScript,
  recordSamplePickup,
  setEntitlement,
} from '../../dev/samples/sampleThunks';
import { loadScenario, type ScenarioName } from '../../dev/scenarios/loadScenario';
import {
  selectAllSummaries,
  selectProfileSummaries,
} from '../../src/features/medications/medicationSelectors';
import {
  archiveMedication,
  unarchiveMedication,
} from '../../src/features/medications/medicationThunks';
import { recountStock } from '../../src/features/stock/stockThunks';
import { createTestDevice, createTestServices, type TestDevice } from '../createTestDevice';

const STOCK_COUNT = createStockCount(10);

let device: TestDevice;

async function loadDevice(scenario: ScenarioName): Promise<void> {
  const services = await createTestServices();
  await loadScenario(scenario, services);
  device = await createTestDevice(services);
}

function getMedicationId(name: string): string {
  return selectAllSummaries(device.getState()).find(({ medication }) => medication.name === name)!
    .medication.id;
}

describe('free tier, after archiving 3 medications and adding 3', () => {
  beforeEach(async () => {
    await loadDevice('freeLimit');
    for (const { medication } of selectProfileSummaries(device.getState())) {
      await device.dispatch(archiveMedication(medication.id));
    }
    for (const name of ['Aspirin', 'Ramipril', 'Sertraline']) {
      await device.dispatch(addSampleMedication({ name }));
    }
  });

  const restoreMetformin = () =>
    device.dispatch(unarchiveMedication(getMedicationId('Metformin'), STOCK_COUNT));

  it('rejects restoring one from the archive', async () => {
    await expect(restoreMetformin()).rejects.toMatchObject({ code: 'medicationLimit' });
  });

  it('restores one once another is archived', async () => {
    await device.dispatch(archiveMedication(getMedicationId('Aspirin')));

    await restoreMetformin();

    expect(device.getSummary(getMedicationId('Metformin')).medication.archivedDate).toBeNull();
  });
});

describe('lapsed subscription with 12 medications', () => {
  beforeEach(() => loadDevice('lapsedSubscription'));

  it('keeps all 12 medications editable', async () => {
    for (const { medication } of selectProfileSummaries(device.getState())) {
      await device.dispatch(recountStock(medication.id, STOCK_COUNT));
    }

    const quantities = selectProfileSummaries(device.getState()).map(
      summary => summary.packQuantity,
    );
    expect(quantities).toEqual(Array(12).fill(STOCK_COUNT.packQuantity));
  });

  it('accepts a repeat', async () => {
    const medicationId = getMedicationId('Atorvastatin');

    await device.dispatch(
      addSampleScript(medicationId, { source: 'link', code: createSampleCode(99), repeatsLeft: 2 }),
    );

    expect(device.getSummary(medicationId).currentScript?.repeatsLeft).toBe(2);
  });

  it('rejects a new medication', async () => {
    await expect(device.dispatch(addSampleMedication({ name: 'Aspirin' }))).rejects.toMatchObject({
      code: 'medicationLimit',
    });
  });

  it('rejects a pickup in an extra profile', async () => {
    const pickup = device.dispatch(recordSamplePickup(getMedicationId('Apixaban')));

    await expect(pickup).rejects.toMatchObject({ code: 'readOnlyProfile' });
  });

  it('makes an extra profile editable again on resubscribing', async () => {
    const medicationId = getMedicationId('Apixaban');
    await device.dispatch(setEntitlement(device.services, 'subscribed'));

    await device.dispatch(recountStock(medicationId, STOCK_COUNT));

    expect(device.getSummary(medicationId).packQuantity).toBe(STOCK_COUNT.packQuantity);
  });
});

import { screen } from '@testing-library/react-native';

import { addSampleMedication } from '../../dev/samples/sampleThunks';
import { putRecord } from '../../src/domain/records/recordChange';
import { archiveDuplicate } from '../../src/features/duplicates/duplicateThunks';
import { commitChanges } from '../../src/features/records/commitChanges';
import { confirmStep, expectText, openBoxTab } from '../boxScreens';
import { createBoxDevice, createFilledBoxDevice } from '../createBoxDevice';
import type { TestDevice } from '../createTestDevice';
import { pressButton, pressControl } from '../renderApp';

/** Adds a second Metformin with 56 tablets, undecided as after a sync. */
async function addDuplicate({ dispatch, getSummary }: TestDevice): Promise<string> {
  const id = await dispatch(addSampleMedication({ stockUnits: 56 }));
  const medication = { ...getSummary(id).medication, separateMedicationIds: [] };
  await dispatch(commitChanges('duplicateAdded', () => [putRecord('medications', medication)]));
  return id;
}

describe('a fill in progress when a duplicate arrives', () => {
  beforeEach(async () => {
    const device = await createBoxDevice();
    await device.dispatch(addSampleMedication({ name: 'Perindopril' }));
    await device.confirmNextStep();
    await addDuplicate(device);
    await openBoxTab(device.services);
    await pressButton(/^Fill in progress/);
  });

  it('asks which to keep before the next step', async () => {
    await expectText('Which one is right?');
    expect(screen.queryByRole('button', { name: 'Next' })).toBeNull();
  });

  it('resumes without the archived duplicate', async () => {
    await pressControl('radio', /in the box/);
    await pressButton('Confirm');

    await pressButton(/^Fill in progress/);

    await expectText('2 of 2');
  });
});

describe('the recount after an update that swaps a duplicate', () => {
  it('asks only for the kept medication', async () => {
    const device = await createFilledBoxDevice();
    await device.dispatch(archiveDuplicate(await addDuplicate(device), device.medicationId));
    await openBoxTab(device.services);
    await pressButton('Update the box');
    await pressButton('Start');

    await confirmStep();
    await confirmStep();

    expect(await screen.findAllByText(/^Daysworth expects/)).toHaveLength(1);
    await expectText('Daysworth expects 49 tablets');
  });
});

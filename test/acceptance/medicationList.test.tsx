import { screen } from '@testing-library/react-native';

import { createDoses } from '../../dev/samples/drafts';
import { addSampleMedication, setToday } from '../../dev/samples/sampleThunks';
import { PRIMARY_PROFILE_ID } from '../../src/domain/profiles/profile';
import { savePause } from '../../src/features/pauses/pauseThunks';
import { updateProfile } from '../../src/features/profiles/profileThunks';
import { createTestDevice } from '../createTestDevice';
import { getDay } from '../dates';
import { createPause } from '../factories';
import { fillField, pressButton, pressControl, renderApp } from '../renderApp';

async function openList() {
  const { dispatch, services } = await createTestDevice();
  await dispatch(addSampleMedication());
  await renderApp(services);
  await pressButton('Medicine list');
  return services;
}

describe('the medication list', () => {
  it('shows the details that the user saves', async () => {
    await openList();

    await pressButton('Edit');
    await fillField('Full name', 'Margaret Citizen');
    await fillField('Date of birth', '3/5/44');
    await pressButton('Add a contact');
    await fillField('Name, Contact 1', 'Anna');
    await pressButton('Save');

    expect(await screen.findByText(/^Born 3 May 1944/)).toBeOnTheScreen();
    expect(screen.getByText('Anna')).toBeOnTheScreen();
  });

  it('shows directions that are typed from a row', async () => {
    await openList();

    await pressButton(/^Metformin/);
    await fillField('What it’s for', 'diabetes');
    await pressButton('Save');

    expect(await screen.findByText('For diabetes')).toBeOnTheScreen();
  });

  it('asks for a name only before the first export', async () => {
    const { shareSheet } = await openList();

    await pressButton('Share text');
    await fillField('Full name', 'Margaret Citizen');
    await pressButton('Save and continue');
    await pressControl('tab', 'Week chart');
    await pressButton('Export PDF');

    expect(shareSheet.sharedTexts[0]).toMatch(/^Medicine list for Margaret Citizen/);
    expect(shareSheet.sharedPaths).toEqual(['Week-chart-2027-01-11.pdf']);
  });

  it('asks for the full name of a profile that has only a nickname', async () => {
    const { dispatch, services } = await createTestDevice();
    await dispatch(addSampleMedication());
    await dispatch(updateProfile(PRIMARY_PROFILE_ID, { name: 'Mum' }));
    await renderApp(services);
    await pressButton('Medicine list');

    await pressButton('Share text');
    await pressButton('Just use “Mum”');

    expect(services.shareSheet.sharedTexts[0]).toMatch(/^Medicine list for Mum/);
  });

  it('does not ask again for a name that the user left off', async () => {
    const { shareSheet } = await openList();

    await pressButton('Share text');
    await pressButton('Leave the name off');
    await pressButton('Share text');

    expect(shareSheet.sharedTexts).toHaveLength(2);
  });
});

describe('the review after a pause of every medication', () => {
  it('saves a changed dose and archives a stopped medication', async () => {
    const { dispatch, services } = await createTestDevice();
    const changedId = await dispatch(addSampleMedication());
    const stoppedId = await dispatch(addSampleMedication({ name: 'Aspirin' }));
    await dispatch(savePause(createPause()));
    dispatch(setToday(services, getDay(5)));
    await renderApp(services);

    await pressButton('Resume');
    await pressControl('radio', 'Stopped, Aspirin 500 mg');
    await pressControl('radio', 'Changed, Metformin 500 mg');
    await fillField('Morning', '2');
    await pressButton('Save');
    await pressButton('Done');

    const device = await createTestDevice(services);
    expect(device.getSummary(changedId).regimen.doses).toEqual(createDoses({ morning: 2 }));
    expect(device.getSummary(stoppedId).medication.archivedDate).toBe(getDay(5));
    expect(screen.queryByText('Review medicines')).toBeNull();
  });

  it('keeps its answers when the app is closed part-way', async () => {
    const { dispatch, services } = await createTestDevice();
    await dispatch(addSampleMedication());
    await dispatch(savePause(createPause()));
    dispatch(setToday(services, getDay(5)));
    await renderApp(services);
    await pressButton('Resume');
    await pressControl('radio', 'Stopped, Metformin 500 mg');

    screen.unmount();
    await renderApp(services);
    await pressButton(/^Review medicines/);

    expect(screen.getByRole('radio', { name: 'Stopped, Metformin 500 mg' })).toBeChecked();
  });
});

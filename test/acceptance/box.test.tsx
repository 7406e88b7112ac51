import { screen } from '@testing-library/react-native';

import type { FakeServices } from '../../dev/createFakeServices';
import { createDoses } from '../../dev/samples/drafts';
import { loadScenario } from '../../dev/scenarios/loadScenario';
import { confirmStep, expectText, openBoxTab, startFill } from '../boxScreens';
import { createBoxDevice, createFilledBoxDevice } from '../createBoxDevice';
import { createTestServices } from '../createTestDevice';
import { getDay } from '../dates';
import { doubleTapButton, fillField, pressButton, pressControl, renderApp } from '../renderApp';

async function createShortfallServices(): Promise<FakeServices> {
  const services = await createTestServices();
  await loadScenario('boxShortfall', services);
  return services;
}

async function startFillAfterMorningDose(services: FakeServices): Promise<void> {
  await openBoxTab(services);
  await pressButton('Start guided fill');
  await pressControl('checkbox', 'Morning');
  await pressButton('Start');
}

describe('Readiness on the day before a fill', () => {
  beforeEach(async () => {
    await renderApp(await createShortfallServices());
    await pressButton(/Fill day is tomorrow/);
  });

  it('lists a shortfall of 2', async () => {
    await expectText('2 tablets short');
  });

  it('leads from a shortfall to Show Code', async () => {
    await pressButton('Show code for Atorvastatin');

    expect(await screen.findByRole('button', { name: 'Record pickup' })).toBeOnTheScreen();
  });

  it('removes the notice from Home when the fill is skipped', async () => {
    await pressButton('Skip this fill');

    await expectText('Needs attention');
    expect(screen.queryByText(/Fill day|Next fill/)).toBeNull();
  });
});

describe('box setup', () => {
  beforeEach(async () => {
    await openBoxTab(await createTestServices());
    await pressButton('Set up box');
    await pressButton('Next');
  });

  it('requires a slot', async () => {
    for (const name of ['Morning', 'Midday', 'Evening', 'Bedtime']) {
      await pressControl('checkbox', name);
    }
    await pressButton('Next');

    await expectText('Choose at least one time of day.');
  });

  it('rejects a start date with a mistyped year', async () => {
    await pressButton('Next');
    await fillField('Start date', '11/1/2026');
    await pressButton('Save box');

    await expectText('Choose a date within 60 days of today.');
  });
});

describe('the grid', () => {
  it('starts on the first weekday of the box', async () => {
    await openBoxTab((await createBoxDevice({}, { startDate: getDay(3) })).services);

    const [firstCell] = await screen.findAllByLabelText(/, Morning: /);

    expect(firstCell).toHaveAccessibleName('Thursday 14 January, Morning: 1 tablet');
  });

  it('explains a cell that differs from the schedule', async () => {
    const device = await createFilledBoxDevice();
    await device.changeDoses(createDoses({ morning: 2 }));
    await openBoxTab(device.services);

    await pressButton('Today, Monday 11 January, Morning: 1 tablet · Doesn’t match the dose');

    await expectText('The dose is now 2 tablets');
  });

  it('pages through the weeks of a 28-day box', async () => {
    await openBoxTab((await createFilledBoxDevice({}, { lengthDays: 28 })).services);

    await pressButton('Next week');

    await expectText('Week 2 of 4 · Filled');
  });
});

describe('Guided Fill', () => {
  it('ignores the second tap of a double tap on Next', async () => {
    await startFill(await createShortfallServices());

    await doubleTapButton('Next');

    await expectText('2 of 3');
  });

  it('marks a step as done when the user goes back to it', async () => {
    await startFill(await createShortfallServices());
    await confirmStep();

    await pressButton('Back one step');

    await expectText(/You marked this step done/);
  });

  it('stays on a step that could not be saved', async () => {
    const services = await createShortfallServices();
    await startFill(services);
    jest.spyOn(services.sql, 'executeTransaction').mockRejectedValue(new Error('disk full'));

    await confirmStep();

    await expectText(/Couldn’t save/);
    await expectText('1 of 3');
  });

  it('warns about the remaining tablets before an early fill', async () => {
    const device = await createFilledBoxDevice();
    device.setDate(getDay(6));
    await openBoxTab(device.services);

    await pressButton('Start guided fill');

    await expectText(/The doses for 17 January are still in the box/);
  });

  it('omits a dose that was already taken today', async () => {
    await startFillAfterMorningDose((await createBoxDevice()).services);

    await expectText('Put 1 in Tue–Sun Morning');
  });

  it('does not ask again for a weekly dose that was already taken today', async () => {
    const doses = createDoses({ morning: 2 }, { kind: 'weekdays', weekdays: [1] });
    await startFillAfterMorningDose((await createBoxDevice({ doses })).services);

    await confirmStep();
    await pressButton('Skip recount');

    await expectText('The box is filled');
    expect(screen.queryByText('The box needs updating')).toBeNull();
  });

  it('recalculates a step from a corrected pack count', async () => {
    await startFill((await createBoxDevice()).services);

    await pressButton('Have a different number in the packs?');
    await fillField('In the packs', '3');
    await pressButton('Save');

    await expectText('Put 1 in Mon–Wed Morning');
  });

  it.each([
    ['', 'Skip recount', '23 in packs + 7 in the box'],
    ['20 1/2', 'Save counts', '20½ in packs + 7 in the box'],
  ])('updates the medication after a recount of "%s"', async (countText, buttonName, expected) => {
    await startFill((await createBoxDevice()).services);
    await confirmStep();

    await fillField('Metformin 500 mg', countText);
    await pressButton(buttonName);
    await pressButton('Done');
    await pressControl('tab', 'Home');
    await pressButton(/^Metformin/);

    await expectText(expected);
  });
});

import { fireEvent, screen } from '@testing-library/react-native';

import { PRIMARY_PROFILE_ID } from '../../src/domain/profiles/profile';
import { savePause } from '../../src/features/pauses/pauseThunks';
import { chooseFrequency } from '../chooseFrequency';
import { getDay, TODAY } from '../dates';
import { launchMedicationDetail } from '../launchMedicationDetail';
import { fillField, pressButton, pressControl } from '../renderApp';

async function expectHomeSummary(name: RegExp) {
  await pressButton('Back');
  expect(await screen.findByRole('button', { name: /^Metformin/ })).toHaveAccessibleName(name);
}

describe('the Dose screen, with 20 of 30 tablets left after ten days', () => {
  beforeEach(async () => {
    await launchMedicationDetail({}, device => device.setDate(getDay(10)));
    await pressButton(/^Dose/);
  });

  it('gives a whole tablet on the first increase', async () => {
    await pressButton('Increase Evening');

    expect(screen.getByLabelText('Evening')).toHaveDisplayValue('1');
  });

  it('saves a past-dated change', async () => {
    await fillField('Morning', '2');
    await fillField('New dose starts', '17/1/27');
    await pressButton('Save');

    await expectHomeSummary(/ 8 days left/);
  });

  it('saves a change that History can remove', async () => {
    await fillField('Morning', '2');
    await pressButton('Save');
    await pressControl('tab', 'History');
    await pressButton(/^Dose changed/);

    await pressButton('Remove this dose change');

    await expectHomeSummary(/ 20 days left/);
  });

  it('saves alternating amounts', async () => {
    await chooseFrequency('Alternating amounts');
    fireEvent.changeText(screen.getAllByLabelText('Morning')[1]!, '5');
    await pressButton('Save');

    await expectHomeSummary(/ 7 days left/);
  });

  it('saves an interval that runs from the last dose', async () => {
    await chooseFrequency('Every few months');
    await fillField('Every', '6');
    await fillField('Date of the last dose', '20/1/27');
    await pressButton('Save');

    await expectHomeSummary(/Next dose (Tue )?20 Jul/);
  });

  it('saves the size of "Used one" beside regular doses', async () => {
    await pressButton(/How often$/);
    await pressControl('switch', /^Also as needed/);
    await fillField('Each extra dose', '2');
    await pressButton('Save');

    await pressButton('Used one Metformin');

    await expectHomeSummary(/ 18 days left/);
  });
});

describe('an edit of a medication', () => {
  it('is undone as a whole', async () => {
    await launchMedicationDetail({});
    await pressButton('More actions');
    await pressButton('Edit medicine');
    await fillField('Name', 'Diabex');
    await fillField('Morning', '2');
    await pressButton('Save');

    await pressButton('Undo');

    await expectHomeSummary(/ 30 days left/);
  });
});

describe('a finished course', () => {
  beforeEach(() =>
    launchMedicationDetail({ stockUnits: 5, endDate: getDay(4), script: {} }, device =>
      device.setDate(getDay(10)),
    ),
  );

  it('offers to be archived', async () => {
    await pressButton('Archive it');

    expect(await screen.findByText('Metformin archived')).toBeVisible();
  });

  it('asks for new dates after a pickup, and counts them', async () => {
    await pressButton('Record pickup');
    await fillField('Pickup date', '21/1/27');
    await pressButton('Save pickup');

    await pressButton('Set the dates');
    await fillField('First day', '25/1/27');
    await fillField('Last day', '29/1/27');
    await pressButton('Save');

    await expectHomeSummary(/Enough to finish, 25 spare/);
  });
});

describe('a medication added during a pause', () => {
  it('previews the forecast that includes the pause', async () => {
    await launchMedicationDetail({}, device =>
      device.dispatch(
        savePause({
          profileId: PRIMARY_PROFILE_ID,
          medicationId: null,
          startDate: TODAY,
          endDate: getDay(9),
        }),
      ),
    );
    await pressButton('Back');
    await pressButton('Add medicine');
    await pressButton(/^Type it in/);

    await fillField('Morning', '1');
    await fillField('Current stock', '20');

    expect(screen.getByText(/^Lasts 30 days/)).toBeVisible();
  });
});

import { screen } from '@testing-library/react-native';

import { createDoses } from '../../dev/samples/drafts';
import { toQuantity } from '../../src/domain/quantity/quantity';
import { recordDoseOutcome } from '../../src/features/missedDoses/doseOutcomeThunks';
import { getDay, TODAY } from '../dates';
import { launchMedicationDetail } from '../launchMedicationDetail';
import { fillField, pressButton, pressControl } from '../renderApp';

const FORTNIGHTLY = {
  stockUnits: 1,
  doses: createDoses({ morning: 1 }, { kind: 'interval', everyNDays: 14, firstDate: TODAY }),
  script: { quantity: toQuantity(2) },
};

describe('a fortnightly dose that was due on 25 Jan', () => {
  it('is asked about after a pickup, and its interval runs on from the answer', async () => {
    await launchMedicationDetail(FORTNIGHTLY, device => device.setDate(getDay(17)));
    await pressButton("I've collected it");
    await fillField('Pickup date', '28/1/2027');
    await pressButton('Save pickup');

    await pressControl('radio', 'Today');
    await pressButton('Save');

    expect(screen.getByText('Thu 25 Feb')).toBeOnTheScreen();
  });

  it('is due again when the answer is undone', async () => {
    await launchMedicationDetail(FORTNIGHTLY, device => device.setDate(getDay(15)));
    await pressButton('Confirm this dose');
    await pressControl('radio', 'It was skipped');
    await pressButton('Save');
    expect(screen.queryByText('Was due 25 Jan')).toBeNull();

    await pressButton('Undo');

    expect(screen.getByText('Was due 25 Jan')).toBeOnTheScreen();
  });

  it('is due again when the answer is removed in History', async () => {
    await launchMedicationDetail(FORTNIGHTLY, (device, medicationId) => {
      device.setDate(getDay(15));
      return device.dispatch(
        recordDoseOutcome({
          medicationId,
          dueDate: getDay(14),
          takenDate: null,
          isFromStock: false,
        }),
      );
    });

    await pressControl('tab', 'History');
    await pressButton(/^Dose skipped/);
    await pressButton('Remove this answer');
    await pressControl('tab', 'Forecast');

    expect(screen.getByText('Was due 25 Jan')).toBeOnTheScreen();
  });
});

it('clears a past run-out with a count', async () => {
  await launchMedicationDetail({ stockUnits: 10 }, device => device.setDate(getDay(24)));
  expect(screen.getByText('Ran out 21 Jan, by our count')).toBeOnTheScreen();

  await pressButton('Count it');
  await fillField('Current stock', '20');
  await pressButton('Save');

  expect(screen.queryByText(/^Ran out/)).toBeNull();
});

it('asks for a missing pack size, and counts the repeat with it', async () => {
  await launchMedicationDetail({ stockUnits: 10, script: { repeatsLeft: 1, quantity: null } });

  await pressButton(/^How much Metformin is in each repeat\?/);
  await fillField('Pack size', '30');
  await pressButton('Save');

  expect(screen.getByText('Covered until Sat 20 Feb')).toBeOnTheScreen();
});

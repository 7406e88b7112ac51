import { screen } from '@testing-library/react-native';

import { createSampleCode } from '../../dev/samples/createSampleCode';
import { createDoses } from '../../dev/samples/drafts';
import { SAMPLE_SCRIPTS, SAMPLE_TEXTS } from '../../dev/samples/sampleLinks';
import {
  addSampleMedication,
  addSampleProfile,
  setEntitlement,
} from '../../dev/samples/sampleThunks';
import { PRIMARY_PROFILE_ID } from '../../src/domain/profiles/profile';
import { toQuantity } from '../../src/domain/quantity/quantity';
import { selectSavedCode } from '../../src/features/importing/linkDraftSelectors';
import { selectAllSummaries } from '../../src/features/medications/medicationSelectors';
import { archiveMedication } from '../../src/features/medications/medicationThunks';
import { switchProfile } from '../../src/features/profiles/profileThunks';
import { createTestDevice, type TestDevice } from '../createTestDevice';
import { getDay } from '../dates';
import { fillField, pressButton, pressControl, renderApp } from '../renderApp';

const ATORVASTATIN = {
  name: 'Atorvastatin',
  strength: '40 mg',
  stockUnits: 18,
  script: {
    code: createSampleCode(1),
    repeatsLeft: 3,
    scriptDate: getDay(-159),
    expiryDate: getDay(206),
  },
};
const REPEAT_CODE = SAMPLE_SCRIPTS.atorvastatinRepeat.code;

let device: TestDevice;
let medicationId: string;

async function readStoredSummary(id = medicationId) {
  return (await createTestDevice(device.services)).getSummary(id);
}

async function pasteRepeat(description = ''): Promise<void> {
  device.services.scriptPages.description = description;
  device.services.clipboard.text = SAMPLE_TEXTS.repeatMessage;
  await pressButton(/^Paste an eScript link/);
  await pressButton('Paste');
}

async function launchAndPasteRepeat(description?: string): Promise<void> {
  await renderApp(device.services);
  await pressButton('Add medicine');
  await pasteRepeat(description);
}

beforeEach(async () => {
  device = await createTestDevice();
  medicationId = await device.dispatch(addSampleMedication(ATORVASTATIN));
});

describe('a pasted repeat', () => {
  it('does not add the offered pickup to a corrected count', async () => {
    await launchAndPasteRepeat();
    await pressButton(/^Edit details/);
    await fillField('Current stock', '48');
    await pressButton('Save');

    await pressButton('Record pickup');
    await pressButton('Save pickup');

    const { packQuantity, stockEvents } = await readStoredSummary();
    expect(stockEvents.at(-1)?.kind).toBe('pickup');
    expect(packQuantity).toBe(toQuantity(48));
  });

  it('loses its match when its name is corrected', async () => {
    await launchAndPasteRepeat();
    await pressButton(/^Edit details/);

    await fillField('Name', 'Simvastatin');

    expect(screen.queryByRole('radio', { name: /^Update existing/ })).toBeNull();
  });

  it('needs a count for an archived medication', async () => {
    await device.dispatch(archiveMedication(medicationId));
    await renderApp(device.services);
    await pasteRepeat();

    await pressButton('Save');

    expect(screen.getByLabelText('Current stock')).toHaveDisplayValue('');
    expect((await readStoredSummary()).medication.archivedDate).not.toBeNull();
  });
});

describe('a script that is added from a medication with another name', () => {
  beforeEach(async () => {
    await renderApp(device.services);
    await pressButton(/^Atorvastatin/);
    await pressControl('tab', 'Scripts');
    await pressButton('Add a script');
    await pasteRepeat('atenolol 50 mg tablet, 30');
    await screen.findByText('The names differ');
  });

  it('preselects nothing', () => {
    expect(screen.getByRole('radio', { name: /^Update existing/ })).not.toBeChecked();
    expect(screen.getByRole('radio', { name: /^Save as a separate/ })).not.toBeChecked();
  });

  it('asks for the choice before a dose', async () => {
    await pressButton('Save');

    expect(screen.getByText(/^Choose whether to update/)).toBeVisible();
    expect(screen.queryByText(/^Enter a dose/)).toBeNull();
  });
});

describe('a repeat with an unknown name', () => {
  beforeEach(async () => {
    await device.dispatch(addSampleMedication({ name: 'Pravastatin', strength: '40 mg' }));
    await launchAndPasteRepeat('SAMPLEX TABLETS 40MG');
    await pressButton(/^Pravastatin/);
  });

  it('is remembered on the medication that is chosen last', async () => {
    await pressButton('Choose another medicine');
    await pressButton(/^Atorvastatin/);

    await pressButton('Save');

    expect((await readStoredSummary()).medication.aliases).toEqual(['Samplex']);
  });

  it('can be forgotten', async () => {
    await pressButton('Save');
    await pressButton(/^Pravastatin/);
    await pressButton('More actions');
    await pressButton(/^Edit/);

    await pressButton('Remove the name Samplex');

    const summaries = selectAllSummaries((await createTestDevice(device.services)).getState());
    expect(summaries.flatMap(summary => summary.medication.aliases)).toEqual([]);
  });
});

describe('a repeat with several profiles', () => {
  let mumId: string;

  beforeEach(async () => {
    await device.dispatch(setEntitlement(device.services, 'subscribed'));
    mumId = await device.dispatch(addSampleProfile('Mum'));
  });

  it('updates the medication of the chosen profile when both match', async () => {
    const mumMedicationId = await device.dispatch(
      addSampleMedication({ ...ATORVASTATIN, script: { ...ATORVASTATIN.script, code: null } }),
    );
    await launchAndPasteRepeat();
    await screen.findByText(/^More than one person has this medicine/);

    await pressControl('radio', /^Mum$/);
    await pressButton('Save');

    expect((await readStoredSummary(mumMedicationId)).currentScript?.code).toBe(REPEAT_CODE);
  });

  it('creates a medication for a chosen profile that has no match', async () => {
    await device.dispatch(switchProfile(PRIMARY_PROFILE_ID));
    await launchAndPasteRepeat();
    await pressButton(/^Edit details/);

    await pressControl('radio', /^Mum$/);
    await fillField('Morning', '1');
    await fillField('Current stock', '10');
    await pressButton('Save');

    const { medication } = selectSavedCode(
      (await createTestDevice(device.services)).getState(),
      REPEAT_CODE,
    )!;
    expect(medication.profileId).toBe(mumId);
  });
});

describe('a dose and a count that are typed before the match', () => {
  beforeEach(async () => {
    await renderApp(device.services);
    await pressButton('Add medicine');
    await pressButton(/^Type it in/);
    await fillField('Morning', '3');
    await fillField('Current stock', '90');
    await fillField('Name', 'atorvastatin');
    await fillField('Strength', '40');
    await pressControl('radio', /^Update existing/);
  });

  it('are not saved', async () => {
    await pressButton('Save');

    expect(await readStoredSummary()).toMatchObject({
      packQuantity: toQuantity(18),
      regimen: { doses: createDoses({ morning: 1 }) },
    });
  });

  it('are each saved once confirmed', async () => {
    await pressControl('checkbox', 'Also change its stock to what you typed');

    await pressButton('Save');

    expect(await readStoredSummary()).toMatchObject({
      packQuantity: toQuantity(90),
      regimen: { doses: createDoses({ morning: 1 }) },
    });
  });

  it('return for a separate medication', async () => {
    await pressControl('radio', /^Save as a separate/);

    expect(screen.getByLabelText('Morning')).toHaveDisplayValue('3');
    expect(screen.getByLabelText('Current stock')).toHaveDisplayValue('90');
  });
});

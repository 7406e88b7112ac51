import { screen } from '@testing-library/react-native';

import { createSampleCode } from '../../dev/samples/createSampleCode';
import { createSampleLink, SAMPLE_SCRIPTS, SAMPLE_TEXTS } from '../../dev/samples/sampleLinks';
import { addSampleMedication, addSampleScript } from '../../dev/samples/sampleThunks';
import { recordCodeCheck } from '../../src/features/scripts/scriptThunks';
import { launchMedicationDetail } from '../launchMedicationDetail';
import { fillField, pressButton, pressControl } from '../renderApp';

const code = createSampleCode(1);
const REPEAT_CODE = SAMPLE_SCRIPTS.atorvastatinRepeat.code;

async function openScriptForm() {
  await pressControl('tab', 'Scripts');
  await pressButton('Add a script');
  await pressButton(/^Type it in/);
}

describe('Check with eRx', () => {
  async function showCode() {
    const services = await launchMedicationDetail({ script: { code } });
    await pressButton('Show code');
    return services.scriptPages;
  }

  it('is offered for a code that was never checked', async () => {
    await showCode();

    expect(screen.getByText('This code hasn’t been checked')).toBeVisible();
  });

  it('fetches once per tap', async () => {
    const scriptPages = await showCode();

    await pressButton('Check with eRx');

    expect(scriptPages.requestedLinks).toEqual([createSampleLink(code)]);
  });

  it('removes a dispensed code from the screen', async () => {
    (await showCode()).page = 'dispensed';

    await pressButton('Check with eRx');

    expect(await screen.findByText('Already dispensed')).toBeVisible();
    expect(screen.queryByText(code)).toBeNull();
  });

  it('preselects a dispensed code in Record pickup', async () => {
    (await showCode()).page = 'dispensed';
    await pressButton('Check with eRx');
    await screen.findByText('Already dispensed');

    await pressButton('Record pickup');

    expect(screen.getByRole('radio', { name: /^The previous code/ })).toBeChecked();
    expect(screen.getByRole('radio', { name: /^The next supply/ })).not.toBeChecked();
  });
});

describe('the Code field', () => {
  it('reads a pasted message', async () => {
    await launchMedicationDetail({ script: {} });
    await pressControl('tab', 'Scripts');
    await pressButton('Edit script');

    await fillField('Code', SAMPLE_TEXTS.repeatMessage);

    await screen.findByText(/^This link is for Atorvastatin 40 mg, not Metformin/);
    expect(screen.getByLabelText('Repeats left')).toHaveDisplayValue('2');
  });

  it('says that a typed code was cancelled', async () => {
    await launchMedicationDetail({}, ({ dispatch }) =>
      dispatch(recordCodeCheck(REPEAT_CODE, 'cancelled')),
    );
    await openScriptForm();

    await fillField('Code', REPEAT_CODE);

    expect(screen.getByText(/^eRx says this script was cancelled/)).toBeVisible();
  });
});

describe('the Scripts segment', () => {
  it('reactivates a superseded script after a confirmation', async () => {
    await launchMedicationDetail({ script: { code } }, ({ dispatch }, id) =>
      dispatch(addSampleScript(id, { code: REPEAT_CODE, repeatsLeft: 4 })),
    );
    await pressControl('tab', 'Scripts');
    await pressButton(/^Saved /);
    await pressButton('Use this script again');

    await pressButton('Make it active');

    expect(await screen.findByText(/5 repeats left/)).toBeVisible();
  });
});

describe('the location of a new script', () => {
  it("defaults to the profile's last choice", async () => {
    await launchMedicationDetail({}, ({ dispatch }) =>
      dispatch(addSampleMedication({ name: 'Sertraline', script: { location: 'pharmacy' } })),
    );

    await openScriptForm();

    expect(screen.getByRole('radio', { name: 'At the pharmacy' })).toBeChecked();
  });
});

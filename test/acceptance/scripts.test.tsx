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
  async function editScript(pageDescription = 'atorvastatin 40 mg tablet, 30') {
    const services = await launchMedicationDetail({ script: { code } });
    services.scriptPages.description = pageDescription;
    await pressControl('tab', 'Scripts');
    await pressButton('Edit script');
    return services;
  }

  it('reads a pasted message', async () => {
    await editScript('metformin hydrochloride 500 mg tablet, 30');

    await fillField('Code', SAMPLE_TEXTS.repeatMessage);

    await screen.findByText(/^This link is for Metformin/);
    expect(screen.getByLabelText('Repeats left')).toHaveDisplayValue('2');
  });

  it.each([
    ['atorvastatin 40 mg tablet, 30', SAMPLE_TEXTS.repeatMessage],
    ['sertraline 50 mg tablet, 30', SAMPLE_TEXTS.originalMessage],
    ['metformin 850 mg tablet, 30', SAMPLE_TEXTS.repeatMessage],
  ])('keeps the saved script after a link for %s', async (description, text) => {
    await editScript(description);
    await fillField('Code', text);
    await screen.findByText(/^That link is for/);

    await pressButton('Save');

    expect(screen.getByText(/5 repeats left/)).toBeVisible();
    await pressButton('Show code');
    expect(screen.getByText(code)).toBeVisible();
  });

  it.each(['atorvastatin 500 mg tablet, 30', 'metformin 850 mg tablet, 30'])(
    'does not offer to accept a link for %s',
    async description => {
      await editScript(description);

      await fillField('Code', SAMPLE_TEXTS.repeatMessage);

      await screen.findByText(/^That link is for/);
      expect(screen.queryByRole('button', { name: 'It’s for this medicine' })).toBeNull();
    },
  );

  it('accepts a link that the user confirms for an unknown brand', async () => {
    await editScript('GLUCOZET TABLETS 500MG');
    await fillField('Code', SAMPLE_TEXTS.repeatMessage);

    await pressButton('It’s for this medicine');
    await pressButton('Save');

    expect(await screen.findByText(/2 repeats left/)).toBeOnTheScreen();
  });

  it('queues another product’s link on request', async () => {
    await editScript();
    await fillField('Code', SAMPLE_TEXTS.repeatMessage);

    await pressButton('Keep it to add from Home');

    expect(await screen.findByText(/Atorvastatin 40 mg is waiting on Home/)).toBeVisible();
  });

  it('does not save a link whose page is still being read', async () => {
    const { scriptPages } = await editScript();
    jest.spyOn(scriptPages, 'fetchPage').mockReturnValue(new Promise(() => {}));
    await fillField('Code', SAMPLE_TEXTS.repeatMessage);

    await pressButton('Save');

    expect(screen.getByText(/^Still reading this link/)).toBeVisible();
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

describe('script dates typed without a year', () => {
  beforeEach(async () => {
    await launchMedicationDetail({});
    await openScriptForm();
    await fillField('Script date', '14 Dec');
  });

  it('reads back a script date in the past', () => {
    expect(screen.getByText('Mon 14 Dec 2026')).toBeVisible();
  });

  it('saves an expiry date that follows the script date', async () => {
    await fillField('Repeats left', '2');
    await fillField('Script expires', '14/12');

    await pressButton('Save');
    await pressButton('Edit script');

    expect(screen.getByLabelText('Script expires')).toHaveDisplayValue('14/12/2027');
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

import { DomUtils, parseDocument } from 'htmlparser2';

import { describeGpSummary } from './describeGpSummary';
import { selectVisit } from './visitSelectors';
import { createSummaryPdf, setAppointmentDate } from './visitThunks';
import { createSampleCode } from '../../../dev/samples/createSampleCode';
import { createDoses } from '../../../dev/samples/drafts';
import { SAMPLE_PERSON_DETAILS } from '../../../dev/samples/samplePersonDetails';
import {
  addSampleMedication,
  addSampleProfile,
  addSampleScript,
  setEntitlement,
} from '../../../dev/samples/sampleThunks';
import { createTestDevice, type TestDevice } from '../../../test/createTestDevice';
import { getDay } from '../../../test/dates';
import { createPause } from '../../../test/factories';
import { PRIMARY_PROFILE_ID } from '../../domain/profiles/profile';
import { putRecord } from '../../domain/records/recordChange';
import { renderDocumentText } from '../documents/renderDocumentText';
import { archiveMedication } from '../medications/medicationThunks';
import { savePause } from '../pauses/pauseThunks';
import { selectActiveProfile } from '../profiles/profileSelectors';
import { updateProfile } from '../profiles/profileThunks';
import { commitChanges } from '../records/commitChanges';

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
  await device.dispatch(setEntitlement(device.services, 'subscribed'));
});

async function readSharedText(): Promise<string> {
  const profile = selectActiveProfile(device.getState());
  return renderDocumentText(describeGpSummary(profile, selectVisit(device.getState(), profile.id)));
}

async function readPdfText(): Promise<string> {
  const path = await device.dispatch(createSummaryPdf(selectActiveProfile(device.getState())));
  return DomUtils.textContent(parseDocument(device.services.files.exportedFiles.get(path)!));
}

describe('setAppointmentDate', () => {
  it('keeps one date per profile', async () => {
    const profileId = await device.dispatch(addSampleProfile('Mum'));

    await device.dispatch(setAppointmentDate(PRIMARY_PROFILE_ID, getDay(5)));
    await device.dispatch(setAppointmentDate(profileId, getDay(9)));

    const state = (await createTestDevice(device.services)).getState();
    expect(selectVisit(state, PRIMARY_PROFILE_ID).appointmentDate).toBe(getDay(5));
    expect(selectVisit(state, profileId).appointmentDate).toBe(getDay(9));
  });

  it('clears the date when given null', async () => {
    await device.dispatch(setAppointmentDate(PRIMARY_PROFILE_ID, getDay(5)));

    await device.dispatch(setAppointmentDate(PRIMARY_PROFILE_ID, null));

    expect(selectVisit(device.getState(), PRIMARY_PROFILE_ID).appointmentDate).toBeNull();
  });
});

describe.each([
  ['text', readSharedText],
  ['PDF', readPdfText],
])('the GP summary as %s', (_format, readSummary) => {
  it('gives the renewals, then every current medication, then the disclaimer', async () => {
    await device.dispatch(addSampleMedication({ name: 'Warfarin', script: { repeatsLeft: 0 } }));
    await device.dispatch(
      addSampleMedication({ name: 'Aspirin', isPrescription: false, doses: [] }),
    );

    expect(await readSummary()).toMatch(
      /1 script to renew.*Warfarin.*Book by 3 Feb.*2 current medicines.*Aspirin.*As needed.*Non-prescription.*Warfarin.*not medical advice/is,
    );
  });

  it('gives the repeats and expiry of the active and the queued script', async () => {
    const medicationId = await device.dispatch(addSampleMedication({ script: { repeatsLeft: 2 } }));
    await device.dispatch(addSampleScript(medicationId, { expiryDate: getDay(365) }, 'keepBoth'));

    expect(await readSummary()).toMatch(
      /2 repeats.*7 Nov 2027.*Next script.*5 repeats.*11 Jan 2028/s,
    );
  });

  it('asks to check a script without a quantity, instead of reporting no renewals', async () => {
    await device.dispatch(addSampleMedication({ script: { repeatsLeft: 1, quantity: null } }));

    const summaryText = await readSummary();

    expect(summaryText).toMatch(/1 script to check.*Metformin.*1 current medicine/is);
    expect(summaryText).not.toMatch(/No scripts to renew/i);
  });

  it('gives the steps and the end of a taper', async () => {
    const laterSteps = [{ startDate: getDay(5), doses: createDoses({ morning: 0.5 }) }];
    await device.dispatch(addSampleMedication({ laterSteps, endDate: getDay(9) }));

    expect(await readSummary()).toMatch(
      /1 tablet in the morning\s*From Sat 16 Jan: ½ tablet in the morning\s*Last day Wed 20 Jan/,
    );
  });

  it('says that a medication is paused', async () => {
    await device.dispatch(addSampleMedication());
    await device.dispatch(commitChanges('pauseSaved', () => [putRecord('pauses', createPause())]));

    expect(await readSummary()).toContain('Paused since 11 Jan');
  });

  it('gives the steps of a taper and a pause with its renewal', async () => {
    await device.dispatch(
      addSampleMedication({
        name: 'Prednisolone',
        doses: createDoses({ morning: 4 }),
        laterSteps: [
          { startDate: getDay(5), doses: createDoses({ morning: 2 }) },
          { startDate: getDay(10), doses: createDoses({ morning: 1 }) },
        ],
        script: { repeatsLeft: 0 },
      }),
    );
    await device.dispatch(savePause(createPause({ startDate: getDay(2), endDate: getDay(3) })));
    await device.dispatch(setAppointmentDate(PRIMARY_PROFILE_ID, getDay(20)));

    expect(await readSummary()).toMatch(
      /to renew.*4 tablets in the morning\s*From Sat 16 Jan: 2 tablets in the morning\s*From Thu 21 Jan: 1 tablet in the morning\s*Paused 13 Jan to 14 Jan.*1 current medicine/is,
    );
  });

  it.each([
    [getDay(25), 'Paused 26 Jan to 5 Feb'],
    [null, 'Paused from 26 Jan'],
  ])('gives a pause that has not begun and ends on %s', async (endDate, expectedText) => {
    await device.dispatch(addSampleMedication());
    await device.dispatch(savePause(createPause({ startDate: getDay(15), endDate })));

    expect(await readSummary()).toContain(expectedText);
  });

  it('names the unit of a dose in both sections', async () => {
    await device.dispatch(
      addSampleMedication({ name: 'Warfarin', doses: createDoses({ evening: 3 }) }),
    );

    expect((await readSummary()).match(/3 tablets in the evening/g)).toHaveLength(2);
  });

  it('gives the details of the person', async () => {
    await device.dispatch(addSampleMedication());
    await device.dispatch(updateProfile(PRIMARY_PROFILE_ID, SAMPLE_PERSON_DETAILS));

    expect(await readSummary()).toMatch(
      /for Margaret Citizen\s*Born 3 May 1944.*Allergies: penicillin \(rash\).*Anna Citizen \(Daughter\) 0491 570 156.*Dr Example \(GP\).*Example Pharmacy/s,
    );
  });

  it('says that blank allergies are not recorded', async () => {
    await device.dispatch(addSampleMedication());

    expect(await readSummary()).toContain('Allergies: Not recorded');
  });

  it('holds no code or link', async () => {
    const code = createSampleCode(1);
    await device.dispatch(
      addSampleMedication({
        script: { code, link: `https://script.example/${code}`, repeatsLeft: 0 },
      }),
    );

    expect(await readSummary()).not.toContain(code);
  });

  it('omits the medications of other profiles', async () => {
    await device.dispatch(addSampleMedication({ name: 'Warfarin' }));
    await device.dispatch(addSampleProfile('Mum'));
    await device.dispatch(addSampleMedication({ name: 'Apixaban' }));

    const text = await readSummary();

    expect(text).toMatch(/Medicine summary for Mum.*Apixaban/s);
    expect(text).not.toContain('Warfarin');
  });

  it('gives an archived medication only as a change', async () => {
    const medicationId = await device.dispatch(addSampleMedication({ name: 'Warfarin' }));
    await device.dispatch(archiveMedication(medicationId));

    const [medications, changes] = (await readSummary()).split(/changes in the last three months/i);

    expect(medications).not.toContain('Warfarin');
    expect(changes).toMatch(/Warfarin 500 mg\s+11 Jan 2027\s+Stopped/);
  });

  it('prints markup in any name as text', async () => {
    await device.dispatch(addSampleProfile('</title><b>'));
    await device.dispatch(addSampleMedication({ name: '<img src=x>', prescriber: 'Dr &amp; <i>' }));

    expect(await readSummary()).toMatch(/<\/title><b>.*Dr &amp; <i>.*<img src=x>/s);
  });
});

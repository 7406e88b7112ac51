import { deleteMedication, saveMedication } from './medicationThunks';
import { createMedicationDraft } from '../../../dev/samples/drafts';
import {
  addSampleMedication,
  addSampleProfile,
  setEntitlement,
} from '../../../dev/samples/sampleThunks';
import { createTestDevice } from '../../../test/createTestDevice';
import { TODAY } from '../../../test/dates';
import { deleteProfile } from '../profiles/profileThunks';

describe('saveMedication', () => {
  it('rejects a draft of a deleted medication', async () => {
    const { dispatch } = await createTestDevice();
    const id = await dispatch(addSampleMedication());
    await dispatch(deleteMedication(id));

    await expect(dispatch(saveMedication(createMedicationDraft(id, TODAY)))).rejects.toMatchObject({
      code: 'recordMissing',
    });
  });

  it('rejects a new medication of a deleted profile', async () => {
    const { dispatch, services } = await createTestDevice();
    await dispatch(setEntitlement(services, 'subscribed'));
    const profileId = await dispatch(addSampleProfile('Mum'));
    await dispatch(deleteProfile(profileId));

    await expect(dispatch(addSampleMedication({ profileId }))).rejects.toMatchObject({
      code: 'recordMissing',
    });
  });
});

import { act, screen } from '@testing-library/react-native';

import { createDoses, createMedicationDraft } from '../../dev/samples/drafts';
import { addSampleMedication } from '../../dev/samples/sampleThunks';
import { saveMedication } from '../../src/features/medications/medicationThunks';
import { createTestDevice } from '../createTestDevice';
import { TODAY } from '../dates';
import { fillField, pressButton, renderApp } from '../renderApp';
import { createSyncedPair, syncInOrder } from '../sync/syncDevices';

describe('a dose change that sync delivers while Review is open', () => {
  it('is saved together with what the user has typed', async () => {
    const doses = createDoses({ morning: 2 });
    const { phone, tablet } = await createSyncedPair();
    const id = await tablet.dispatch(addSampleMedication());
    await syncInOrder(tablet, phone);
    await renderApp(phone.services);
    await pressButton(/^Metformin/);
    await pressButton('More actions');
    await pressButton('Edit medicine');
    await fillField('Name', 'Diabex');

    await act(async () => {
      await tablet.dispatch(
        saveMedication(createMedicationDraft(id, TODAY, { doses, stockUnits: null })),
      );
      await syncInOrder(tablet);
      phone.services.lifecycle.setState('background');
      phone.services.lifecycle.setState('active');
    });
    await screen.findByDisplayValue('2');
    await pressButton('Save');
    await screen.findByText('Diabex saved');

    expect((await createTestDevice(phone.services)).getSummary(id)).toMatchObject({
      medication: { name: 'Diabex' },
      regimen: { doses },
    });
  });
});

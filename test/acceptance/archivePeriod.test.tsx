import { screen } from '@testing-library/react-native';

import { createStockCount } from '../../dev/samples/drafts';
import { setToday } from '../../dev/samples/sampleThunks';
import {
  archiveMedication,
  unarchiveMedication,
} from '../../src/features/medications/medicationThunks';
import { getDay } from '../dates';
import { launchMedicationDetail } from '../launchMedicationDetail';
import { fillField, pressButton, pressControl } from '../renderApp';

describe('the sheet of an archive period', () => {
  beforeEach(async () => {
    await launchMedicationDetail({}, async ({ dispatch, services }, medicationId) => {
      await dispatch(archiveMedication(medicationId));
      dispatch(setToday(services, getDay(5)));
      await dispatch(unarchiveMedication(medicationId, createStockCount(30)));
    });
    await pressControl('tab', 'History');
    await pressButton(/^Archived/);
  });

  it('does not mention a pause', async () => {
    expect(await screen.findByText('When Metformin was archived')).toBeOnTheScreen();
    expect(screen.queryByText(/pause/i)).toBeNull();
  });

  it('requires an end date', async () => {
    await fillField('Last archived day', '');

    await pressButton('Save dates');

    expect(await screen.findByText('Choose a date.')).toBeOnTheScreen();
  });
});

import { fireEvent, screen } from '@testing-library/react-native';

import type { MedicationOptions } from '../../dev/samples/drafts';
import { addSampleMedication } from '../../dev/samples/sampleThunks';
import { PRIMARY_PROFILE_ID } from '../../src/domain/profiles/profile';
import { updateProfile } from '../../src/features/profiles/profileThunks';
import { createTestDevice } from '../createTestDevice';
import { flushPromises, pressButton, pressControl, renderApp } from '../renderApp';

async function openVisitPrep(options: MedicationOptions = {}) {
  const { dispatch, services } = await createTestDevice();
  await dispatch(addSampleMedication({ stockUnits: 18, script: { repeatsLeft: 0 }, ...options }));
  await dispatch(updateProfile(PRIMARY_PROFILE_ID, { fullName: 'Margaret Citizen' }));
  await renderApp(services);
  await pressControl('tab', 'Visit Prep');
  return services;
}

async function chooseAppointmentOnDay20() {
  await pressButton(/^Appointment/);
  fireEvent.press(await screen.findByText('31'));
  await flushPromises();
}

describe('Visit Prep', () => {
  it('lists a script with no repeats under its prescriber, with a book-by date', async () => {
    await openVisitPrep();

    await chooseAppointmentOnDay20();

    expect(screen.getByText('Sun 31 Jan · in 20 days')).toBeOnTheScreen();
    expect(screen.getByText('Dr Example · 1 script')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: /Metformin 500 mg · No repeats left · Book by 22 Jan/ }),
    ).toBeOnTheScreen();
  });

  it('shows the dose of a medication that needs renewal', async () => {
    await openVisitPrep();

    expect(screen.getByText(/^1 tablet in the morning\sNo repeats left/)).toBeOnTheScreen();
  });

  it('flags a book-by date that is before the appointment', async () => {
    await openVisitPrep();

    await chooseAppointmentOnDay20();

    expect(screen.getByText('One book-by date is before your appointment.')).toBeOnTheScreen();
  });

  it('reads "Book now" once the book-by date has passed', async () => {
    await openVisitPrep({ stockUnits: 3 });

    expect(screen.getByText('Book now')).toBeOnTheScreen();
  });

  it('shares the PDF that Export PDF produces', async () => {
    const { files, shareSheet } = await openVisitPrep();

    await pressButton('Export PDF');

    expect(shareSheet.sharedPaths).toEqual(['Medicine-summary-2027-01-11.pdf']);
    expect(files.exportedFiles.get('Medicine-summary-2027-01-11.pdf')).toContain(
      'Metformin 500 mg',
    );
  });

  it('offers the text summary when the PDF fails', async () => {
    const { pdf } = await openVisitPrep();
    jest.spyOn(pdf, 'createPdf').mockRejectedValue(new Error('renderer failed'));

    await pressButton('Export PDF');

    expect(screen.getByText(/Couldn’t make the PDF.*share the summary as text/)).toBeOnTheScreen();
  });

  it('reports a share sheet that fails to open', async () => {
    const { shareSheet } = await openVisitPrep();
    jest.spyOn(shareSheet, 'shareText').mockRejectedValue(new Error('no activity'));

    await pressButton('Share text');

    expect(screen.getByText(/Couldn’t share that/)).toBeOnTheScreen();
  });
});

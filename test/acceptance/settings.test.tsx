import { screen, waitFor } from '@testing-library/react-native';

import { addSampleMedication } from '../../dev/samples/sampleThunks';
import { MAX_DATA_FILE_BYTES } from '../../src/domain/limits';
import { VERSION_1_BACKUP } from '../backups';
import { createTestDevice } from '../createTestDevice';
import { fillField, pressButton, pressControl, renderApp } from '../renderApp';

async function openSettings() {
  const { dispatch, services } = await createTestDevice();
  await dispatch(addSampleMedication({ name: 'Warfarin' }));
  await services.reminders.requestPermission();
  await renderApp(services);
  await pressControl('tab', 'Settings');
  return services;
}

describe('lead days', () => {
  async function saveLeadDays(text: string) {
    await openSettings();
    await pressButton(/^When to reorder/);
    await fillField('Days before', text);
    await pressButton('Save');
  }

  it('move the reorder date on Home', async () => {
    await saveLeadDays('14');
    await pressControl('tab', 'Home');

    expect(screen.getByRole('button', { name: /Warfarin.*Reorder 27 Jan/ })).toBeOnTheScreen();
  });

  it('above the limit get a message that names it', async () => {
    await saveLeadDays('31');

    expect(screen.getByText('Enter a whole number from 1 to 30.')).toBeOnTheScreen();
  });
});

describe('Export all', () => {
  it('reports a backup that cannot be written', async () => {
    const { files } = await openSettings();
    jest.spyOn(files, 'writeExportFile').mockRejectedValue(new Error('disk is full'));

    await pressButton(/^Export all/);
    await pressButton('Save backup file');

    expect(screen.getByText(/Couldn’t write the backup/)).toBeOnTheScreen();
  });
});

describe('Restore from a backup', () => {
  async function chooseFile() {
    await pressButton(/^Restore from a backup/);
    await pressButton('Choose file');
  }

  it('shows what the backup holds before it is confirmed', async () => {
    const { files } = await openSettings();
    files.fileToPick = { name: 'backup.json', text: VERSION_1_BACKUP };

    await chooseFile();

    expect(screen.getByText('Thu 7 Jan · 4 days ago')).toBeOnTheScreen();
    expect(screen.getByText('3 medicines · 3 scripts')).toBeOnTheScreen();
    expect(screen.getByText(/Adds 4 medicines/)).toBeOnTheScreen();
  });

  it('reports a truncated file', async () => {
    const { files } = await openSettings();
    files.fileToPick = { name: 'backup.json', text: VERSION_1_BACKUP.slice(0, 500) };

    await chooseFile();

    expect(screen.getByText(/cut short or damaged/)).toBeOnTheScreen();
  });

  it('deletes its temporary copy of a file that it rejects', async () => {
    const { files } = await openSettings();
    files.fileToPick = { name: 'backup.json', text: VERSION_1_BACKUP.slice(0, 500) };

    await chooseFile();

    expect(files.deletedPaths).toEqual(['picked/backup.json']);
  });

  it('says when a file is not UTF-8', async () => {
    const { files } = await openSettings();
    const text = VERSION_1_BACKUP.replace('"Me"', '"Renée"');
    files.fileToPick = { name: 'backup.json', text, encoding: 'latin1' };

    await chooseFile();

    expect(screen.getByText(/can’t read the text in that file/)).toBeOnTheScreen();
  });

  it('shows no field path for an invalid record', async () => {
    const { files } = await openSettings();
    files.fileToPick = { name: 'backup.json', text: VERSION_1_BACKUP.replace('"Me"', '5') };

    await chooseFile();

    expect(screen.getByText(/That backup is damaged/)).not.toHaveTextContent(/records/);
  });

  it('names the limit for an oversized file', async () => {
    const { files } = await openSettings();
    jest.spyOn(files, 'pickFile').mockResolvedValue({
      path: 'video.mp4',
      name: 'video.mp4',
      sizeBytes: MAX_DATA_FILE_BYTES + 1,
    });

    await chooseFile();

    expect(screen.getByText(/A backup can be up to 75 MB/)).toBeOnTheScreen();
  });

  it('reports a picker that fails', async () => {
    const { files } = await openSettings();
    jest.spyOn(files, 'pickFile').mockRejectedValue(new Error('download failed'));

    await chooseFile();

    expect(screen.getByText(/Couldn’t read that file/)).toBeOnTheScreen();
  });
});

describe('Delete all', () => {
  async function confirmDeletion(keyword: string) {
    await pressButton(/^Delete all/);
    await fillField('Type DELETE to confirm', keyword);
    await pressButton('Delete everything');
  }

  it('opens the empty Home', async () => {
    await openSettings();

    await confirmDeletion('DELETE');

    expect(await screen.findByText('Add your first medicine')).toBeOnTheScreen();
  });

  it('claims only this phone when it has no record of the cloud copy', async () => {
    const { sync } = await openSettings();
    sync.drive.writeFile('daysworth-1f.sync', new Uint8Array(1));

    await confirmDeletion('DELETE');

    expect(await screen.findByText('Everything on this phone has been deleted.')).toBeOnTheScreen();
  });

  it('cancels the reminders', async () => {
    const { reminders } = await openSettings();
    await waitFor(() => expect(reminders.scheduledItems).not.toEqual([]));

    await confirmDeletion('DELETE');
    await screen.findByText('Add your first medicine');

    expect(reminders.scheduledItems).toEqual([]);
  });

  it('clears the snapshot of the system widgets', async () => {
    const { systemWidgets } = await openSettings();
    await waitFor(() => expect(systemWidgets.snapshot).not.toBeNull());

    await confirmDeletion('DELETE');
    await screen.findByText('Add your first medicine');

    expect(systemWidgets.snapshot).toBeNull();
  });

  it('asks for the keyword when another word is typed', async () => {
    await openSettings();

    await confirmDeletion('yes');

    expect(screen.getByText('Type DELETE in capitals first.')).toBeOnTheScreen();
  });

  it('deletes nothing without the keyword', async () => {
    const { sql } = await openSettings();
    const deleteDatabase = jest.spyOn(sql, 'deleteDatabase');

    await confirmDeletion('yes');

    expect(deleteDatabase).not.toHaveBeenCalled();
  });
});

import { Platform } from 'react-native';
import Share from 'react-native-share';

import { createShareSheetService } from './createShareSheetService';

jest.mock('react-native-share', () => ({ open: jest.fn(async () => ({ success: true })) }));

const shareSheet = createShareSheetService();

it('shares text without failing on cancel', async () => {
  await shareSheet.shareText('GP summary', 'Two scripts to renew');

  expect(Share.open).toHaveBeenLastCalledWith({
    title: 'GP summary',
    subject: 'GP summary',
    message: 'Two scripts to renew',
    failOnCancel: false,
  });
});

it('shares one file as a percent-encoded url', async () => {
  await shareSheet.shareFiles('GP summary', ['/cache/exports/Zoë #1.pdf']);

  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({ url: 'file:///cache/exports/Zo%C3%AB%20%231.pdf' }),
  );
});

it('shares several files as urls', async () => {
  await shareSheet.shareFiles('Backup', ['/cache/a.json', '/cache/b.pdf']);

  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({ urls: ['file:///cache/a.json', 'file:///cache/b.pdf'] }),
  );
});

it('resolves shareFiles with false when the user cancels', async () => {
  jest.mocked(Share.open).mockResolvedValueOnce({ success: false, message: '' });

  await expect(shareSheet.shareFiles('Title', ['/a.json'])).resolves.toBe(false);
});

it.each([
  ['ios', true],
  ['android', false],
] as const)('on %s has isDeliveryReported %s', (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(createShareSheetService().isDeliveryReported).toBe(expected);
});

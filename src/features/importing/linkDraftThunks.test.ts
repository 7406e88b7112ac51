import { queueClipboardLinks } from './linkDraftThunks';
import { applyFakeOption } from '../../../dev/preview/fakeOptions';
import { NEXT_REPEATS } from '../../../dev/samples/sampleLinks';
import { addSampleMedication } from '../../../dev/samples/sampleThunks';
import { createTestDevice, type TestDevice } from '../../../test/createTestDevice';

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
});

describe('queueClipboardLinks', () => {
  it('resolves with a draft of each link that is not saved yet', async () => {
    const [savedCode, ...newCodes] = NEXT_REPEATS.map(({ code }) => code);
    await device.dispatch(addSampleMedication({ script: { code: savedCode } }));
    device.services.clipboard.sampleName = 'nextRepeats';

    const drafts = await device.dispatch(queueClipboardLinks());

    expect(drafts.map(({ code }) => code)).toEqual(newCodes);
  });

  it.each([
    ['clipboard.sampleName', 'empty', 'There is nothing to paste'],
    ['clipboard.sampleName', 'unrelatedMessage', 'No eScript link found'],
    ['clipboard.readText', 'reject', 'Couldn’t paste'],
  ])('shows an error when %s is %s', async (name, value, expectedMessage) => {
    applyFakeOption(device.services, name, value);

    await device.dispatch(queueClipboardLinks());

    expect(device.getState().toast?.message).toContain(expectedMessage);
  });
});

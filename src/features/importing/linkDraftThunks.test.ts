import { selectLinkDrafts } from './linkDraftSelectors';
import { queueClipboardLinks, queueLinksInText } from './linkDraftThunks';
import { applyFakeOption } from '../../../dev/preview/fakeOptions';
import { createSampleLink, NEXT_REPEATS } from '../../../dev/samples/sampleLinks';
import { addSampleMedication } from '../../../dev/samples/sampleThunks';
import { createTestDevice, type TestDevice } from '../../../test/createTestDevice';
import { recordCodeCheck } from '../scripts/scriptThunks';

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

describe('queueLinksInText with a code that is known to be cancelled', () => {
  const cancelledCode = NEXT_REPEATS[0]!.code;
  const cancelledLink = createSampleLink(cancelledCode);

  beforeEach(() => device.dispatch(recordCodeCheck(cancelledCode, 'cancelled')));

  it('saves no draft', async () => {
    await device.dispatch(queueLinksInText(cancelledLink));

    expect(selectLinkDrafts(device.getState())).toEqual([]);
  });

  it('gives the status in a toast', async () => {
    await device.dispatch(queueLinksInText(cancelledLink));

    expect(device.getState().toast?.message).toContain('this script was cancelled');
  });

  it('still queues the other links', async () => {
    const { code } = NEXT_REPEATS[1]!;

    const drafts = await device.dispatch(
      queueLinksInText(`${cancelledLink} ${createSampleLink(code)}`),
    );

    expect(drafts).toMatchObject([{ code }]);
  });
});

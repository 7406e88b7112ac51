import { listRepeatChanges } from './listRepeatChanges';
import { listSelectedRows, type RepeatNotice, type RepeatRow } from './repeatRow';
import {
  addSampleMedication,
  addSampleProfile,
  setEntitlement,
} from '../../../dev/samples/sampleThunks';
import { createTestDevice, type TestDevice } from '../../../test/createTestDevice';
import { getDay, TODAY } from '../../../test/dates';
import {
  addAtorvastatin,
  getItemCode,
  type ItemOptions,
  listRows,
  queueItems,
  SAVED_CODE,
} from '../../../test/repeatItems';
import { toQuantity } from '../../domain/quantity/quantity';
import { formatDate } from '../../shared/format/formatDate';
import { archiveMedication } from '../medications/medicationThunks';
import { recordCodeCheck } from '../scripts/scriptThunks';

let device: TestDevice;
let medicationId: string;

async function buildRows(...scripts: ItemOptions[]): Promise<RepeatRow[]> {
  return listRows(device, await queueItems(device, scripts));
}

async function addOtherProfile(): Promise<void> {
  await device.dispatch(setEntitlement(device.services, 'subscribed'));
  await device.dispatch(addSampleProfile('Mum'));
}

beforeEach(async () => {
  device = await createTestDevice();
  medicationId = await addAtorvastatin(device);
});

describe('a matched script', () => {
  it('is selected when it is the next repeat', async () => {
    expect(await buildRows({})).toMatchObject([
      { isSelected: true, mode: 'replace', modeOptions: [] },
    ]);
  });

  it.each<[RepeatNotice, ItemOptions]>([
    ['expired', { scriptDate: getDay(-366), expiryDate: getDay(-1) }],
    ['codeless', { code: undefined }],
    ['earlierSupply', { repeatsLeft: 4 }],
    ['older', { repeatsLeft: 5, scriptDate: getDay(-300), expiryDate: getDay(65) }],
  ])('is not selected with notice %s', async (notice, options) => {
    expect(await buildRows(options)).toMatchObject([
      { notice, isSelected: false, mode: 'keepCurrent' },
    ]);
  });

  it('is not selected when its status is unknown', async () => {
    await device.dispatch(recordCodeCheck(getItemCode(0), 'unknown'));

    expect(await buildRows({})).toMatchObject([{ notice: 'unconfirmed', isSelected: false }]);
  });

  it('is not selected on a read-only profile', async () => {
    await addOtherProfile();
    await device.dispatch(addSampleMedication());
    await device.dispatch(setEntitlement(device.services, 'free'));

    const rows = await buildRows({ name: 'Metformin', strength: '500 mg' });

    expect(rows).toMatchObject([{ notice: 'readOnly', isSelected: false }]);
  });

  it('offers keepBoth when it is another prescription', async () => {
    const rows = await buildRows({ scriptDate: TODAY, expiryDate: getDay(365) });

    expect(rows).toMatchObject([{ modeOptions: ['replace', 'keepBoth'] }]);
  });

  it('cannot be selected once its code is unusable', async () => {
    const items = await queueItems(device, [{ answers: { isSelected: true } }]);

    await device.dispatch(recordCodeCheck(getItemCode(0), 'cancelled'));

    expect(listRows(device, items)).toMatchObject([{ kind: 'unusable' }]);
  });

  it('is skipped once another route has saved its code', async () => {
    const items = await queueItems(device, [{ code: SAVED_CODE }]);

    expect(listRows(device, items)).toMatchObject([{ kind: 'alreadySaved' }]);
  });

  it('needs a count for an archived medication', async () => {
    await device.dispatch(archiveMedication(medicationId));

    expect(await buildRows({})).toMatchObject([{ kind: 'incomplete', missingInput: 'count' }]);
  });

  it('needs details when the repeats of another prescription are unread', async () => {
    const rows = await buildRows({ repeatsLeft: undefined, expiryDate: getDay(300) });

    expect(rows).toMatchObject([{ kind: 'incomplete', missingInput: 'details' }]);
  });
});

describe('an uncertain match', () => {
  it.each<[string, ItemOptions]>([
    ['name', { name: 'Samplex' }],
    ['prescriber', { prescriber: 'Dr Sample' }],
    ['release form', { name: 'Atorvastatin XR' }],
  ])('offers the medication that differs in its %s', async (_field, options) => {
    expect(await buildRows(options)).toMatchObject([
      { kind: 'unmatched', candidates: [{ summary: { medication: { id: medicationId } } }] },
    ]);
  });

  it('does not offer another strength', async () => {
    expect(await buildRows({ strength: '80 mg' })).toMatchObject([
      { kind: 'unmatched', candidates: [] },
    ]);
  });

  it('offers both when two profiles have the medication', async () => {
    await addOtherProfile();
    await addAtorvastatin(device, { script: { code: null } });

    expect(await buildRows({})).toMatchObject([{ kind: 'unmatched', candidates: [{}, {}] }]);
  });
});

describe('the changes of a row', () => {
  it('are empty for the next repeat', async () => {
    const [row] = listSelectedRows(await buildRows({}));

    expect(listRepeatChanges(row!, TODAY)).toEqual([]);
  });

  it('name a new expiry date and quantity', async () => {
    const [row] = listSelectedRows(
      await buildRows({ expiryDate: getDay(300), quantity: toQuantity(60) }),
    );

    expect(listRepeatChanges(row!, TODAY)).toEqual([
      `Script expires ${formatDate(getDay(300), TODAY)}`,
      '60 tablets each supply',
    ]);
  });
});

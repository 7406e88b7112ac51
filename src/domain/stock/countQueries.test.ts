import { listPackSlots } from './countQueries';
import { createDoses } from '../../../dev/samples/drafts';
import { addSampleMedication } from '../../../dev/samples/sampleThunks';
import { createFilledBoxDevice } from '../../../test/createBoxDevice';
import { createTestDevice } from '../../../test/createTestDevice';
import { getDay, TODAY } from '../../../test/dates';
import { createPause, createSummary } from '../../../test/factories';
import { archiveMedication } from '../../features/medications/medicationThunks';

const doses = createDoses({ morning: 1, bedtime: 1 });

describe('listPackSlots', () => {
  it('omits a slot that the box holds', async () => {
    const device = await createFilledBoxDevice({ doses }, { slots: ['morning'] });

    expect(listPackSlots(device.getSummary(device.medicationId), TODAY)).toEqual(['bedtime']);
  });

  it('returns every slot on the day before a filled box starts', async () => {
    const device = await createFilledBoxDevice({ doses }, { startDate: getDay(1) });

    expect(listPackSlots(device.getSummary(device.medicationId), TODAY)).toEqual([
      'morning',
      'bedtime',
    ]);
  });

  it('returns no slot on a paused day', () => {
    expect(
      listPackSlots(createSummary({ extraRecords: { pauses: [createPause()] } }), TODAY),
    ).toEqual([]);
  });

  it('returns the slots that an archived medication has once restored', async () => {
    const { dispatch, getSummary } = await createTestDevice();
    const id = await dispatch(addSampleMedication());
    await dispatch(archiveMedication(id));

    expect(listPackSlots(getSummary(id), TODAY)).toEqual(['morning']);
  });
});

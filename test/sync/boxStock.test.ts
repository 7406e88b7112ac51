import { createSyncedPair, syncInOrder } from './syncDevices';
import { fillSampleBox, setUpSampleBox } from '../../dev/samples/boxThunks';
import { createMedicationDraft, createStockCount } from '../../dev/samples/drafts';
import { addSampleMedication, recountSampleStock } from '../../dev/samples/sampleThunks';
import { applyStrengthChange } from '../../src/domain/medications/strengthEdit';
import { toQuantity } from '../../src/domain/quantity/quantity';
import { saveMedication } from '../../src/features/medications/medicationThunks';
import type { TestDevice } from '../createTestDevice';
import { TODAY } from '../dates';

describe('the stock of a medication that an unsynced device has boxed', () => {
  let phone: TestDevice;
  let tablet: TestDevice;
  let id: string;

  beforeEach(async () => {
    ({ phone, tablet } = await createSyncedPair());
    id = await phone.dispatch(addSampleMedication({ strength: '5 mg' }));
    await phone.dispatch(setUpSampleBox());
    await syncInOrder(phone, tablet);
    await phone.dispatch(fillSampleBox({ takenSlots: ['morning'] }));
    tablet.services.clock.setDate(TODAY, '18:00');
  });

  it('keeps the packs that were counted after the morning dose', async () => {
    await tablet.dispatch(recountSampleStock(id, 23, { takenSlots: ['morning'] }));

    await syncInOrder(phone, tablet, phone);

    expect(phone.getSummary(id)).toMatchObject({
      packQuantity: toQuantity(23),
      boxedQuantity: toQuantity(6),
    });
  });

  it('omits those cells from the count of a new strength', async () => {
    const draft = createMedicationDraft(id, TODAY, { strength: '10 mg' });
    const strengthChange = { previousStrength: '5 mg', strength: '10 mg' };
    await tablet.dispatch(
      saveMedication(applyStrengthChange(draft, strengthChange, createStockCount(12))),
    );

    await syncInOrder(phone, tablet, phone);

    expect(phone.getSummary(id)).toMatchObject({ totalQuantity: toQuantity(12), boxedQuantity: 0 });
  });
});

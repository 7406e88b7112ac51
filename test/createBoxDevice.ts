import { getNextStep } from './boxFactories';
import { createTestDevice } from './createTestDevice';
import { fillSampleBox, type FillSessionAnswers, setUpSampleBox } from '../dev/samples/boxThunks';
import { createMedicationDraft, type MedicationOptions } from '../dev/samples/drafts';
import { addSampleMedication } from '../dev/samples/sampleThunks';
import type { BoxLayout } from '../src/domain/box/box';
import { chooseFill } from '../src/domain/box/fillOptions';
import { PRIMARY_PROFILE_ID } from '../src/domain/profiles/profile';
import { toUnits } from '../src/domain/quantity/quantity';
import type { Dose } from '../src/domain/schedules/schedule';
import { requireBoxModel } from '../src/features/box/boxSelectors';
import { confirmFillStep } from '../src/features/box/fillThunks';
import { saveMedication } from '../src/features/medications/medicationThunks';

/** A test device with one medication and an unfilled box. */
export async function createBoxDevice(
  options: MedicationOptions = {},
  layout: Partial<BoxLayout> = {},
) {
  const device = await createTestDevice();
  const { dispatch, getState, getSummary } = device;
  const medicationId = await dispatch(addSampleMedication(options));
  await dispatch(setUpSampleBox(layout));
  const getModel = () => requireBoxModel(getState(), PRIMARY_PROFILE_ID);

  return {
    ...device,
    medicationId,
    getModel,
    fillBox: (answers?: FillSessionAnswers) => dispatch(fillSampleBox(answers)),
    confirmNextStep: () =>
      dispatch(confirmFillStep(chooseFill(getModel()), getNextStep(getModel()))),
    changeDoses: (doses: Dose[]) =>
      dispatch(
        saveMedication(
          createMedicationDraft(medicationId, getModel().today, {
            ...options,
            doses,
            stockUnits: null,
          }),
        ),
      ),
    /** In whole units. */
    getStock() {
      const { packQuantity, boxedQuantity } = getSummary(medicationId);
      return { packs: toUnits(packQuantity), box: toUnits(boxedQuantity) };
    },
  };
}

/** As `createBoxDevice`, with the box filled on `TODAY`. */
export async function createFilledBoxDevice(...options: Parameters<typeof createBoxDevice>) {
  const device = await createBoxDevice(...options);
  await device.fillBox();
  return device;
}

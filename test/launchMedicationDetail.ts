import { createTestDevice, type TestDevice } from './createTestDevice';
import { pressButton, renderApp } from './renderApp';
import type { MedicationOptions } from '../dev/samples/drafts';
import { addSampleMedication } from '../dev/samples/sampleThunks';

/** Saves Metformin, runs `prepareData`, launches the app and opens the medication detail screen. */
export async function launchMedicationDetail(
  options: MedicationOptions,
  prepareData?: (device: TestDevice, medicationId: string) => unknown,
): Promise<TestDevice['services']> {
  const device = await createTestDevice();
  const medicationId = await device.dispatch(addSampleMedication(options));
  await prepareData?.(device, medicationId);
  await renderApp(device.services);
  await pressButton(/^Metformin/);
  return device.services;
}

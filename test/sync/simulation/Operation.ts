import type { Pharmacy } from './Pharmacy';
import type { Fact, ReferenceModel } from './ReferenceModel';
import type { MedicationSummary } from '../../../src/domain/medications/summarizeMedication';
import type { TestDevice } from '../../createTestDevice';

export type OperationContext = {
  device: TestDevice;
  /** What `device` should show. An operation tells both the device and the model what happened. */
  model: ReferenceModel;
  pharmacy: Pharmacy;
  /** One of the medications that the device has. */
  medication: Fact;
  summary: MedicationSummary;
  /** Makes a seeded choice. The result is undefined if `items` is empty. */
  chooseItem: <Item>(items: readonly Item[]) => Item | undefined;
};

/** One thing that a user does on one device. */
export type Operation = (context: OperationContext) => Promise<unknown>;

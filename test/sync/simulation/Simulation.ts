import { createCipheriv } from 'node:crypto';

import { expectDeviceToMatchModel } from './expectDeviceToMatchModel';
import { FIELD_OPERATIONS } from './fieldOperations';
import { addMedication, MEDICATION_OPERATIONS } from './medicationOperations';
import { Pharmacy } from './Pharmacy';
import { type Fact, ReferenceModel } from './ReferenceModel';
import { SCRIPT_OPERATIONS } from './scriptOperations';
import { setEntitlement } from '../../../dev/samples/sampleThunks';
import { toLocalInstant } from '../../../src/domain/calendar/calendarDate';
import { PRIMARY_PROFILE_ID } from '../../../src/domain/profiles/profile';
import type { RandomService } from '../../../src/services/RandomService';
import { createTestDevice, createTestServices, type TestDevice } from '../../createTestDevice';
import { getDay } from '../../dates';
import { enableTestSync, joinTestSync, syncInOrder } from '../syncDevices';

const OPERATIONS = { ...FIELD_OPERATIONS, ...MEDICATION_OPERATIONS, ...SCRIPT_OPERATIONS };
const STEP_DURATION_MS = 20 * 60_000;
const PRIMARY_PROFILE: Fact = { kind: 'profile', owner: null, id: PRIMARY_PROFILE_ID };

export type StepName = keyof typeof OPERATIONS | 'runSync' | 'toggleOffline';
export type Step = {
  name: StepName;
  deviceIndex: number;
  medicationIndex: number;
  itemIndex: number;
};

/** A device, the model of what it knows, and the model of what its file on the drive holds. */
type Replica = { device: TestDevice; model: ReferenceModel; fileModel: ReferenceModel };

function createSeededRandom(seed: number): RandomService {
  const keystream = createCipheriv('aes-128-ctr', Buffer.alloc(16, `${seed},`), Buffer.alloc(16));
  return { getRandomBytes: byteCount => new Uint8Array(keystream.update(Buffer.alloc(byteCount))) };
}

/** Real stores and databases that share one drive. Each step is checked against a reference model. */
export class Simulation {
  private readonly replicas: Replica[] = [];
  private readonly pharmacy = new Pharmacy();
  private readonly random: RandomService;
  private elapsedMs = 0;

  constructor(seed: number) {
    this.random = createSeededRandom(seed);
  }

  listDevices(): TestDevice[] {
    return this.replicas.map(replica => replica.device);
  }

  /** The first device starts with one medication, and each later one joins it. */
  async addDevice(clockOffsetDays: number): Promise<void> {
    const services = await createTestServices();
    const startMs = toLocalInstant(getDay(clockOffsetDays), '12:00').getTime();
    services.clock.getNow = () => new Date(startMs + this.elapsedMs);
    Object.assign(services.random, this.random);
    const device = await createTestDevice(services);
    await device.dispatch(setEntitlement(services, 'subscribed'));

    const replica = { device, model: new ReferenceModel(), fileModel: new ReferenceModel() };
    replica.model.addFact(PRIMARY_PROFILE);
    const [firstDevice] = this.listDevices();
    if (firstDevice) {
      await joinTestSync(device, firstDevice);
    } else {
      await addMedication({ ...replica, pharmacy: this.pharmacy }, PRIMARY_PROFILE);
      await enableTestSync(device);
    }
    this.replicas.push(replica);
    await this.syncReplica(replica);
  }

  async runStep({ name, deviceIndex, medicationIndex, itemIndex }: Step): Promise<void> {
    this.elapsedMs += STEP_DURATION_MS;
    const replica = this.replicas[deviceIndex]!;
    const { device, model } = replica;
    const context = { device, model, pharmacy: this.pharmacy };
    const medications = model.listFacts('medication');
    const medication = medications[medicationIndex % medications.length];

    if (name === 'runSync') {
      await this.syncReplica(replica);
    } else if (name === 'toggleOffline') {
      const { sync } = device.services;
      sync.driveState = sync.driveState === 'available' ? 'unavailable' : 'available';
    } else if (medication) {
      await OPERATIONS[name]({
        ...context,
        medication,
        summary: device.getSummary(medication.id!),
        chooseItem: items => items[itemIndex % items.length],
      });
    } else {
      await addMedication(context, PRIMARY_PROFILE);
    }
    expectDeviceToMatchModel(device, model);
  }

  /**
   * Brings every device online and syncs each three times: to upload, to read the rest, and to read
   * the corrections that `reconcileRecords` wrote during the second round.
   */
  async syncAllDevices(): Promise<void> {
    for (const replica of [...this.replicas, ...this.replicas, ...this.replicas]) {
      replica.device.services.sync.driveState = 'available';
      await this.syncReplica(replica);
      expectDeviceToMatchModel(replica.device, replica.model);
    }
  }

  /** sql.js keeps each database in WebAssembly memory, which is not garbage collected. */
  async closeDatabases(): Promise<void> {
    await Promise.all(this.listDevices().map(device => device.services.sql.deleteDatabase()));
  }

  private async syncReplica({ device, model, fileModel }: Replica): Promise<void> {
    await syncInOrder(device);
    if (device.services.sync.driveState === 'available') {
      this.replicas.forEach(replica => model.mergeModel(replica.fileModel));
      model.removeOrphans();
      fileModel.mergeModel(model);
    }
  }
}

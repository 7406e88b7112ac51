import { damageRows } from './damageRows';
import { addSampleMedication, recountSampleStock } from '../../dev/samples/sampleThunks';
import { confirmDose } from '../../src/features/damage/damageThunks';
import { createTestDevice, type TestDevice } from '../createTestDevice';
import { runRebuilds, startNotifyingDevice } from '../rebuilds';

let device: TestDevice;
let medicationId: string;

const getWidgets = () => device.services.systemWidgets.snapshot?.entries[0]?.contents;
const listNotificationBodies = () =>
  device.services.reminders.scheduledItems.map(({ body }) => body);

const CHECK_BODY = 'A medicine’s numbers need checking.';

beforeEach(async () => {
  const { dispatch, services } = await createTestDevice();
  medicationId = await dispatch(addSampleMedication({ stockUnits: 90 }));
  await damageRows(services, 'schedules');
  jest.useFakeTimers({ advanceTimers: true });
  device = await startNotifyingDevice(services);
});

afterEach(() => jest.useRealTimers());

describe('a medication that has lost its schedule', () => {
  it('gets a reminder to check it', () => {
    expect(listNotificationBodies()[0]).toBe(CHECK_BODY);
  });

  it.each(['nextRunOut', 'coveredUntil', 'pharmacyRun'] as const)(
    'makes the %s widget ask for a check',
    kind => {
      expect(getWidgets()?.[kind]).toMatchObject({
        value: 'Check',
        tone: 'warning',
        url: `daysworth://medication/${medicationId}`,
      });
    },
  );

  it('does not hide the imminent run-out of another medication', async () => {
    await device.dispatch(addSampleMedication({ name: 'Warfarin', stockUnits: 2 }));
    await runRebuilds();

    expect(getWidgets()?.nextRunOut).toMatchObject({
      value: 'In 2 days',
      rows: [
        { label: 'Metformin', value: 'Check' },
        { label: 'Warfarin', value: 'In 2 days' },
      ],
    });
  });

  it('loses its reminder with the last check', async () => {
    await device.dispatch(recountSampleStock(medicationId, 90));
    await runRebuilds();

    await device.dispatch(confirmDose(medicationId));
    await runRebuilds();

    expect(listNotificationBodies()).not.toContain(CHECK_BODY);
  });
});

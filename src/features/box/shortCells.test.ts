import { createDoses } from '../../../dev/samples/drafts';
import { createFilledBoxDevice } from '../../../test/createBoxDevice';
import { getDay } from '../../../test/dates';
import { listReminderItems } from '../../domain/reminders/listReminderItems';
import { buildSystemWidgetSnapshot } from '../systemWidgets/buildSystemWidgetSnapshot';

/** A filled 28-day box whose dose rises to 2 after 7 days, with `packUnits` left in the packs. */
async function createRaisedDoseDevice(packUnits: number) {
  const device = await createFilledBoxDevice({ stockUnits: 28 + packUnits }, { lengthDays: 28 });
  const today = getDay(7);
  device.setDate(today);
  await device.changeDoses(createDoses({ morning: 2 }));
  const listSummaries = () => [device.getSummary(device.medicationId)];
  return {
    ...device,
    listItems: () => listReminderItems(listSummaries(), today),
    getWidgets: (dayOffset: number) =>
      buildSystemWidgetSnapshot({
        summaries: listSummaries(),
        profiles: [],
        today,
        isLockEnabled: false,
      }).entries.find(({ date }) => date === getDay(dayOffset))?.contents,
  };
}

describe('cells that 5 tablets in the packs complete for 5 days', () => {
  it('have a reorder reminder the lead days before the first short dose', async () => {
    const device = await createRaisedDoseDevice(5);

    expect(device.listItems().find(item => item.type === 'reorder')?.date).toBe(getDay(5));
  });

  it.each([
    [11, 'In 9 days'],
    [12, 'Doses short'],
    [19, 'Doses short'],
    [20, 'Now'],
  ])('give the run-out widget of day %i the value "%s"', async (dayOffset, value) => {
    const device = await createRaisedDoseDevice(5);

    expect(device.getWidgets(dayOffset)?.nextRunOut).toMatchObject({ value, tone: 'danger' });
  });
});

describe('cells that empty packs cannot complete', () => {
  it('replace the date of the covered-until widget', async () => {
    const device = await createRaisedDoseDevice(0);

    expect(device.getWidgets(7)?.coveredUntil).toMatchObject({
      value: 'Doses short',
      tone: 'danger',
    });
  });
});

describe('cells that hold less than the dose, with enough in the packs', () => {
  it('have a reminder', async () => {
    const device = await createRaisedDoseDevice(100);

    expect(device.listItems().map(item => item.reason)).toContain('boxDifference');
  });

  it('have no reminder after the update', async () => {
    const device = await createRaisedDoseDevice(100);

    await device.fillBox();

    expect(device.listItems().map(item => item.reason)).not.toContain('boxDifference');
  });

  it('leave the reorder date at the lead days before the run-out', async () => {
    const device = await createRaisedDoseDevice(21);

    expect(device.getSummary(device.medicationId).forecast).toMatchObject({
      runOutDate: getDay(28),
      reorderDate: getDay(21),
    });
  });

  it.each([
    [7, 'Check the compartments'],
    [27, 'Check the compartments'],
    [28, 'Mon 8 Feb'],
  ])('give the box widget of day %i the caption "%s"', async (dayOffset, caption) => {
    const device = await createRaisedDoseDevice(100);

    expect(device.getWidgets(dayOffset)?.box).toMatchObject({ caption, tone: 'warning' });
  });
});

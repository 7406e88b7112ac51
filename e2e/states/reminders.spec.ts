import { defineState } from '../defineState';
import { expectText, openPreview, openTab, pressButton } from '../preview';
import { addFirstMedication } from '../reminderSteps';

defineState('reminders-prompt', async page => {
  await addFirstMedication(page);
  await expectText(page, 'Know before you run out');
});

defineState('reminders-denied', async page => {
  await openPreview(page, { scenario: 'freeLimit', 'reminders.permissionState': 'denied' });
  await openTab(page, 'Settings');
  await expectText(page, 'Notifications are off');
});

defineState('reminders-inexact', async page => {
  await openPreview(page, { scenario: 'freeLimit', 'reminders.isExactAlarmAllowed': 'false' });
  await openTab(page, 'Settings');
  await expectText(page, 'Reminders may arrive late');
});

defineState('reminders-failed', async page => {
  await openPreview(page, { scenario: 'freeLimit', 'reminders.schedule': 'reject' });
  await expectText(page, 'Reminders couldn’t be set');
});

defineState('reminders-time', async page => {
  await openPreview(page, { scenario: 'freeLimit' });
  await openTab(page, 'Settings');
  await pressButton(page, /^Reminder time/);
  await expectText(page, 'Reminders make no sound when your phone is on silent');
});

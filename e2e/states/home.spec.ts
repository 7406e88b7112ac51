import { defineState } from '../defineState';
import { expectText, fillField, openPreview, pressButton } from '../preview';

defineState('home-loading', async page => {
  await openPreview(page, { scenario: 'empty', 'sql.selectRows': 'hang' });
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
});

defineState('home-empty', async page => {
  await openPreview(page, { scenario: 'empty' });
  await expectText(page, 'Add your first medicine');
});

defineState('home-filled', async page => {
  await openPreview(page, { scenario: 'freeLimit' });
  await expectText(page, 'Needs attention');
});

defineState('home-carer', async page => {
  await openPreview(page, { scenario: 'subscribedCarer' });
  await expectText(page, 'Needs attention');
});

defineState('home-long-names', async page => {
  await openPreview(page, { scenario: 'threeLongNames' });
  await page.getByTestId('medication-row').first().scrollIntoViewIfNeeded();
});

defineState('home-tasks', async page => {
  await openPreview(page, { scenario: 'subscribedCarer' });
  await openPreview(page, { today: '2027-01-14', 'reminders.schedule': 'reject' });
  await expectText(page, 'Reminders couldn’t be set');
});

defineState('home-avatar', async page => {
  await openPreview(page, { scenario: 'freeLimit' });
  await pressButton(page, /^Metformin/);
  await pressButton(page, 'More actions');
  await pressButton(page, /^Colour and shape/);
  await page.getByRole('radio', { name: 'Brown' }).click();
});

defineState('home-search-no-match', async page => {
  await openPreview(page, { scenario: 'subscribedCarer' });
  await pressButton(page, 'Search medicines');
  await fillField(page, 'Search medicines', 'Aspirin');
  await expectText(page, 'No match');
});

defineState('home-archive', async page => {
  await openPreview(page, { scenario: 'subscribedCarer' });
  await pressButton(page, /^Archived/);
  await expectText(page, 'Pantoprazole');
});

defineState('home-out-of-stock', async page => {
  await openPreview(page, { scenario: 'freeLimit' });
  await openPreview(page, { today: '2027-01-17' });
  await expectText(page, 'Ran out 15 Jan, by our count');
});

defineState('home-as-needed', async page => {
  await openPreview(page, { scenario: 'subscribedCarer' });
  await page.getByRole('button', { name: /^Used one/ }).scrollIntoViewIfNeeded();
});

defineState('home-paused', async page => {
  await openPreview(page, { scenario: 'freeLimit' });
  await pressButton(page, /^Pause all medicines/);
  await pressButton(page, 'Save pause');
  await page.getByRole('button', { name: 'Resume' }).scrollIntoViewIfNeeded();
});

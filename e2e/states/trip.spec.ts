import { defineState } from '../defineState';
import { expectText, openPreview, pressButton } from '../preview';

defineState('trip-no-dates', async page => {
  await openPreview(page, { scenario: 'freeLimit' });
  await pressButton(page, /^Plan a trip/);
});

defineState('trip-short', async page => {
  await openPreview(page, { scenario: 'subscribedCarer' });
  await pressButton(page, /^Plan a trip/);
  await pressButton(page, /^Leaving/);
  await pressButton(page, '25');
  await pressButton(page, /^Back home/);
  await pressButton(page, 'Next');
  await pressButton(page, '7');
  await expectText(page, 'will be short');
});

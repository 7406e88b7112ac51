import { defineState } from '../defineState';
import { chooseOption } from '../medicationSteps';
import { expectText, openPreview, pressButton } from '../preview';

defineState('trip-no-dates', async page => {
  await openPreview(page, { scenario: 'freeLimit' });
  await pressButton(page, /^Plan a trip/);
});

defineState('trip-short', async page => {
  await openPreview(page, { scenario: 'subscribedCarer' });
  await pressButton(page, /^Plan a trip/);
  await pressButton(page, /^Leaving/);
  await chooseOption(page, 'Monday 25 January');
  await pressButton(page, /^Back home/);
  await pressButton(page, 'Next month');
  await chooseOption(page, 'Sunday 7 February');
  await expectText(page, 'will be short');
});

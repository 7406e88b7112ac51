import { createDoses } from '../../dev/samples/drafts';
import { expectText, openBoxTab } from '../boxScreens';
import { createBoxDevice } from '../createBoxDevice';
import { getDay } from '../dates';
import { doubleTapButton, fillField, pressButton, pressControl } from '../renderApp';

describe('a fill on the day before the box starts, with today’s doses ticked', () => {
  beforeEach(async () => {
    const options = { doses: createDoses({ morning: 0.5, evening: 1 }), stockUnits: 40 };
    await openBoxTab((await createBoxDevice(options, { startDate: getDay(1) })).services);
    await pressButton('Start guided fill');
    await pressControl('checkbox', 'Morning');
    await pressControl('checkbox', 'Evening');
    await pressButton('Start');
  });

  it('reaches a recount that expects 28, even after a double tap on Finish', async () => {
    await doubleTapButton('Finish', 'Skip recount');

    await expectText('Daysworth expects 28 tablets');
  });

  it('offers the same recount later on the Box tab', async () => {
    await pressButton('Finish');
    await pressButton('Skip recount');
    await pressButton('Done');

    await pressButton(/^Recount/);

    await expectText('Daysworth expects 28 tablets');
  });
});

describe('5 tablets for 7 cells, with a dose still due tonight', () => {
  beforeEach(async () => {
    const options = { doses: createDoses({ bedtime: 1 }), stockUnits: 5 };
    await openBoxTab((await createBoxDevice(options, { startDate: getDay(1) })).services);
  });

  it('show both shortfalls in the banner', async () => {
    await expectText('Metformin is 2 tablets short. After tonight’s dose, you will be 3 short.');
  });

  it('show both shortfalls in Readiness', async () => {
    await pressButton(/^Fill day is tomorrow/);

    await expectText('2 tablets short');
    await expectText('After tonight’s dose, you will be 3 short.');
  });
});

describe('Packs to gather', () => {
  it('asks for a missing pack size', async () => {
    await openBoxTab((await createBoxDevice()).services);
    await pressButton(/^Fill day is today/);

    await pressButton(/Add the pack size/);
    await fillField('Pack size', '5');
    await pressButton('Save');

    await expectText('2 packs');
  });
});

describe('Not in the box', () => {
  it('shows the dose of a slot that the box lacks', async () => {
    const doses = createDoses({ morning: 1, evening: 2 });

    await openBoxTab((await createBoxDevice({ doses }, { slots: ['morning'] })).services);

    await expectText(/^2 .*evening · Evening doses have no compartment/);
  });
});

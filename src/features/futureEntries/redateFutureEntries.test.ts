import { selectFutureEntries } from './futureEntrySelectors';
import { redateFutureEntries } from './redateFutureEntries';
import { fillSampleBox, setUpSampleBox } from '../../../dev/samples/boxThunks';
import {
  addSampleMedication,
  addSampleScript,
  recordSamplePickup,
  recountSampleStock,
} from '../../../dev/samples/sampleThunks';
import { createTestDevice, type TestDevice } from '../../../test/createTestDevice';
import { getDay, TODAY } from '../../../test/dates';
import type { CalendarDate } from '../../domain/calendar/calendarDate';
import { PRIMARY_PROFILE_ID } from '../../domain/profiles/profile';
import { toQuantity } from '../../domain/quantity/quantity';
import { putRecord } from '../../domain/records/recordChange';
import { hashCode } from '../../domain/scripts/codeCheck';
import { getDefaultExpiryDate } from '../../domain/scripts/script';
import type { AppThunk } from '../../store/types';
import { archiveMedication } from '../medications/medicationThunks';
import { endPause, savePause } from '../pauses/pauseThunks';
import { commitChanges } from '../records/commitChanges';
import { undoChanges } from '../records/undoChanges';
import { updateDeviceSettings } from '../settings/settingsThunks';
import { correctStockEvent } from '../stock/stockThunks';

const YEAR_AHEAD = getDay(365);

let device: TestDevice;
let id: string;

const getSummary = () => device.getSummary(id);
const redateEntries = () => device.dispatch(redateFutureEntries());
const listKinds = () => selectFutureEntries(device.getState()).map(entry => entry.kind);
const pauseDoses = (startDate: CalendarDate, endDate: CalendarDate | null) =>
  savePause({ profileId: PRIMARY_PROFILE_ID, medicationId: id, startDate, endDate });

/** Writes are queued, so an empty one resolves after the listener's. */
async function setDateAndFlush(date: CalendarDate): Promise<void> {
  device.setDate(date);
  await device.dispatch(commitChanges('flushed', () => []));
}

async function dispatchWithClockAhead(...thunks: AppThunk<Promise<unknown>>[]): Promise<void> {
  await setDateAndFlush(YEAR_AHEAD);
  for (const thunk of thunks) {
    await device.dispatch(thunk);
  }
  await setDateAndFlush(TODAY);
}

beforeEach(async () => {
  device = await createTestDevice();
  await device.startListeners();
  device.setDate(getDay(-10));
  id = await device.dispatch(addSampleMedication({ stockUnits: 500 }));
  device.setDate(TODAY);
});

describe('a recount of 30 with the clock a year ahead', () => {
  beforeEach(async () => {
    await dispatchWithClockAhead(recountSampleStock(id, 30));
    await setDateAndFlush(getDay(5));
  });

  it('is counted down from the day on which the clock was corrected', () => {
    expect(getSummary().totalQuantity).toBe(toQuantity(25));
  });

  it('is moved to that day', async () => {
    await redateEntries();

    expect(getSummary().records.stockEvents.map(event => event.date)).toEqual([getDay(-10), TODAY]);
  });

  it('stays before a later pickup when it is moved', async () => {
    await device.dispatch(recordSamplePickup(id));

    await redateEntries();

    expect(getSummary().totalQuantity).toBe(toQuantity(55));
  });

  it('is listed again after Undo', async () => {
    await device.dispatch(undoChanges(await redateEntries()));

    expect(listKinds()).toEqual(['recount']);
  });
});

describe('a recount of 400 with the clock a year ahead, once its date arrives', () => {
  beforeEach(async () => {
    await dispatchWithClockAhead(recountSampleStock(id, 400));
  });

  it.each([364, 365, 380])('is still counted down from its true date on day %i', async day => {
    await setDateAndFlush(getDay(day));

    expect(getSummary().totalQuantity).toBe(toQuantity(400 - day));
  });

  it('can still be moved', async () => {
    await setDateAndFlush(getDay(380));

    await redateEntries();

    expect(getSummary().records.stockEvents.map(event => event.date)).toEqual([getDay(-10), TODAY]);
  });

  it('yields to a recount of that date', async () => {
    await setDateAndFlush(YEAR_AHEAD);

    await device.dispatch(recountSampleStock(id, 12));

    expect(getSummary().totalQuantity).toBe(toQuantity(12));
  });

  it('applies on that date if the user keeps it', async () => {
    await setDateAndFlush(getDay(380));

    await device.dispatch(updateDeviceSettings({ clockError: null }));

    expect(getSummary().totalQuantity).toBe(toQuantity(385));
  });

  it('applies on a date that is corrected in History', async () => {
    await setDateAndFlush(getDay(380));
    const correction = { quantity: toQuantity(400), date: getDay(300) };

    await device.dispatch(correctStockEvent(getSummary().balance.recount!, correction));

    expect(getSummary().totalQuantity).toBe(toQuantity(320));
  });
});

describe('redateFutureEntries', () => {
  it('leaves no future entry in any table', async () => {
    await dispatchWithClockAhead(
      addSampleMedication({ name: 'Ramipril', script: {} }),
      recordSamplePickup(id, { owedQuantity: toQuantity(10) }),
      setUpSampleBox(),
      fillSampleBox(),
      pauseDoses(YEAR_AHEAD, null),
      archiveMedication(id),
      commitChanges('codeChecked', (_state, { today, timestamp }) => [
        putRecord('codeChecks', {
          id: 'check-1',
          codeHash: hashCode('CODE'),
          status: 'active',
          date: today,
          checkedAt: timestamp,
        }),
      ]),
    );
    expect(listKinds().sort()).toEqual([
      'archive',
      'codeCheck',
      'dose',
      'fill',
      'owing',
      'pause',
      'pickup',
      'recount',
      'script',
    ]);

    await redateEntries();

    expect(listKinds()).toEqual([]);
  });

  it('keeps a recount of today after the one that it moves', async () => {
    await dispatchWithClockAhead(recountSampleStock(id, 30));
    await device.dispatch(recountSampleStock(id, 10));

    await redateEntries();

    expect(getSummary().totalQuantity).toBe(toQuantity(10));
  });

  it('corrects a defaulted scriptDate and expiryDate', async () => {
    await dispatchWithClockAhead(
      addSampleScript(id, { scriptDate: YEAR_AHEAD, expiryDate: getDefaultExpiryDate(YEAR_AHEAD) }),
    );

    await redateEntries();

    expect(getSummary().currentScript).toMatchObject({ scriptDate: TODAY, expiryDate: YEAR_AHEAD });
  });

  it('keeps the length of a pause', async () => {
    await dispatchWithClockAhead(pauseDoses(YEAR_AHEAD, getDay(368)));

    await redateEntries();

    expect(getSummary().pauses).toMatchObject([{ startDate: TODAY, endDate: getDay(3) }]);
  });

  it('ends a pause that was resumed with the clock ahead', async () => {
    await device.dispatch(pauseDoses(getDay(-5), null));
    await dispatchWithClockAhead(endPause(getSummary().currentPause!));

    await redateEntries();

    expect(getSummary().pauses).toMatchObject([{ startDate: getDay(-5), endDate: getDay(-1) }]);
  });

  it('keeps the first weekday of a box', async () => {
    await dispatchWithClockAhead(setUpSampleBox());

    await redateEntries();

    expect(getSummary().records.box).toMatchObject({ startDate: getDay(-6), nextFillDate: TODAY });
  });
});

describe('a medication that is added with the clock a year ahead', () => {
  beforeEach(async () => {
    await dispatchWithClockAhead(async dispatch => {
      id = await dispatch(addSampleMedication());
    });
  });

  it('is counted down from the day on which the clock was corrected', async () => {
    await setDateAndFlush(getDay(5));

    expect(getSummary().forecast).toMatchObject({ daysLeft: 25 });
  });

  it('keeps its run-out date once the wrong date arrives', async () => {
    await setDateAndFlush(getDay(370));

    expect(getSummary().runOutDate).toBe(getDay(30));
  });
});

describe('selectFutureEntries', () => {
  it('omits a planned pause and an early fill', async () => {
    await device.dispatch(pauseDoses(getDay(90), null));
    await device.dispatch(setUpSampleBox({ startDate: getDay(60), lengthDays: 28 }));
    await device.dispatch(fillSampleBox());

    expect(listKinds()).toEqual([]);
  });

  it('omits a recount from a time zone that is a day ahead', async () => {
    await device.dispatch(recountSampleStock(id, 30));

    await setDateAndFlush(getDay(-1));

    expect(listKinds()).toEqual([]);
  });
});

describe('a clock that is behind for a while', () => {
  it('leaves the later entries listed if the error is too short to be a reset', async () => {
    await setDateAndFlush(getDay(-20));

    await setDateAndFlush(TODAY);

    expect(listKinds()).toEqual(['recount', 'dose']);
  });

  it('leaves the stock as it was', async () => {
    await setDateAndFlush(getDay(-365));

    await setDateAndFlush(TODAY);

    expect(getSummary().totalQuantity).toBe(toQuantity(490));
  });
});

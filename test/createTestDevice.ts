import initSqlJs from 'sql.js';

import { TODAY } from './dates';
import { createFakeServices, type FakeServices } from '../dev/createFakeServices';
import { setToday } from '../dev/samples/sampleThunks';
import { createStore } from '../src/app/createStore';
import type { CalendarDate } from '../src/domain/calendar/calendarDate';
import { requireSummary } from '../src/features/medications/medicationSelectors';
import { openDatabase } from '../src/features/runtime/openDatabase';
import { selectDatabaseStatus } from '../src/features/runtime/runtimeSelectors';
import type { Unsubscribe } from '../src/services/Unsubscribe';

const sqlJsPromise = initSqlJs();
const stopCallbacks: Unsubscribe[] = [];

afterEach(() => stopCallbacks.splice(0).forEach(stopApp => stopApp()));

/** A fresh phone whose clock reads 09:00 on `TODAY`. */
export async function createTestServices(): Promise<FakeServices> {
  const services = createFakeServices(await sqlJsPromise);
  services.clock.setDate(TODAY);
  return services;
}

/**
 * The real store and SQL, with no screens and no background work. Passing the `services` of another
 * test device simulates a restart of the app on that phone.
 */
export async function createTestDevice(existingServices?: FakeServices) {
  const services = existingServices ?? (await createTestServices());
  const { store, startApp } = createStore(services);
  await store.dispatch(openDatabase());

  return {
    services,
    dispatch: store.dispatch,
    getState: store.getState,
    getSummary: (medicationId: string) => requireSummary(store.getState(), medicationId),
    setDate: (date: CalendarDate) => store.dispatch(setToday(services, date)),
    /** Runs start-up as `App` does, with the listeners for reminders, widgets, billing and sync. */
    startListeners: () =>
      new Promise<void>(resolve => {
        stopCallbacks.push(startApp());
        store.subscribe(() => selectDatabaseStatus(store.getState()) !== 'loading' && resolve());
      }),
  };
}

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;

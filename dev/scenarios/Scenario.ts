import type { CalendarDate } from '../../src/domain/calendar/calendarDate';
import type { AppDispatch } from '../../src/store/types';
import type { FakeServices } from '../createFakeServices';

export type ScenarioContext = {
  dispatch: AppDispatch;
  services: FakeServices;
  today: CalendarDate;
};

/** Fills an empty database through the app's thunks. It may move the clock; the loader restores it. */
export type Scenario = (context: ScenarioContext) => Promise<void>;

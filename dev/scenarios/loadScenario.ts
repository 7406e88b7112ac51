import { seedBoxDoseRaised, seedBoxShortfall, seedBoxUseBy } from './boxScenarios';
import { seedLapsedSubscription, seedSubscribedCarer } from './carerScenarios';
import { createLongNamesScenario, seedMedicationList } from './medicationListScenarios';
import type { Scenario } from './Scenario';
import { seedDuplicates } from './seedDuplicates';
import { seedFreeLimit } from './seedFreeLimit';
import { seedRepeatsDue } from './seedRepeatsDue';
import { seedScriptLocations } from './seedScriptLocations';
import { seedShortages } from './seedShortages';
import { seedTrips } from './seedTrips';
import { createStore } from '../../src/app/createStore';
import { getLocalDate } from '../../src/domain/calendar/calendarDate';
import { openDatabase } from '../../src/features/runtime/openDatabase';
import { updateDeviceSettings } from '../../src/features/settings/settingsThunks';
import type { FakeServices } from '../createFakeServices';

const SCENARIOS = {
  empty: null,
  freeLimit: seedFreeLimit,
  subscribedCarer: seedSubscribedCarer,
  boxDoseRaised: seedBoxDoseRaised,
  scriptLocations: seedScriptLocations,
  boxShortfall: seedBoxShortfall,
  boxUseBy: seedBoxUseBy,
  repeatsDue: seedRepeatsDue,
  shortages: seedShortages,
  lapsedSubscription: seedLapsedSubscription,
  medicationList: seedMedicationList,
  threeLongNames: createLongNamesScenario(3),
  fortyLongNames: createLongNamesScenario(40),
  trips: seedTrips,
  duplicates: seedDuplicates,
} satisfies Record<string, Scenario | null>;

export type ScenarioName = keyof typeof SCENARIOS;

export const SCENARIO_NAMES = Object.keys(SCENARIOS) as ScenarioName[];

export function isScenarioName(name: string | null): name is ScenarioName {
  return SCENARIO_NAMES.some(scenarioName => scenarioName === name);
}

/** Writes a scenario to the empty database of `services`. */
export async function loadScenario(name: ScenarioName, services: FakeServices): Promise<void> {
  const seedDatabase = SCENARIOS[name];
  if (!seedDatabase) {
    return;
  }
  const now = services.clock.getNow();
  const { dispatch } = createStore(services).store;
  await dispatch(openDatabase());
  await seedDatabase({ dispatch, services, today: getLocalDate(now) });
  await dispatch(updateDeviceSettings({ hasAnsweredReminderPrompt: true }));
  await services.reminders.requestPermission();
  services.clock.setNow(now);
}

import {
  createMedicationDraft,
  createPickupDraft,
  createScriptDetails,
  type MedicationOptions,
} from './drafts';
import type { CalendarDate } from '../../src/domain/calendar/calendarDate';
import type { Entitlement } from '../../src/domain/entitlement/entitlement';
import { toQuantity } from '../../src/domain/quantity/quantity';
import type { Hue } from '../../src/domain/records/fieldSchemas';
import { chooseSaveMode, type SaveMode } from '../../src/domain/scripts/chooseSaveMode';
import type { ScriptDetails } from '../../src/domain/scripts/script';
import { findActiveScript } from '../../src/domain/scripts/scriptQueries';
import type { PickupDraft } from '../../src/domain/stock/planPickup';
import type { StockCount } from '../../src/domain/stock/stockChanges';
import { requireSummary } from '../../src/features/medications/medicationSelectors';
import { saveMedication } from '../../src/features/medications/medicationThunks';
import { selectActiveProfileId } from '../../src/features/profiles/profileSelectors';
import { addProfile } from '../../src/features/profiles/profileThunks';
import type { CommitThunk } from '../../src/features/records/commitChanges';
import { selectToday } from '../../src/features/runtime/runtimeSelectors';
import { refreshToday } from '../../src/features/runtime/watchLifecycle';
import { updateDeviceSettings } from '../../src/features/settings/settingsThunks';
import { recordPickup, recountStock } from '../../src/features/stock/stockThunks';
import { createId } from '../../src/storage/createId';
import type { AppThunk } from '../../src/store/types';
import type { FakeServices } from '../createFakeServices';

// Shorthands over the app's own thunks, shared by the scenarios, the tests and the benchmarks.

/** Adds a medication to the active profile and resolves with its id. */
export function addSampleMedication(options: MedicationOptions = {}): AppThunk<Promise<string>> {
  return async (dispatch, getState, { random }) => {
    const medicationId = createId(random);
    const profileId = selectActiveProfileId(getState());
    await dispatch(
      saveMedication(
        createMedicationDraft(medicationId, selectToday(getState()), { profileId, ...options }),
      ),
    );
    return medicationId;
  };
}

/** Adds a script to an existing medication and changes nothing else. */
export function addSampleScript(
  medicationId: string,
  overrides: Partial<ScriptDetails>,
  mode?: SaveMode,
): CommitThunk {
  return (dispatch, getState) => {
    const summary = requireSummary(getState(), medicationId);
    const today = selectToday(getState());
    const { medication, regimen } = summary;
    const { profileId, prescriber } = medication;
    const details = createScriptDetails(today, { prescriber, ...overrides });
    return dispatch(
      saveMedication({
        medicationId,
        profileId,
        details: medication,
        alias: null,
        regimen,
        count: null,
        script: { mode: mode ?? chooseSaveMode(summary, details, today).mode, details },
      }),
    );
  };
}

/** Records a pickup today, on the active script if there is one. */
export function recordSamplePickup(
  medicationId: string,
  overrides: Partial<PickupDraft> = {},
): CommitThunk {
  return (dispatch, getState) => {
    const scriptId = findActiveScript(requireSummary(getState(), medicationId).scripts)?.id ?? null;
    return dispatch(
      recordPickup(
        createPickupDraft(medicationId, selectToday(getState()), { scriptId, ...overrides }),
      ),
    );
  };
}

/** Counts `units` whole units in the packs today. */
export function recountSampleStock(
  medicationId: string,
  units: number,
  overrides: Partial<StockCount> = {},
): CommitThunk {
  return recountStock(medicationId, {
    packQuantity: toQuantity(units),
    takenSlots: [],
    openedDate: null,
    useByDate: null,
    ...overrides,
  });
}

/** Adds a profile, makes it the active one and resolves with its id. It needs a subscription. */
export function addSampleProfile(name: string, hue: Hue = 'teal'): AppThunk<Promise<string>> {
  return async (dispatch, getState) => {
    await dispatch(addProfile({ name, hue }));
    return selectActiveProfileId(getState());
  };
}

/** Sets the entitlement both in the fake app store and as the app's last known one. */
export function setEntitlement(services: FakeServices, entitlement: Entitlement): CommitThunk {
  services.billing.setEntitlement(entitlement);
  return updateDeviceSettings({ entitlement });
}

/** Moves the fake clock, and the store's `today` with it. */
export function setToday(services: FakeServices, date: CalendarDate): AppThunk<void> {
  services.clock.setDate(date);
  return refreshToday();
}

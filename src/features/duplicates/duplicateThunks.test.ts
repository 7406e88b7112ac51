import { selectDuplicatePairs } from './duplicateSelectors';
import { archiveDuplicate, keepBothMedications } from './duplicateThunks';
import { createSampleCode } from '../../../dev/samples/createSampleCode';
import type { MedicationOptions } from '../../../dev/samples/drafts';
import {
  addSampleMedication,
  addSampleScript,
  recordSamplePickup,
} from '../../../dev/samples/sampleThunks';
import { exportBackupText, restoreBackupText } from '../../../test/backups';
import { createTestDevice, type TestDevice } from '../../../test/createTestDevice';
import { getDay, TODAY } from '../../../test/dates';
import { SAME_PERSON } from '../../../test/households';
import {
  createSyncedPair,
  enableTestSync,
  joinTestSync,
  syncInOrder,
} from '../../../test/sync/syncDevices';
import { countScriptTransfers } from '../../domain/duplicates/planDuplicateArchive';
import { listMedicationChanges } from '../../domain/medicationList/listMedicationChanges';
import { findSavedCode } from '../../domain/medications/findSavedCode';
import { toQuantity } from '../../domain/quantity/quantity';
import { listCollectableScripts } from '../../domain/scripts/scriptQueries';
import { selectActiveSummaries, selectAllSummaries } from '../medications/medicationSelectors';
import { archiveMedication, deleteMedication } from '../medications/medicationThunks';
import { undoChanges } from '../records/undoChanges';

const FIRST_CODE = createSampleCode(1);
const SECOND_CODE = createSampleCode(2);

let phone: TestDevice;
let tablet: TestDevice;
let phoneId: string;
let tabletId: string;

beforeEach(async () => {
  ({ phone, tablet } = await createSyncedPair());
});

const syncDevices = () => syncInOrder(phone, tablet, phone, tablet);
const countPairs = (device: TestDevice) => selectDuplicatePairs(device.getState()).length;
const listActiveIds = (device: TestDevice) =>
  selectActiveSummaries(device.getState()).map(({ medication }) => medication.id);

/** The tablet enters it first, so a code that both saved stays usable on the tablet's medication. */
async function enterOnBoth(
  phoneOptions: MedicationOptions = {},
  tabletOptions: MedicationOptions = {},
): Promise<void> {
  tabletId = await tablet.dispatch(addSampleMedication(tabletOptions));
  phone.services.clock.advanceTime(60_000);
  phoneId = await phone.dispatch(addSampleMedication(phoneOptions));
}

async function keepPhoneMedication() {
  await syncDevices();
  return phone.dispatch(archiveDuplicate(phoneId, tabletId));
}

function listKeptScripts(device = phone) {
  return listCollectableScripts(device.getSummary(phoneId).scripts).map(
    ({ code, repeatsLeft }) => ({ code, repeatsLeft }),
  );
}

describe('selectDuplicatePairs', () => {
  it('finds a medication that was entered on two syncing devices', async () => {
    await enterOnBoth();

    await syncDevices();

    expect([phone, tablet].map(countPairs)).toEqual([1, 1]);
  });

  it('finds one that a restore brings for the same person', async () => {
    [phone, tablet] = [await createTestDevice(), await createTestDevice()];
    await enterOnBoth();

    await restoreBackupText(phone, await exportBackupText(tablet), SAME_PERSON);

    expect(countPairs(phone)).toBe(1);
  });

  it('finds one that a join brings for the same person', async () => {
    [phone, tablet] = [await createTestDevice(), await createTestDevice()];
    await enterOnBoth();
    await enableTestSync(phone);

    await joinTestSync(tablet, phone, SAME_PERSON);

    expect([phone, tablet].map(countPairs)).toEqual([1, 1]);
  });

  it('omits a second medication that the user saved beside the first', async () => {
    await phone.dispatch(addSampleMedication());
    await phone.dispatch(addSampleMedication());

    expect(countPairs(phone)).toBe(0);
  });
});

describe('keepBothMedications', () => {
  beforeEach(async () => {
    await enterOnBoth();
    await syncDevices();
  });

  it('ends the question on every device', async () => {
    await phone.dispatch(keepBothMedications(phoneId, tabletId));
    await syncDevices();

    expect([phone, tablet].map(countPairs)).toEqual([0, 0]);
    expect(listActiveIds(tablet)).toHaveLength(2);
  });

  it('can be undone', async () => {
    const changes = await phone.dispatch(keepBothMedications(phoneId, tabletId));

    await phone.dispatch(undoChanges(changes));

    expect(countPairs(phone)).toBe(1);
  });
});

describe('archiveDuplicate', () => {
  it('leaves one medication, with its own stock', async () => {
    await enterOnBoth({ stockUnits: 20 }, { stockUnits: 25 });

    await keepPhoneMedication();

    expect(listActiveIds(phone)).toEqual([phoneId]);
    expect(phone.getSummary(phoneId).totalQuantity).toBe(toQuantity(20));
  });

  it('does not tell the doctor that the medication was stopped', async () => {
    await enterOnBoth();
    phone.setDate(getDay(20));

    await keepPhoneMedication();

    const changes = listMedicationChanges(selectAllSummaries(phone.getState()), getDay(20));
    expect(changes.map(({ kind }) => kind)).toEqual(['firstRecorded']);
  });

  it('can be undone', async () => {
    await enterOnBoth({}, { script: { code: FIRST_CODE } });

    await phone.dispatch(undoChanges(await keepPhoneMedication()));

    expect(listKeptScripts()).toEqual([]);
    expect(phone.getSummary(tabletId).currentScript?.state).toBe('active');
    expect(countPairs(phone)).toBe(1);
  });

  it('rejects once the medication to keep has been archived', async () => {
    await enterOnBoth();
    await phone.dispatch(archiveMedication(phoneId));

    await expect(keepPhoneMedication()).rejects.toMatchObject({ name: 'RuleError' });
  });
});

describe('the scripts of an archived duplicate', () => {
  it.each([
    {
      name: 'moves a script to a medication without one',
      kept: undefined,
      duplicate: { code: FIRST_CODE },
      expected: { code: FIRST_CODE, repeatsLeft: 5 },
    },
    {
      name: 'makes a code that both saved usable on the kept medication',
      kept: { code: FIRST_CODE },
      duplicate: { code: FIRST_CODE },
      expected: { code: FIRST_CODE, repeatsLeft: 5 },
    },
    {
      name: 'adds the code to a script that was typed without one',
      kept: {},
      duplicate: { code: FIRST_CODE },
      expected: { code: FIRST_CODE, repeatsLeft: 5 },
    },
    {
      name: 'takes the later repeat of one prescription',
      kept: { code: FIRST_CODE },
      duplicate: { code: SECOND_CODE, repeatsLeft: 4 },
      expected: { code: SECOND_CODE, repeatsLeft: 4 },
    },
    {
      name: 'does not replace a repeat with an earlier one',
      kept: { code: SECOND_CODE, repeatsLeft: 4 },
      duplicate: { code: FIRST_CODE },
      expected: { code: SECOND_CODE, repeatsLeft: 4 },
    },
    {
      name: 'keeps the lower of two typed counts',
      kept: { repeatsLeft: 3 },
      duplicate: { repeatsLeft: 5 },
      expected: { code: null, repeatsLeft: 3 },
    },
    {
      name: 'does not add up two scripts that may be one prescription',
      kept: {},
      duplicate: { expiryDate: getDay(305) },
      expected: { code: null, repeatsLeft: 5 },
    },
  ])('$name', async ({ kept, duplicate, expected }) => {
    await enterOnBoth({ script: kept }, { script: duplicate });

    await keepPhoneMedication();
    await syncDevices();

    expect([phone, tablet].map(listKeptScripts)).toEqual([[expected], [expected]]);
  });

  it('moves a queued script with the active one', async () => {
    await enterOnBoth({}, { script: { code: FIRST_CODE } });
    await tablet.dispatch(
      addSampleScript(tabletId, { code: SECOND_CODE, expiryDate: getDay(360) }, 'keepBoth'),
    );

    await keepPhoneMedication();

    expect(listKeptScripts().map(({ code }) => code)).toEqual([FIRST_CODE, SECOND_CODE]);
  });

  it('does not revive a code that the duplicate collected', async () => {
    await enterOnBoth({ script: { code: FIRST_CODE } }, { script: { code: FIRST_CODE } });
    await tablet.dispatch(recordSamplePickup(tabletId));

    await keepPhoneMedication();

    expect(listKeptScripts()).toEqual([{ code: null, repeatsLeft: 4 }]);
  });

  it('keeps the code of an unrelated script among the earlier scripts', async () => {
    await enterOnBoth(
      { script: { code: FIRST_CODE } },
      { script: { code: SECOND_CODE, expiryDate: getDay(360) } },
    );
    await syncDevices();
    const counts = countScriptTransfers(
      phone.getSummary(phoneId),
      phone.getSummary(tabletId),
      TODAY,
    );

    await keepPhoneMedication();

    expect(counts).toEqual({ usableCount: 0, supersededCount: 1 });
    expect(phone.getSummary(phoneId).scripts).toContainEqual(
      expect.objectContaining({ code: SECOND_CODE, state: 'superseded' }),
    );
  });

  it('finds a moved code on the kept medication', async () => {
    await enterOnBoth({}, { script: { code: FIRST_CODE } });

    await keepPhoneMedication();

    const summaries = [tabletId, phoneId].map(phone.getSummary);
    expect(findSavedCode(summaries, FIRST_CODE)?.medication.id).toBe(phoneId);
  });
});

describe('answers on two devices', () => {
  beforeEach(async () => {
    await enterOnBoth({}, { script: { code: FIRST_CODE } });
    await keepPhoneMedication();
  });

  it('asks again when each device kept a different medication', async () => {
    await tablet.dispatch(archiveDuplicate(tabletId, phoneId));

    await syncDevices();

    expect([phone, tablet].map(countPairs)).toEqual([1, 1]);
  });

  it('holds one script when both devices kept the same medication', async () => {
    await tablet.dispatch(archiveDuplicate(phoneId, tabletId));

    await syncDevices();

    expect(listActiveIds(tablet)).toEqual([phoneId]);
    expect(listKeptScripts(tablet)).toEqual([{ code: FIRST_CODE, repeatsLeft: 5 }]);
  });

  it.each([archiveMedication, deleteMedication])(
    'restores the duplicate after a concurrent %p of the kept medication',
    async removeMedication => {
      await tablet.dispatch(removeMedication(phoneId));

      await syncDevices();

      expect([phone, tablet].map(listActiveIds)).toEqual([[tabletId], [tabletId]]);
    },
  );

  it('leaves the duplicate archived when the kept medication is stopped afterwards', async () => {
    await phone.dispatch(archiveMedication(phoneId));

    await syncDevices();

    expect([phone, tablet].map(listActiveIds)).toEqual([[], []]);
  });
});

import { hexToBytes } from '@noble/ciphers/utils.js';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { FakeServices } from '../../dev/createFakeServices';
import type { CalendarDate } from '../../src/domain/calendar/calendarDate';
import { compareStrings } from '../../src/domain/collections';
import { getRunOutDate } from '../../src/domain/forecast/forecastMedication';
import type { TableName } from '../../src/domain/records/tables';
import {
  findUnrecordedScript,
  findUsableScript,
  getRepeatsLeft,
} from '../../src/domain/scripts/scriptQueries';
import { selectAllSummaries } from '../../src/features/medications/medicationSelectors';
import { createTestServices, type TestDevice } from '../createTestDevice';

/** The keys of one release's files, and the figures that the release derived from them on `date`. */
type Manifest = {
  date: CalendarDate;
  databaseKey: string;
  syncKey: string;
  syncFileName: string;
  recordCounts: Partial<Record<TableName, number>>;
  medications: ReturnType<typeof listMedicationFigures>;
};

/** Reads the files that the release with record version `version` wrote. They must never be edited. */
export function readFrozenFormat(version: number) {
  const readFile = (name: string) =>
    readFileSync(join(__dirname, `../fixtures/version${version}`, name));
  const manifest: Manifest = JSON.parse(readFile('manifest.json').toString());

  return {
    manifest,
    backupText: readFile('backup.json').toString(),
    /** From before Digoxin was collected and then deleted. */
    earlierBackupText: readFile('earlierBackup.json').toString(),
    /** A phone on which that release last ran, with its sync file on the drive. */
    async createServices(): Promise<FakeServices> {
      const services = await createTestServices();
      services.clock.setDate(manifest.date, '10:00');
      services.sql.importFile(readFile('database.sqlite'));
      await services.keyStore.writeKey(hexToBytes(manifest.databaseKey));
      services.sync.drive.writeFile(manifest.syncFileName, readFile(manifest.syncFileName));
      return services;
    },
  };
}

export function listMedicationFigures(device: TestDevice) {
  return selectAllSummaries(device.getState())
    .map(summary => ({
      name: summary.medication.name,
      totalQuantity: summary.totalQuantity,
      boxedQuantity: summary.boxedQuantity,
      runOutDate: getRunOutDate(summary.forecast),
      repeatsLeft: summary.currentScript && getRepeatsLeft(summary.currentScript),
      usableCode: findUsableScript(summary.scripts)?.code ?? null,
      hasUnrecordedPickup: findUnrecordedScript(summary.scripts) !== null,
      owedQuantities: summary.openOwings.map(owing => owing.quantity),
    }))
    .sort((left, right) => compareStrings(left.name, right.name));
}

import type { Fact, ReferenceModel } from './ReferenceModel';
import type { MedicationSummary } from '../../../src/domain/medications/summarizeMedication';
import { listAllRecords } from '../../../src/domain/records/recordIndex';
import { findUsableScript } from '../../../src/domain/scripts/scriptQueries';
import type { TestDevice } from '../../createTestDevice';

const STOCK_EVENT_KINDS = ['recount', 'adjust', 'pickup', 'collection'] as const;

const listIds = (items: { id?: string }[]) => items.map(item => item.id).sort();
const listQuantities = (items: { quantity?: number }[]) => items.map(item => item.quantity).sort();
const describeEvents = (events: Pick<Fact, 'kind' | 'quantity'>[]) =>
  events.map(({ kind, quantity }) => `${kind} ${quantity}`).sort();

function expectSummaryToMatchModel(
  summary: MedicationSummary,
  model: ReferenceModel,
  medication: Fact,
): void {
  const collectedQuantities = listQuantities(model.listFacts('collection', medication));
  const usableCode = findUsableScript(summary.scripts)?.code;

  expect({
    stockEvents: describeEvents(summary.stockEvents),
    openOwings: listQuantities(summary.openOwings),
    isDispensedCodeShown: model
      .listFacts('pickup', medication)
      .some(({ code }) => code === usableCode),
    hasSchedule: summary.records.schedules.length > 0,
  }).toEqual({
    stockEvents: describeEvents(
      STOCK_EVENT_KINDS.flatMap(kind => model.listFacts(kind, medication)),
    ),
    openOwings: listQuantities(model.listFacts('owing', medication)).filter(
      quantity => !collectedQuantities.includes(quantity),
    ),
    isDispensedCodeShown: false,
    hasSchedule: true,
  });
}

/** Fills of one cycle on several devices count once: the box holds exactly one of them, whole. */
function expectBoxToMatchModel(device: TestDevice, model: ReferenceModel, profile: Fact): void {
  const medications = model.listFacts('medication', profile);
  const fills = model
    .listFacts('fill', profile)
    .map(fill => medications.map(({ id }) => fill.boxedQuantities?.get(id) ?? 0));
  const emptyBox = medications.map(() => 0);

  expect(fills.length > 0 ? fills : [emptyBox]).toContainEqual(
    medications.map(({ id }) => device.getSummary(id!).boxedQuantity),
  );
}

export function expectDeviceToMatchModel(device: TestDevice, model: ReferenceModel): void {
  const { records } = device.getState();
  const medications = model.listFacts('medication');
  const medicationIds = listIds(medications);
  const { schedules, scripts, owings, stockEvents } = records;

  expect({
    profileIds: listIds(listAllRecords(records, 'profiles')),
    medicationIds: listIds(listAllRecords(records, 'medications')),
    pauseIds: listIds(listAllRecords(records, 'pauses')),
    ownerIds: Object.keys({ ...schedules, ...scripts, ...owings, ...stockEvents }).sort(),
  }).toEqual({
    profileIds: listIds(model.listFacts('profile')),
    medicationIds,
    pauseIds: listIds(model.listFacts('pause')),
    ownerIds: medicationIds,
  });
  for (const medication of medications) {
    expectSummaryToMatchModel(device.getSummary(medication.id!), model, medication);
  }
  model.listFacts('profile').forEach(profile => expectBoxToMatchModel(device, model, profile));
}

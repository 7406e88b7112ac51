import { EDITABLE_FIELDS } from './fieldOperations';
import type { Fact, ReferenceModel } from './ReferenceModel';
import { sumBoxedQuantities } from '../../../src/domain/box/boxContents';
import type { MedicationSummary } from '../../../src/domain/medications/summarizeMedication';
import { listAllRecords } from '../../../src/domain/records/recordIndex';
import { findUsableScript } from '../../../src/domain/scripts/scriptQueries';
import type { StockEvent } from '../../../src/domain/stock/stockEvent';
import type { TestDevice } from '../../createTestDevice';

const STOCK_EVENT_KINDS = ['recount', 'adjust', 'pickup', 'collection'] as const;

const listIds = (items: { id?: string }[]) => items.map(item => item.id).sort();
const listQuantities = (items: { quantity?: number }[]) => items.map(item => item.quantity).sort();

/** A recount is described by its packs, which is what the user counted. */
function describeEvent(event: StockEvent): string {
  const boxedQuantity = event.kind === 'recount' ? sumBoxedQuantities(event.boxedQuantities!) : 0;
  return `${event.kind} ${event.quantity - boxedQuantity}`;
}

function describeFact(model: ReferenceModel, { kind, quantity, owing }: Fact): string {
  const unrecordedQuantity = owing && !model.hasFact(owing) ? owing.quantity! : 0;
  return `${kind} ${quantity! + unrecordedQuantity}`;
}

/** Each field holds one of its own latest edits, whatever was done to the other fields. */
function expectFieldsToMatchModel(
  device: TestDevice,
  model: ReferenceModel,
  medication: Fact,
): void {
  for (const [fieldName, field] of Object.entries(EDITABLE_FIELDS)) {
    const owner = field.isSetting ? null : medication;
    const values = model.listEdits(fieldName, owner).map(edit => edit.value);
    // Undoing a deletion rewrites every field.
    if (values.length > 0 && !owner?.wasRecreated) {
      expect(values).toContain(field.readValue(device, medication.id!));
    }
  }
}

function expectSummaryToMatchModel(
  summary: MedicationSummary,
  model: ReferenceModel,
  medication: Fact,
): void {
  const collectedQuantities = listQuantities(model.listFacts('collection', medication));
  const usableCode = findUsableScript(summary.scripts)?.code;

  expect({
    stockEvents: summary.stockEvents.map(describeEvent).sort(),
    openOwings: listQuantities(summary.openOwings),
    isDispensedCodeShown: model
      .listFacts('pickup', medication)
      .some(({ code }) => code !== undefined && code === usableCode),
    hasSchedule: summary.records.schedules.length > 0,
  }).toEqual({
    stockEvents: STOCK_EVENT_KINDS.flatMap(kind => model.listFacts(kind, medication))
      .map(fact => describeFact(model, fact))
      .sort(),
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
    expectFieldsToMatchModel(device, model, medication);
  }
  model.listFacts('profile').forEach(profile => expectBoxToMatchModel(device, model, profile));
}

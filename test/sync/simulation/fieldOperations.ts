import type { Operation, OperationContext } from './Operation';
import { createMedicationDraft } from '../../../dev/samples/drafts';
import type { MedicationDetails } from '../../../src/domain/medications/medication';
import type { ReminderType } from '../../../src/domain/settings/settings';
import { saveMedication } from '../../../src/features/medications/medicationThunks';
import { setReminderTypeEnabled } from '../../../src/features/reminders/reminderThunks';
import { selectLeadDays, selectSettings } from '../../../src/features/settings/settingsSelectors';
import { updateSettings } from '../../../src/features/settings/settingsThunks';
import type { TestDevice } from '../../createTestDevice';
import { TODAY } from '../../dates';

type EditableField = {
  values: unknown[];
  /** The settings belong to no medication. */
  isSetting: boolean;
  readValue: (device: TestDevice, medicationId: string) => unknown;
  writeValue: (context: OperationContext, value: never) => Promise<unknown>;
};

function saveDetails({ device, summary }: OperationContext, fields: Partial<MedicationDetails>) {
  const { medication, regimen } = summary;
  const values = { ...medication, ...regimen, ...fields, stockUnits: null };
  return device.dispatch(saveMedication(createMedicationDraft(medication.id, TODAY, values)));
}

function describeDetail(name: 'strength' | 'prescriber', values: string[]): EditableField {
  return {
    values,
    isSetting: false,
    readValue: (device, medicationId) => device.getSummary(medicationId).medication[name],
    writeValue: (context, value) => saveDetails(context, { [name]: value }),
  };
}

function describeReminderType(type: ReminderType): EditableField {
  return {
    values: [true, false],
    isSetting: true,
    readValue: device => !selectSettings(device.getState()).disabledReminderTypes.includes(type),
    writeValue: ({ device }, isEnabled) => device.dispatch(setReminderTypeEnabled(type, isEnabled)),
  };
}

export const EDITABLE_FIELDS: Record<string, EditableField> = {
  strength: describeDetail('strength', ['250 mg', '850 mg', '1000 mg']),
  prescriber: describeDetail('prescriber', ['Dr Sample', 'Dr Test', 'Dr Other']),
  owingReminder: describeReminderType('owing'),
  fillReminder: describeReminderType('fill'),
  leadDays: {
    values: [3, 10, 14],
    isSetting: true,
    readValue: device => selectLeadDays(device.getState()),
    writeValue: ({ device }, leadDays) => device.dispatch(updateSettings({ leadDays })),
  },
};

export const FIELD_OPERATIONS = {
  /** An edit replaces the edits of the same field that its device has seen, and no others. */
  async editField(context) {
    const { device, model, medication, chooseItem } = context;
    const [fieldName, field] = chooseItem(Object.entries(EDITABLE_FIELDS))!;
    const currentValue = field.readValue(device, medication.id!);
    const value = chooseItem(field.values.filter(candidate => candidate !== currentValue));
    await field.writeValue(context, value as never);

    const owner = field.isSetting ? null : medication;
    model.listEdits(fieldName, owner).forEach(edit => model.removeFact(edit));
    model.addFact({ kind: 'edit', owner, fieldName, value });
  },
} satisfies Record<string, Operation>;

import { formatMedicationHeading } from './describeFrame';
import { describeMedication } from './describeMedication';
import type { DocumentSection, PersonDescription } from './ExportDocument';
import type { CalendarDate } from '../../domain/calendar/calendarDate';
import type { MedicationChange } from '../../domain/medicationList/listMedicationChanges';
import type { Regimen } from '../../domain/schedules/schedule';
import { formatDateWithYear } from '../../shared/format/formatDate';
import { formatCurrentDoses } from '../../shared/format/formatDoses';
import { i18n } from '../../shared/i18n/i18n';

const t = i18n.getFixedT(null, 'documents', 'changes');

export type ChangeDescription = { title: string; label: string; date: string; details: string[] };

function listChangeDetails(change: MedicationChange, today: CalendarDate): string[] {
  const formatRegimen = (regimen: Regimen) =>
    change.medication ? formatCurrentDoses(regimen, change.medication.unit, today) : '';
  // Under the new strength's title alone, "From 2 tablets" would overstate or understate the old dose.
  const formatDosage = (regimen: Regimen, strength?: string) =>
    change.replacedStrength && strength
      ? t('atStrength', { strength, doses: formatRegimen(regimen) })
      : formatRegimen(regimen);
  const listBothValues = (previousValue: string, value: string) => [
    t('from', { value: previousValue }),
    t('to', { value }),
  ];
  switch (change.kind) {
    case 'started':
    case 'firstRecorded':
    case 'restarted':
      return [formatRegimen(change.regimen)];
    case 'doseChanged':
      return listBothValues(
        formatDosage(change.previousRegimen, change.replacedStrength),
        formatDosage(change.regimen, change.medication?.strength),
      );
    case 'strengthChanged':
      return listBothValues(change.previousStrength, change.strength);
    case 'paused':
      return [
        change.pause.endDate
          ? t('lastPausedDay', { date: formatDateWithYear(change.pause.endDate) })
          : t('notResumed'),
      ];
    case 'stopped':
    case 'courseFinished':
      return [];
  }
}

export function describeChange(change: MedicationChange, today: CalendarDate): ChangeDescription {
  return {
    title: change.medication ? describeMedication(change.medication).title : t('allMedications'),
    label: t(`kinds.${change.kind}`),
    date: formatDateWithYear(change.date),
    details: listChangeDetails(change, today),
  };
}

export function describeChangesSection(
  person: PersonDescription,
  changes: readonly MedicationChange[],
  today: CalendarDate,
): DocumentSection {
  const entries = changes
    .map(change => describeChange(change, today))
    .map(({ title, label, date, details }) => ({
      rows: [[[title], [date], [label, ...details]]],
    }));
  const columns = [
    { heading: formatMedicationHeading(person), widthPercent: 34 },
    { heading: t('dateColumn'), widthPercent: 18 },
    { heading: t('changeColumn'), widthPercent: 48 },
  ];
  return entries.length > 0
    ? { heading: t('heading'), tables: [{ columns, entries }] }
    : { heading: t('none'), tables: [] };
}

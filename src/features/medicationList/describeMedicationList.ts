import type { CalendarDate } from '../../domain/calendar/calendarDate';
import type { MedicationListModel } from '../../domain/medicationList/buildMedicationList';
import {
  listWeekdayAmounts,
  type WeekdayAmounts,
} from '../../domain/medicationList/listWeekdayAmounts';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import type { Profile } from '../../domain/profiles/profile';
import { ONE_UNIT, type Quantity, toUnits } from '../../domain/quantity/quantity';
import { formatQuantity } from '../../shared/format/formatQuantity';
import { joinDetails } from '../../shared/format/formatText';
import { formatWeekdays } from '../../shared/format/formatWeekdays';
import { i18n } from '../../shared/i18n/i18n';
import { describeChangesSection } from '../documents/describeChange';
import { describeFrame, formatMedicationHeading } from '../documents/describeFrame';
import { describeMedication } from '../documents/describeMedication';
import type { DocumentEntry, TableDocument } from '../documents/ExportDocument';
import { listDoseLines } from '../documents/listDoseLines';

const t = i18n.getFixedT(null, 'documents');

/** Below 1 mg a dose is written in micrograms, because a decimal point is easily misread. */
function formatMass(milligrams: Quantity): string {
  return milligrams < ONE_UNIT
    ? t('list.micrograms', { amount: milligrams })
    : t('list.milligrams', { amount: toUnits(milligrams) });
}

/** `total` is "4 mg", and `amounts` is "1 tablet of 1 mg + 1 tablet of 3 mg". */
export function describeWeekdayAmounts({ weekdays, amounts, totalMilligrams }: WeekdayAmounts) {
  const parts = amounts.map(({ medication, amount }) =>
    t('list.strengthAmount', {
      quantity: formatQuantity(amount, medication.unit),
      strength: medication.strength || medication.name,
    }),
  );
  return {
    weekdays: formatWeekdays(weekdays),
    total: totalMilligrams ? formatMass(totalMilligrams) : '',
    amounts: parts.join(' + ') || t('list.noDose'),
  };
}

function describeProduct(summaries: MedicationSummary[], today: CalendarDate): DocumentEntry {
  const weekdayLines = listWeekdayAmounts(summaries, today)
    .map(describeWeekdayAmounts)
    .map(({ weekdays, total, amounts }) => `${weekdays}: ${joinDetails(total, amounts)}`);
  return {
    rows: summaries.map(summary => {
      const { title, brands, directions, purpose } = describeMedication(summary.medication);
      return [[title, brands], [...listDoseLines(summary, today), directions], [purpose]];
    }),
    notes: weekdayLines.length > 0 ? [t('list.together'), ...weekdayLines] : [],
  };
}

export function describeMedicationList(
  profile: Profile,
  { productGroups, today }: MedicationListModel,
): TableDocument {
  const frame = describeFrame('list', profile, today);
  const table = {
    columns: [
      { heading: formatMedicationHeading(frame.person), widthPercent: 36 },
      { heading: t('columns.dose'), widthPercent: 42 },
      { heading: t('columns.purpose'), widthPercent: 22 },
    ],
    entries: productGroups.map(group => describeProduct(group, today)),
  };
  const count = productGroups.flat().length;
  const section = { heading: t('medicationCount', { count }), tables: count > 0 ? [table] : [] };
  return { ...frame, kind: 'tables', sections: [section] };
}

export function describeChangeList(
  profile: Profile,
  { changes, today }: MedicationListModel,
): TableDocument {
  const frame = describeFrame('changes', profile, today);
  return {
    ...frame,
    kind: 'tables',
    sections: [describeChangesSection(frame.person, changes, today)],
  };
}

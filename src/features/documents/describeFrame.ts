import { describePerson } from './describePerson';
import type { DocumentFrame, PersonDescription } from './ExportDocument';
import type { CalendarDate } from '../../domain/calendar/calendarDate';
import type { Profile } from '../../domain/profiles/profile';
import { formatDateWithYear } from '../../shared/format/formatDate';
import { joinDetails } from '../../shared/format/formatText';
import { i18n } from '../../shared/i18n/i18n';

const t = i18n.getFixedT(null, 'documents');

/** The heading and the footer that every document has. */
export function describeFrame(
  kind: 'list' | 'chart' | 'changes' | 'summary',
  profile: Profile,
  today: CalendarDate,
): DocumentFrame {
  const person = describePerson(profile);
  const title = t(`titles.${kind}`);
  return {
    title: person.name ? t('titleWithName', { title, name: person.name }) : title,
    fileTitle: title.replace(/ /g, '-'),
    person,
    dateLine: joinDetails(person.birthDate, t('prepared', { date: formatDateWithYear(today) })),
    disclaimer: `${t('source')} ${i18n.t('notMedicalAdvice')}`,
  };
}

/** Column headings repeat on each page, so the first one says whose page it is. */
export function formatMedicationHeading({ name }: PersonDescription): string {
  return joinDetails(t('columns.medication'), name);
}

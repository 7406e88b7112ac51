import type { ChartPage, DocumentSection, ExportDocument } from './ExportDocument';
import { joinDetails } from '../../shared/format/formatText';
import { i18n } from '../../shared/i18n/i18n';

const t = i18n.getFixedT(null, 'documents');

type Paragraph = string[];

function renderBullet(lines: string[]): string {
  return `• ${lines.filter(Boolean).join('\n  ')}`;
}

function listSectionParagraphs({ heading, tables }: DocumentSection): Paragraph[] {
  return [
    [heading.toUpperCase()],
    ...tables.map(({ caption = '', entries }) => [
      caption,
      ...entries.flatMap(({ rows, notes = [] }) => [
        ...rows.map(cells => renderBullet(cells.flat())),
        ...notes.map(note => `  ${note}`),
      ]),
    ]),
  ];
}

function listDayLines({ slots }: ChartPage, dayIndex: number): string[] {
  const lines = slots.flatMap(({ heading, rows }) => {
    const bullets = rows.flatMap(({ title, details, doses }) => {
      const dose = doses[dayIndex];
      return dose
        ? renderBullet([`${title}: ${joinDetails(dose.quantity, dose.boxNote, details)}`])
        : [];
    });
    return bullets.length > 0 ? [heading, ...bullets] : [];
  });
  return lines.length > 0 ? lines : [t('chart.noDoses')];
}

function listPageParagraphs(page: ChartPage): Paragraph[] {
  return [
    ...page.dayHeadings.map((heading, dayIndex) => [
      heading.toUpperCase(),
      ...listDayLines(page, dayIndex),
    ]),
    ...page.lists.map(({ heading, items }) => [
      joinDetails(heading, page.heading).toUpperCase(),
      ...items.map(({ title, details }) => renderBullet([title, details])),
    ]),
  ];
}

/** Plain text for a message or an email. It does not depend on a fixed-width font. */
export function renderDocumentText(document: ExportDocument): string {
  const { title, dateLine, person, disclaimer } = document;
  const paragraphs = [
    [title, dateLine, `${t('person.allergies')} ${person.allergies}`, ...person.contactLines],
    ...(document.kind === 'chart'
      ? document.pages.flatMap(listPageParagraphs)
      : document.sections.flatMap(listSectionParagraphs)),
    [disclaimer],
  ];
  return paragraphs.map(lines => lines.filter(Boolean).join('\n')).join('\n\n');
}

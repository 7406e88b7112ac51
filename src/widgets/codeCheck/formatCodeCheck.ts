import type { CodeCheck } from '../../domain/scripts/codeCheck';
import { formatDateWithYear } from '../../shared/format/formatDate';
import { i18n } from '../../shared/i18n/i18n';

export function formatCodeCheck({ status, date }: CodeCheck): string {
  return i18n.t(`scripts:check.statuses.${status}`, { date: formatDateWithYear(date) });
}

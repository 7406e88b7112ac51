import { unionBy } from 'es-toolkit/array';

import { MAX_ROW_COUNT, type RowBuilder } from './createRowBuilder';
import { getText } from './widgetText';
import { formatDeepLink } from '../../domain/deepLinks/deepLink';
import type { Projection } from '../../domain/systemWidgets/listDailyProjections';
import type { SystemWidgetContent } from '../../domain/systemWidgets/systemWidgetSnapshot';

/** Replaces a reassuring figure while a medication is unchecked. An urgent figure stays. */
export function addCheckNotice(
  content: SystemWidgetContent,
  { uncheckedMedications }: Projection,
  buildRows: RowBuilder,
): SystemWidgetContent {
  const [firstMedication] = uncheckedMedications;
  if (!firstMedication) {
    return content;
  }
  const value = getText('check.value');
  const checkRows = buildRows(uncheckedMedications, subject => ({ subject, value }));
  const rows = unionBy(checkRows, content.rows, row => row.label).slice(0, MAX_ROW_COUNT);
  if (content.tone === 'danger' || content.tone === 'warning') {
    return { ...content, rows };
  }
  return {
    title: content.title,
    value,
    caption: getText('check.caption'),
    rows,
    tone: 'warning',
    url: formatDeepLink({ target: 'medication', id: firstMedication.id }),
  };
}

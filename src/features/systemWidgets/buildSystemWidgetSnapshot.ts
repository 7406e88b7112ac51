import { createRowBuilder } from './createRowBuilder';
import {
  describeBox,
  describeCoverage,
  describeNextRunOut,
  describePharmacyRun,
} from './describeOutlook';
import type { CalendarDate } from '../../domain/calendar/calendarDate';
import { type DeepLink, formatDeepLink } from '../../domain/deepLinks/deepLink';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import type { Profile } from '../../domain/profiles/profile';
import { listDailyOutlooks } from '../../domain/systemWidgets/listDailyOutlooks';
import type {
  SystemWidgetContent,
  SystemWidgetKind,
  SystemWidgetSnapshot,
} from '../../domain/systemWidgets/systemWidgetSnapshot';
import { i18n } from '../../shared/i18n/i18n';

const SNAPSHOT_DAYS = 120;

const t = i18n.getFixedT(null, 'systemWidgets');

export type SnapshotInput = {
  /** The active medications of every profile. */
  summaries: readonly MedicationSummary[];
  profiles: readonly Profile[];
  today: CalendarDate;
  isLockEnabled: boolean;
};

function buildFallback(kind: SystemWidgetKind, link: DeepLink): SystemWidgetContent {
  return {
    title: t(`${kind}.title`),
    value: t('fallback.value'),
    caption: t('fallback.caption'),
    rows: [],
    tone: 'warning',
    url: formatDeepLink(link),
  };
}

export function buildSystemWidgetSnapshot({
  summaries,
  profiles,
  today,
  isLockEnabled,
}: SnapshotInput): SystemWidgetSnapshot {
  const buildRows = createRowBuilder(profiles, isLockEnabled);
  return {
    version: 1,
    entries: listDailyOutlooks(summaries, today, SNAPSHOT_DAYS).map(outlook => ({
      date: outlook.date,
      contents: {
        nextRunOut: describeNextRunOut(outlook, buildRows),
        coveredUntil: describeCoverage(outlook, buildRows),
        pharmacyRun: describePharmacyRun(outlook, buildRows),
        box: describeBox(outlook, buildRows),
      },
    })),
    fallback: {
      nextRunOut: buildFallback('nextRunOut', { target: 'home' }),
      coveredUntil: buildFallback('coveredUntil', { target: 'home' }),
      pharmacyRun: buildFallback('pharmacyRun', { target: 'pharmacy-run' }),
      box: buildFallback('box', { target: 'box' }),
    },
  };
}

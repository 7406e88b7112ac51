import { addCheckNotice } from './addCheckNotice';
import { createBoxNoticeApplier } from './createBoxNoticeApplier';
import { createRowBuilder } from './createRowBuilder';
import {
  describeBox,
  describeCoverage,
  describeNextRunOut,
  describePharmacyRun,
} from './describeProjection';
import type { CalendarDate } from '../../domain/calendar/calendarDate';
import { type DeepLink, formatDeepLink } from '../../domain/deepLinks/deepLink';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import type { Profile } from '../../domain/profiles/profile';
import { listDailyProjections } from '../../domain/systemWidgets/listDailyProjections';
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
  const applyBoxNotices = createBoxNoticeApplier(summaries, today, buildRows);
  return {
    version: 1,
    entries: listDailyProjections(summaries, today, SNAPSHOT_DAYS).map(projection => ({
      date: projection.date,
      contents: applyBoxNotices(projection, {
        nextRunOut: addCheckNotice(
          describeNextRunOut(projection, buildRows),
          projection,
          buildRows,
        ),
        coveredUntil: addCheckNotice(
          describeCoverage(projection, buildRows),
          projection,
          buildRows,
        ),
        pharmacyRun: addCheckNotice(
          describePharmacyRun(projection, buildRows),
          projection,
          buildRows,
        ),
        box: describeBox(projection, buildRows),
      }),
    })),
    fallback: {
      nextRunOut: buildFallback('nextRunOut', { target: 'home' }),
      coveredUntil: buildFallback('coveredUntil', { target: 'home' }),
      pharmacyRun: buildFallback('pharmacyRun', { target: 'pharmacy-run' }),
      box: buildFallback('box', { target: 'box' }),
    },
  };
}

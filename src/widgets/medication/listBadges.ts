import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Hourglass from 'lucide-react-native/icons/hourglass';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Luggage from 'lucide-react-native/icons/luggage';
import Stethoscope from 'lucide-react-native/icons/stethoscope';

import { formatCourseSurplus } from './describeForecast';
import { type CalendarDate, countDaysBetween } from '../../domain/calendar/calendarDate';
import { sumBy } from '../../domain/collections';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import { findResumeDate } from '../../domain/reminders/snooze';
import { findUrgentTripTask } from '../../domain/trip/tripTask';
import { formatTripTask } from '../../features/trip/formatTrip';
import { formatShortDate } from '../../shared/format/formatDate';
import { formatNumber } from '../../shared/format/formatQuantity';
import { formatMissedDose, formatShortage } from '../../shared/format/formatShortage';
import { i18n } from '../../shared/i18n/i18n';
import type { BadgeProps } from '../../shared/ui/Badge';

const t = i18n.getFixedT(null, 'home', 'badges');

type StatusBadge = BadgeProps & {
  /** About a date still ahead. Home omits it while something else needs attention. */
  isAdvanceNotice?: boolean;
};

type BadgeRule = (summary: MedicationSummary, today: CalendarDate) => StatusBadge | null;

const getStockBadge: BadgeRule = (summary, today) => {
  const shortage = formatShortage(summary, today);
  if (shortage) {
    return { label: shortage, icon: CircleAlert, tone: 'danger' };
  }
  const isOrdered = summary.stockStatus === 'reorderDue' && findResumeDate(summary.activeSnoozes);
  return summary.stockStatus === 'sufficient' || isOrdered
    ? null
    : {
        label: t(summary.stockStatus === 'low' ? 'low' : 'reorderNow'),
        icon: Bell,
        tone: 'danger',
      };
};

const getSupplyGapBadge: BadgeRule = ({ attentionReasons, nextSupplyDate }, today) =>
  nextSupplyDate && attentionReasons.includes('supplyGap')
    ? {
        label: i18n.t('pharmacyRun:supplyGap', { date: formatShortDate(nextSupplyDate, today) }),
        icon: CalendarClock,
        tone: 'danger',
      }
    : null;

const getSnoozeBadge: BadgeRule = ({ activeSnoozes }, today) => {
  const resumeDate = findResumeDate(activeSnoozes);
  return (
    resumeDate && {
      label: i18n.t('pharmacyRun:snoozedBadge', { date: formatShortDate(resumeDate, today) }),
      icon: BellOff,
      tone: 'neutral',
    }
  );
};

const getMissedDoseBadge: BadgeRule = ({ missedDose, stockStatus }, today) =>
  missedDose && stockStatus !== 'doseOverdue'
    ? { label: formatMissedDose(missedDose, today), icon: CircleAlert, tone: 'warning' }
    : null;

/** Shown only when the fill needs the stock sooner than the reorder date would bring it. */
const getCollectBadge: BadgeRule = ({ forecast, collectBy }, today) => {
  if (
    !collectBy ||
    forecast.kind !== 'runsOut' ||
    collectBy.date >= forecast.reorderDate ||
    forecast.reorderDate <= today
  ) {
    return null;
  }
  const dates = {
    date: formatShortDate(collectBy.date, today),
    fillDate: formatShortDate(collectBy.fillDate, today),
  };
  return collectBy.date <= today
    ? { label: t('collectNow', dates), icon: LayoutGrid, tone: 'danger' }
    : { label: t('collectBy', dates), icon: LayoutGrid, tone: 'neutral', isAdvanceNotice: true };
};

const getTripBadge: BadgeRule = ({ tripTasks, attentionReasons }, today) => {
  const task = findUrgentTripTask(tripTasks, today);
  const tone = attentionReasons.includes('trip') ? 'warning' : 'neutral';
  return (
    task && {
      label: formatTripTask(task, today),
      icon: Luggage,
      tone,
      isAdvanceNotice: tone === 'neutral',
    }
  );
};

const getOwingBadge: BadgeRule = ({ medication, openOwings }) => {
  const quantity = formatNumber(
    sumBy(openOwings, owing => owing.quantity),
    medication.unit,
  );
  return openOwings.length > 0
    ? { label: t('owing', { quantity }), icon: Hourglass, tone: 'owing' }
    : null;
};

const getExpiryBadge: BadgeRule = ({ attentionReasons, renewalScript }, today) => {
  if (!renewalScript || !attentionReasons.includes('expiry')) {
    return null;
  }
  const count = countDaysBetween(today, renewalScript.expiryDate);
  if (count < 0) {
    return { label: t('expired'), icon: CalendarClock, tone: 'danger' };
  }
  return {
    label: count === 0 ? t('expiresToday') : t('expiring', { count }),
    icon: CalendarClock,
    tone: 'warning',
  };
};

const getRepeatsBadge: BadgeRule = ({ attentionReasons }) =>
  attentionReasons.includes('repeatsOut')
    ? { label: t('noRepeats'), icon: Stethoscope, tone: 'warning' }
    : null;

const getPauseBadge: BadgeRule = ({ currentPause, pendingPauseDate }, today) => {
  if (!currentPause) {
    const date = pendingPauseDate && formatShortDate(pendingPauseDate, today);
    return date ? { label: t('pausedFrom', { date }), icon: CirclePause, tone: 'neutral' } : null;
  }
  const label = currentPause.endDate
    ? t('pausedUntil', { date: formatShortDate(currentPause.endDate, today) })
    : t('paused');
  return { label, icon: CirclePause, tone: 'neutral' };
};

const getCourseBadge: BadgeRule = ({ medication, forecast }, today) => {
  if (forecast.kind !== 'coversCourse') {
    return null;
  }
  if (forecast.endDate < today) {
    return { label: t('courseFinished'), icon: CircleCheck, tone: 'neutral' };
  }
  return {
    label: formatCourseSurplus(forecast.spareQuantity, medication.unit),
    icon: CircleCheck,
    tone: 'success',
  };
};

const getDamageBadge: BadgeRule = ({ attentionReasons }) =>
  attentionReasons.includes('damage')
    ? { label: i18n.t('damage:badge'), icon: CircleAlert, tone: 'warning' }
    : null;

const BADGE_RULES = [
  getDamageBadge,
  getMissedDoseBadge,
  getStockBadge,
  getSupplyGapBadge,
  getSnoozeBadge,
  getCollectBadge,
  getTripBadge,
  getOwingBadge,
  getExpiryBadge,
  getRepeatsBadge,
  getPauseBadge,
  getCourseBadge,
];

/** A medication's statuses, most urgent first. */
export function listBadges(summary: MedicationSummary, today: CalendarDate): StatusBadge[] {
  return BADGE_RULES.flatMap(getBadge => getBadge(summary, today) ?? []);
}

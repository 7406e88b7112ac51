import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';

import { formatFillDueDate, formatTotalShortfall } from './formatBoxText';
import { assessReadiness, isShort, type ReadinessItem } from '../../domain/box/assessReadiness';
import { type BoxModel, isNextFillDue } from '../../domain/box/boxModel';
import { formatQuantity } from '../../shared/format/formatQuantity';
import { i18n } from '../../shared/i18n/i18n';
import { Banner, type NoticeProps } from '../../shared/ui/Banner';

const t = i18n.getFixedT(null, 'box', 'nextFill');

function formatReadiness(isDue: boolean, items: readonly ReadinessItem[]): string {
  const shortItems = items.filter(isShort);
  const [item] = shortItems;
  if (!item) {
    return t(items.length > 0 ? 'ready' : 'nothing');
  }
  if (shortItems.length > 1) {
    return t('severalShort', { count: shortItems.length });
  }
  const { name, unit } = item.entry.medication;
  if (!isDue || item.shortfall === 0) {
    return t('oneWillBeShort', { name, quantity: formatQuantity(item.unsuppliedQuantity, unit) });
  }
  const text = t('oneShort', { name, quantity: formatQuantity(item.shortfall, unit) });
  const totalText = formatTotalShortfall(item);
  return totalText ? `${text}. ${totalText}` : text;
}

function getAppearance(isDue: boolean, items: readonly ReadinessItem[]) {
  if (!isDue) {
    return { tone: 'accent', icon: CalendarClock } as const;
  }
  return items.some(isShort)
    ? ({ tone: 'warning' } as const)
    : ({ tone: 'success', icon: CalendarCheck } as const);
}

type NextFillBannerProps = NoticeProps & { model: BoxModel };

/** Leads to Readiness. */
export function NextFillBanner({ model, as: Notice = Banner }: NextFillBannerProps) {
  const navigation = useNavigation();
  const isDue = isNextFillDue(model);
  const items = assessReadiness(model);
  return (
    <Notice
      {...getAppearance(isDue, items)}
      title={formatFillDueDate(model.nextFill.dueDate, model.today)}
      message={formatReadiness(isDue, items)}
      onPress={() => navigation.navigate('BoxReadiness')}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';

import { formatFillDueDate } from './formatBoxText';
import { assessReadiness, isShort, type ReadinessItem } from '../../domain/box/assessReadiness';
import { getNextFill, isFillDue } from '../../domain/box/boxCycle';
import type { BoxModel } from '../../domain/box/boxModel';
import { isFillInProgress } from '../../domain/box/fillSession';
import { listFillSteps } from '../../domain/box/listFillSteps';
import { selectIsActiveProfileReadOnly } from '../../features/profiles/profileSelectors';
import { formatQuantity } from '../../shared/format/formatQuantity';
import { i18n } from '../../shared/i18n/i18n';
import { Banner } from '../../shared/ui/Banner';
import { useAppSelector } from '../../store/hooks';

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
  return isDue && item.shortfall > 0
    ? t('oneShort', { name, quantity: formatQuantity(item.shortfall, unit) })
    : t('oneWillBeShort', { name, quantity: formatQuantity(item.unsuppliedQuantity, unit) });
}

function getAppearance(isDue: boolean, items: readonly ReadinessItem[]) {
  if (!isDue) {
    return { tone: 'accent', icon: CalendarClock } as const;
  }
  return items.some(isShort)
    ? ({ tone: 'warning' } as const)
    : ({ tone: 'success', icon: CalendarCheck } as const);
}

type NextFillBannerProps = { model: BoxModel };

/** Leads to the session in progress, or else to Readiness. */
export function NextFillBanner({ model }: NextFillBannerProps) {
  const navigation = useNavigation();
  const isReadOnly = useAppSelector(selectIsActiveProfileReadOnly);
  const { box, today, fills } = model;
  const fill = fills.find(isFillInProgress);

  if (fill && !isReadOnly) {
    const steps = listFillSteps(model, fill);
    return (
      <Banner
        tone="accent"
        icon={LayoutGrid}
        title={t(`inProgress.${fill.session.kind}`)}
        message={t('progress', {
          confirmedCount: steps.filter(step => step.isConfirmed).length,
          stepCount: steps.length,
        })}
        onPress={() => navigation.navigate('GuidedFill')}
      />
    );
  }

  const isDue = isFillDue(box, today);
  const items = assessReadiness(model);
  return (
    <Banner
      {...getAppearance(isDue, items)}
      title={formatFillDueDate(getNextFill(box, today).dueDate, today)}
      message={formatReadiness(isDue, items)}
      onPress={() => navigation.navigate('BoxReadiness')}
    />
  );
}

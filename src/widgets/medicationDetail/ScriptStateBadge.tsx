import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Clock from 'lucide-react-native/icons/clock';
import Replace from 'lucide-react-native/icons/replace';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import TicketX from 'lucide-react-native/icons/ticket-x';
import { useTranslation } from 'react-i18next';

import type { ScriptState } from '../../domain/scripts/script';
import { Badge, type BadgeProps } from '../../shared/ui/Badge';

const APPEARANCES: Record<ScriptState, Omit<BadgeProps, 'label'>> = {
  active: { icon: CircleCheck, tone: 'success' },
  queued: { icon: Clock, tone: 'accent' },
  superseded: { icon: Replace, tone: 'neutral' },
  dispensed: { icon: ShoppingBag, tone: 'neutral' },
  exhausted: { icon: CircleSlash, tone: 'warning' },
  invalid: { icon: TicketX, tone: 'danger' },
  expired: { icon: CalendarX, tone: 'danger' },
};

type ScriptStateBadgeProps = { state: ScriptState };

export function ScriptStateBadge({ state }: ScriptStateBadgeProps) {
  const { t } = useTranslation();
  return <Badge label={t(`scriptStates.${state}`)} {...APPEARANCES[state]} />;
}

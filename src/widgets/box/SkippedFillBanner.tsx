import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';

import { formatRemainingDates } from './formatBoxText';
import type { BoxModel } from '../../domain/box/boxModel';
import { chooseFill } from '../../domain/box/fillOptions';
import { Banner } from '../../shared/ui/Banner';

type SkippedFillBannerProps = { model: BoxModel };

/** Names the days that "Fill the remaining days" covers, because the grid shows the next fill. */
export function SkippedFillBanner({ model }: SkippedFillBannerProps) {
  const { t } = useTranslation('box', { keyPrefix: 'nextFill' });
  const dates = formatRemainingDates(chooseFill(model, 'fillRemaining'), model.today);
  return <Banner tone="warning" icon={CalendarX} message={t('skipped', { dates })} />;
}

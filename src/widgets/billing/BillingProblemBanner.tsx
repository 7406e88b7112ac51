import { useTranslation } from 'react-i18next';

import type { BillingProblem } from '../../features/billing/getBillingProblem';
import type { Tone } from '../../shared/theme/themes';
import { Banner } from '../../shared/ui/Banner';
import { useAnnouncement } from '../../shared/ui/useAnnouncement';

const TONES: Record<BillingProblem, Tone> = {
  cancelled: 'neutral',
  pending: 'owing',
  nothingToRestore: 'warning',
  unavailable: 'danger',
  failed: 'danger',
  timeout: 'danger',
};

type BillingProblemBannerProps = { problem: BillingProblem };

export function BillingProblemBanner({ problem }: BillingProblemBannerProps) {
  const { t } = useTranslation('billing', { keyPrefix: 'problems' });
  const tone = TONES[problem];
  // A `danger` banner announces itself.
  useAnnouncement(tone === 'danger' ? undefined : t(problem));
  return <Banner tone={tone} message={t(problem)} />;
}

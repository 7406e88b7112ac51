import Tag from 'lucide-react-native/icons/tag';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { RepeatCandidate } from '../../domain/medications/findRepeatTarget';
import { useReviewFormContext } from '../../features/review/useReviewForm';
import { formatMedicationName } from '../../shared/format/formatText';
import { Banner } from '../../shared/ui/Banner';

type MatchNoticeProps = { candidate: RepeatCandidate };

/** Says how the script differs from the saved medication, if it does. */
export function MatchNotice({
  candidate: { summary, differences, otherBrand, isBrandChanged },
}: MatchNoticeProps) {
  const { t } = useTranslation('review', { keyPrefix: 'target' });
  const { control } = useReviewFormContext();
  const [name, strength] = useWatch({ control, name: ['name', 'strength'] });
  const [difference] = differences;

  if (difference && name.trim()) {
    return (
      <Banner
        tone="warning"
        title={t(`differences.${difference}.title`)}
        message={t(`differences.${difference}.message`, {
          script: formatMedicationName({ name, strength }),
          saved: formatMedicationName(summary.medication),
        })}
      />
    );
  }
  return otherBrand ? (
    <Banner
      tone="accent"
      icon={Tag}
      title={t('otherBrand', { brand: otherBrand })}
      message={isBrandChanged ? t('brandChanged') : undefined}
    />
  ) : null;
}

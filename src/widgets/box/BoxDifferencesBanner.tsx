import { useTranslation } from 'react-i18next';

import { isFillDue } from '../../domain/box/boxCycle';
import type { BoxModel } from '../../domain/box/boxModel';
import { chooseFill } from '../../domain/box/fillSession';
import { listBoxDifferences } from '../../domain/box/listBoxDifferences';
import { formatDate } from '../../shared/format/formatDate';
import { formatMedicationName } from '../../shared/format/formatText';
import { Banner } from '../../shared/ui/Banner';

type BoxDifferencesBannerProps = { model: BoxModel; onPress?: () => void };

/** Names the medications whose cells differ from their schedule. */
export function BoxDifferencesBanner({ model, onPress }: BoxDifferencesBannerProps) {
  const { t } = useTranslation('box', { keyPrefix: 'differences' });
  const differences = listBoxDifferences(model);
  if (differences.length === 0) {
    return null;
  }

  const { box, today } = model;
  const isUpdateOffered = chooseFill(model).session.kind === 'update';
  const titleKey = differences.some(({ hasSurplus }) => hasSurplus)
    ? 'surplusTitle'
    : 'missingTitle';
  const sentences: string[] = differences.map(({ medication, firstDate, hasSurplus }) =>
    t(hasSurplus ? 'surplus' : 'missing', {
      name: formatMedicationName(medication),
      date: formatDate(firstDate, today),
    }),
  );
  if (!isUpdateOffered && !isFillDue(box, today)) {
    sentences.push(t('topUp'));
  }
  return (
    <Banner
      tone="warning"
      title={t(isUpdateOffered ? 'updateTitle' : titleKey)}
      onPress={onPress}
      message={sentences.join(' ')}
    />
  );
}

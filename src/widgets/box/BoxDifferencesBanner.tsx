import { useTranslation } from 'react-i18next';

import type { BoxModel } from '../../domain/box/boxModel';
import { listFillActions } from '../../domain/box/fillOptions';
import { listBoxDifferences } from '../../domain/box/listBoxDifferences';
import { formatDate } from '../../shared/format/formatDate';
import { formatMedicationName } from '../../shared/format/formatText';
import { Banner, type NoticeProps } from '../../shared/ui/Banner';

type BoxDifferencesBannerProps = NoticeProps & { model: BoxModel; onPress?: () => void };

/** Names the medications whose cells differ from their schedule. */
export function BoxDifferencesBanner({
  model,
  onPress,
  as: Notice = Banner,
}: BoxDifferencesBannerProps) {
  const { t } = useTranslation('box', { keyPrefix: 'differences' });
  const differences = listBoxDifferences(model);
  if (differences.length === 0) {
    return null;
  }

  const { today } = model;
  const actions = listFillActions(model);
  const titleKey = differences.some(({ kind }) => kind !== 'missing')
    ? 'surplusTitle'
    : 'missingTitle';
  const sentences: string[] = differences.map(({ medication, firstDate, kind }) =>
    t(kind, {
      name: formatMedicationName(medication),
      date: formatDate(firstDate, today),
    }),
  );
  if (actions.includes('continue')) {
    sentences.push(t('finishFirst'));
  } else if (!actions.includes('update') && !actions.includes('start')) {
    sentences.push(t('topUp'));
  }
  return (
    <Notice
      tone="warning"
      title={t(actions.includes('update') ? 'updateTitle' : titleKey)}
      onPress={onPress}
      message={sentences.join(' ')}
    />
  );
}

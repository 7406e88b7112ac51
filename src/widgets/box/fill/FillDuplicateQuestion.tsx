import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { FillFrame } from './FillFrame';
import type { Fill } from '../../../domain/box/box';
import type { DuplicatePair } from '../../../domain/duplicates/listDuplicatePairs';
import { selectSummary } from '../../../features/medications/medicationSelectors';
import { Card } from '../../../shared/ui/Card';
import { useAppSelector } from '../../../store/hooks';
import { DuplicateChoice } from '../../duplicates/DuplicateChoice';
import { PageHeading } from '../PageHeading';

type FillDuplicateQuestionProps = { fill: Fill; pair: DuplicatePair };

/** An answer closes the screen, because it changes what the box needs, which may then be nothing. */
export function FillDuplicateQuestion({ fill, pair }: FillDuplicateQuestionProps) {
  const { t } = useTranslation('duplicates');
  const navigation = useNavigation();
  const earlier = useAppSelector(state => selectSummary(state, pair[0].id));
  const later = useAppSelector(state => selectSummary(state, pair[1].id));
  return (
    <FillFrame fill={fill}>
      <PageHeading title={t('title')} />
      {earlier && later && (
        <Card>
          <DuplicateChoice earlier={earlier} later={later} onSaved={navigation.goBack} />
        </Card>
      )}
    </FillFrame>
  );
}

import type { LucideIcon } from 'lucide-react-native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { LargeRow } from './LargeRow';
import { groupBy } from '../../domain/collections';
import type { MedicationListModel } from '../../domain/medicationList/buildMedicationList';
import type { MedicationChange } from '../../domain/medicationList/listMedicationChanges';
import { describeChange } from '../../features/documents/describeChange';
import { formatDate } from '../../shared/format/formatDate';
import type { Tone } from '../../shared/theme/themes';
import { EmptyState } from '../../shared/ui/EmptyState';
import { IconCircle } from '../../shared/ui/IconCircle';
import { RowGroup } from '../../shared/ui/RowGroup';
import { SectionTitle } from '../../shared/ui/SectionTitle';

const APPEARANCES: Record<MedicationChange['kind'], { icon: LucideIcon; tone: Tone }> = {
  started: { icon: CirclePlus, tone: 'success' },
  restarted: { icon: CirclePlus, tone: 'success' },
  firstRecorded: { icon: CirclePlus, tone: 'neutral' },
  doseChanged: { icon: ArrowRightLeft, tone: 'accent' },
  strengthChanged: { icon: ArrowRightLeft, tone: 'owing' },
  paused: { icon: CirclePause, tone: 'warning' },
  stopped: { icon: CircleStop, tone: 'danger' },
  courseFinished: { icon: CircleCheck, tone: 'neutral' },
};

type ChangesSegmentProps = { list: MedicationListModel };

export function ChangesSegment({ list: { changes, today } }: ChangesSegmentProps) {
  const { t } = useTranslation('medicationList', { keyPrefix: 'noChanges' });
  if (changes.length === 0) {
    return <EmptyState icon={CircleCheck} hue="teal" title={t('title')} message={t('message')} />;
  }

  function renderRow(change: MedicationChange, index: number) {
    const { title, label, details } = describeChange(change, today);
    return (
      <LargeRow
        key={index}
        leading={<IconCircle {...APPEARANCES[change.kind]} />}
        title={title}
        lines={[{ text: label }, ...details.map(text => ({ text, isSecondary: true }))]}
      />
    );
  }

  return [...groupBy(changes, change => change.date)].map(([date, dateChanges]) => (
    <Fragment key={date}>
      <SectionTitle title={formatDate(date, today)} />
      <RowGroup>{dateChanges.map(renderRow)}</RowGroup>
    </Fragment>
  ));
}

import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import { useRouteSummary } from '../../features/medications/useRouteSummary';
import { selectIsProfileReadOnly } from '../../features/profiles/profileSelectors';
import { useOwnerLabel } from '../../features/profiles/useOwnerLabel';
import { selectToday } from '../../features/runtime/runtimeSelectors';
import { formatDate } from '../../shared/format/formatDate';
import type { StackScreenProps } from '../../shared/navigation/routes';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { Columns } from '../../shared/ui/Columns';
import { Screen } from '../../shared/ui/Screen';
import { SegmentedControl } from '../../shared/ui/SegmentedControl';
import { useAppSelector } from '../../store/hooks';
import { MedicationCheckCard } from '../../widgets/damage/MedicationCheckCard';
import { NewCoursePrompt } from '../../widgets/doses/NewCoursePrompt';
import { ForecastSegment } from '../../widgets/medicationDetail/ForecastSegment';
import { HistorySegment } from '../../widgets/medicationDetail/HistorySegment';
import { MedicationActions } from '../../widgets/medicationDetail/MedicationActions';
import { MedicationDetailHeading } from '../../widgets/medicationDetail/MedicationDetailHeading';
import { ScriptsSegment } from '../../widgets/medicationDetail/ScriptsSegment';
import { UnarchiveButton } from '../../widgets/medicationDetail/UnarchiveButton';
import { DoseQuestionSheet } from '../../widgets/missedDoses/DoseQuestionSheet';
import { ReadOnlyBanner } from '../../widgets/profiles/ReadOnlyBanner';

const SEGMENTS = ['forecast', 'scripts', 'history'] as const;

export function MedicationDetailScreen({ route }: StackScreenProps<'MedicationDetail'>) {
  const summary = useRouteSummary(route.params.medicationId);
  return summary && <MedicationDetail summary={summary} />;
}

type MedicationDetailProps = { summary: MedicationSummary };

function MedicationDetail({ summary }: MedicationDetailProps) {
  const { t } = useTranslation(['medicationDetail', 'common']);
  const navigation = useNavigation();
  const { id: medicationId, profileId, archivedDate, isPrescription } = summary.medication;
  const today = useAppSelector(selectToday);
  const isReadOnly = useAppSelector(state => selectIsProfileReadOnly(state, profileId));
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('forecast');
  const segmentProps = { summary, today, isEditable: !isReadOnly && archivedDate === null };

  const mainActions = (
    <Columns>
      {!isReadOnly && (
        <Button
          variant={isPrescription ? 'secondary' : 'primary'}
          label={t('common:actions.recordPickup')}
          onPress={() => navigation.navigate('RecordPickup', { medicationId })}
        />
      )}
      {isPrescription && (
        <Button
          icon={QrCode}
          label={t('common:actions.showCode')}
          onPress={() => navigation.navigate('ShowCode', { medicationId })}
        />
      )}
    </Columns>
  );

  return (
    <Screen
      subtitle={useOwnerLabel(profileId)}
      headerAction={!isReadOnly && <MedicationActions {...segmentProps} />}
      footer={archivedDate ? <UnarchiveButton summary={summary} /> : mainActions}
    >
      <MedicationDetailHeading summary={summary} />
      <DoseQuestionSheet />
      {isReadOnly && <ReadOnlyBanner profileId={profileId} />}
      <MedicationCheckCard summary={summary} />
      {archivedDate !== null && (
        <Banner
          tone="accent"
          icon={Archive}
          title={t('archived.title', { date: formatDate(archivedDate, today) })}
          message={t('archived.message')}
        />
      )}
      <SegmentedControl
        options={SEGMENTS.map(value => ({ value, label: t(`segments.${value}`) }))}
        value={segment}
        onChange={setSegment}
      />
      {segment === 'forecast' && <ForecastSegment {...segmentProps} />}
      {segment === 'scripts' && <ScriptsSegment {...segmentProps} />}
      {segment === 'history' && <HistorySegment {...segmentProps} />}
      <NewCoursePrompt medicationId={medicationId} />
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';

import {
  selectActiveProfile,
  selectIsActiveProfileReadOnly,
} from '../../features/profiles/profileSelectors';
import { describeGpSummary } from '../../features/visit/describeGpSummary';
import { selectVisit } from '../../features/visit/visitSelectors';
import { useIsLargeText } from '../../shared/theme/useIsLargeText';
import { Button } from '../../shared/ui/Button';
import { EmptyState } from '../../shared/ui/EmptyState';
import { Screen } from '../../shared/ui/Screen';
import { useAppSelector } from '../../store/hooks';
import { ExportButtons } from '../../widgets/documents/ExportButtons';
import { ProfileSwitcher } from '../../widgets/profiles/ProfileSwitcher';
import { PackSizeBanner } from '../../widgets/stock/PackSizeBanner';
import { AppointmentCard } from '../../widgets/visit/AppointmentCard';
import { OtherMedicationList } from '../../widgets/visit/OtherMedicationList';
import { RenewalList } from '../../widgets/visit/RenewalList';

export function VisitPrepScreen() {
  const { t } = useTranslation(['visit', 'common']);
  const navigation = useNavigation();
  const profile = useAppSelector(selectActiveProfile);
  const isReadOnly = useAppSelector(selectIsActiveProfileReadOnly);
  const visit = useAppSelector(state => selectVisit(state, profile.id));
  const hasMedications = visit.currentSummaries.length > 0;
  // Large text stacks the buttons, and pinned they would then cover most of a small screen.
  const shouldPinButtons = !useIsLargeText();
  const exportButtons = (
    <ExportButtons
      profile={profile}
      describeDocument={person => describeGpSummary(person, visit)}
    />
  );

  return (
    <Screen
      title={t('common:tabs.VisitPrep')}
      headerAction={<ProfileSwitcher variant="surface" />}
      contentKey={profile.id}
      footer={hasMedications && shouldPinButtons && exportButtons}
    >
      {hasMedications ? (
        <>
          <AppointmentCard profileId={profile.id} visit={visit} />
          <RenewalList visit={visit} />
          {visit.unassessedSummaries.map(summary => (
            <PackSizeBanner key={summary.medication.id} summary={summary} />
          ))}
          {!shouldPinButtons && exportButtons}
          <OtherMedicationList visit={visit} />
        </>
      ) : (
        <EmptyState icon={Stethoscope} title={t('empty.title')} message={t('empty.message')}>
          {!isReadOnly && (
            <Button
              label={t('empty.action')}
              icon={Plus}
              onPress={() => navigation.navigate('Add')}
            />
          )}
        </EmptyState>
      )}
    </Screen>
  );
}

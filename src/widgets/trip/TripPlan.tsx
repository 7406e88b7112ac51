import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { PRIMARY_PROFILE_ID } from '../../domain/profiles/profile';
import { useShareText } from '../../features/actions/useShareText';
import { selectProfiles } from '../../features/profiles/profileSelectors';
import { selectToday } from '../../features/runtime/runtimeSelectors';
import { describeTrip, describeTripStatus } from '../../features/trip/describeTrip';
import type { TripRow } from '../../features/trip/describeTripSteps';
import {
  formatSpareDaysNote,
  formatTripDates,
  formatTripSection,
} from '../../features/trip/formatTrip';
import type { TripDraft } from '../../features/trip/tripThunks';
import { useTripItems } from '../../features/trip/useTripItems';
import { formatList, formatMedicationName, joinDetails } from '../../shared/format/formatText';
import { AppText } from '../../shared/ui/AppText';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { MedicationRow } from '../../shared/ui/MedicationRow';
import { RowGroup } from '../../shared/ui/RowGroup';
import { SectionTitle } from '../../shared/ui/SectionTitle';
import { useAppSelector } from '../../store/hooks';
import { ProfileGroups } from '../pharmacyRun/ProfileGroups';

type TripPlanProps = { trip: TripDraft };

export function TripPlan({ trip }: TripPlanProps) {
  const { t } = useTranslation('trip');
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const shareText = useShareText();
  const travellers = useAppSelector(selectProfiles).filter(({ id }) =>
    trip.profileIds.includes(id),
  );
  const items = useTripItems(trip);
  const sections = describeTrip(items, trip, today);
  const note = formatSpareDaysNote(trip);

  function sharePlan() {
    const title = joinDetails(
      t('shareTitle', { dates: formatTripDates(trip, today) }),
      travellers.some(({ id }) => id !== PRIMARY_PROFILE_ID) &&
        formatList(travellers.map(({ name }) => name)),
    );
    const paragraphs = sections.map(section => formatTripSection(section, travellers));
    shareText(title, [title, ...paragraphs, note].join('\n\n'));
  }

  function renderRow({ summary: { medication }, instruction, detail }: TripRow) {
    return (
      <MedicationRow
        key={`${medication.id}/${instruction}`}
        medication={medication}
        label={formatMedicationName(medication)}
        title={instruction}
        subtitle={detail}
        onPress={() => navigation.navigate('MedicationDetail', { medicationId: medication.id })}
      />
    );
  }

  return (
    <>
      <Banner {...describeTripStatus(items, trip, today)} />
      {sections.map(({ title, rows }) => (
        <Fragment key={title}>
          <SectionTitle title={title} />
          {travellers.length > 1 ? (
            <ProfileGroups items={rows} renderRow={renderRow} />
          ) : (
            <RowGroup>{rows.map(renderRow)}</RowGroup>
          )}
        </Fragment>
      ))}
      <AppText variant="secondary" color="textSecondary" align="center">
        {note}
      </AppText>
      <Button variant="secondary" icon={Share} label={t('share')} onPress={sharePlan} />
    </>
  );
}

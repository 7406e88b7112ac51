import Share from 'lucide-react-native/icons/share';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { countDaysBetween } from '../../domain/calendar/calendarDate';
import { planTrip, type TripDates } from '../../domain/trip/planTrip';
import { useShareText } from '../../features/actions/useShareText';
import { selectProfileSummaries } from '../../features/medications/medicationSelectors';
import { selectToday } from '../../features/session/sessionSelectors';
import { describeTrip, formatTripText } from '../../features/trip/describeTrip';
import { formatDate } from '../../shared/format/formatDate';
import { formatMedicationName, joinDetails } from '../../shared/format/formatText';
import { AppText } from '../../shared/ui/AppText';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { MedicationRow } from '../../shared/ui/MedicationRow';
import { RowGroup } from '../../shared/ui/RowGroup';
import { SectionTitle } from '../../shared/ui/SectionTitle';
import { useAppSelector } from '../../store/hooks';

type TripPlanProps = TripDates & { ownerLabel: string | undefined };

export function TripPlan({ startDate, endDate, ownerLabel }: TripPlanProps) {
  const { t } = useTranslation(['trip', 'common']);
  const today = useAppSelector(selectToday);
  const shareText = useShareText();
  const items = planTrip(useAppSelector(selectProfileSummaries), { startDate, endDate });
  const sections = describeTrip(items, today);
  const shortCount = items.filter(item => item.shortage).length;
  const days = t('common:dates.dayCount', { count: countDaysBetween(startDate, endDate) + 1 });

  function sharePlan() {
    const title = joinDetails(
      t('shareTitle', { start: formatDate(startDate, today), end: formatDate(endDate, today) }),
      ownerLabel,
    );
    shareText(title, formatTripText(title, sections));
  }

  return (
    <>
      {shortCount > 0 ? (
        <Banner
          tone="warning"
          title={t('short', { count: shortCount })}
          message={t('shortDetail', { days })}
        />
      ) : (
        <Banner tone="success" title={t('enough', { days })} message={t('enoughDetail')} />
      )}
      {sections.map(({ title, rows }) => (
        <Fragment key={title}>
          <SectionTitle title={title} />
          <RowGroup>
            {rows.map(({ medication, instruction, detail }) => (
              <MedicationRow
                key={medication.id}
                medication={medication}
                label={formatMedicationName(medication)}
                title={instruction}
                subtitle={detail}
              />
            ))}
          </RowGroup>
        </Fragment>
      ))}
      <AppText variant="secondary" color="textSecondary" align="center">
        {t('exactAmounts')}
      </AppText>
      <Button variant="secondary" icon={Share} label={t('share')} onPress={sharePlan} />
    </>
  );
}

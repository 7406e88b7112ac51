import Archive from 'lucide-react-native/icons/archive';
import { useTranslation } from 'react-i18next';

import { selectArchivedSummaries } from '../../features/medications/medicationSelectors';
import { selectActiveProfileId } from '../../features/profiles/profileSelectors';
import { useOwnerLabel } from '../../features/profiles/useOwnerLabel';
import { selectToday } from '../../features/runtime/runtimeSelectors';
import { formatDate } from '../../shared/format/formatDate';
import type { StackScreenProps } from '../../shared/navigation/routes';
import { Banner } from '../../shared/ui/Banner';
import { EmptyState } from '../../shared/ui/EmptyState';
import { MedicationRow } from '../../shared/ui/MedicationRow';
import { RowGroup } from '../../shared/ui/RowGroup';
import { Screen } from '../../shared/ui/Screen';
import { useAppSelector } from '../../store/hooks';

export function ArchiveScreen({ navigation }: StackScreenProps<'Archive'>) {
  const { t } = useTranslation('home', { keyPrefix: 'archive' });
  const today = useAppSelector(selectToday);
  const summaries = useAppSelector(selectArchivedSummaries);
  const ownerLabel = useOwnerLabel(useAppSelector(selectActiveProfileId));

  return (
    <Screen title={t('title')} subtitle={ownerLabel}>
      {summaries.length === 0 ? (
        <EmptyState icon={Archive} title={t('emptyTitle')} message={t('emptyMessage')} />
      ) : (
        <>
          <RowGroup>
            {summaries.map(({ medication }) => (
              <MedicationRow
                key={medication.id}
                medication={medication}

                subtitle={t('archivedOn', {
                  date: formatDate(medication.archivedDate ?? today, today),
                })}
                onPress={() =>
                  navigation.navigate('MedicationDetail', { medicationId: medication.id })
                }
              />
            ))}
          </RowGroup>
          <Banner tone="neutral" message={t('explanation')} />
        </>
      )}
    </Screen>
  );
}

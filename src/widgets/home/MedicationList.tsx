import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MedicationCard } from './MedicationCard';
import { MedicationSearchField } from './MedicationSearchField';
import { matchesSearch } from '../../domain/medications/matchMedication';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import { selectProfileSummaries } from '../../features/medications/medicationSelectors';
import { selectToday } from '../../features/session/sessionSelectors';
import { EmptyState } from '../../shared/ui/EmptyState';
import { SectionTitle } from '../../shared/ui/SectionTitle';
import { useAppSelector } from '../../store/hooks';

const MAX_CARDS_WITHOUT_SEARCH = 8;

/** The active profile's cards in attention order, with a search field when there are many. */
export function MedicationList() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const summaries = useAppSelector(selectProfileSummaries);
  const [query, setQuery] = useState('');
  const openCard = useCallback(
    (medicationId: string) => navigation.navigate('CardDetail', { medicationId }),
    [navigation],
  );

  const isSearchable = summaries.length > MAX_CARDS_WITHOUT_SEARCH;
  const matches = isSearchable
    ? summaries.filter(summary => matchesSearch(summary.medication, query))
    : summaries;

  function renderSection(title: string, sectionSummaries: MedicationSummary[]) {
    return sectionSummaries.length === 0 ? null : (
      <>
        <SectionTitle title={title} />
        {sectionSummaries.map(summary => (
          <MedicationCard
            key={summary.medication.id}
            summary={summary}
            today={today}
            onOpen={openCard}
          />
        ))}
      </>
    );
  }

  return (
    <>
      {isSearchable && <MedicationSearchField query={query} onChange={setQuery} />}
      {renderSection(
        t('sections.attention'),
        matches.filter(summary => summary.attentionReasons.length > 0),
      )}
      {renderSection(
        t('sections.onTrack'),
        matches.filter(summary => summary.attentionReasons.length === 0),
      )}
      {matches.length === 0 && (
        <EmptyState
          icon={SearchX}
          title={t('search.noMatchTitle')}
          message={t('search.noMatchMessage', { query: query.trim() })}
        />
      )}
    </>
  );
}

import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MedicationList } from './MedicationList';
import { MedicationSearchField } from './MedicationSearchField';
import { matchesSearch } from '../../domain/medications/matchMedication';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import { BrandHeader } from '../../shared/ui/BrandHeader';
import { EmptyState } from '../../shared/ui/EmptyState';

type MedicationSearchProps = { summaries: MedicationSummary[]; onClose: () => void };

/** Home with only a search field above the list, so that the matches stay clear of the keyboard. */
export function MedicationSearch({ summaries, onClose }: MedicationSearchProps) {
  const { t } = useTranslation('home', { keyPrefix: 'search' });
  const [query, setQuery] = useState('');
  const matches = summaries.filter(summary => matchesSearch(summary.medication, query));

  return (
    <MedicationList
      summaries={matches}
      header={
        <BrandHeader>
          <MedicationSearchField query={query} onChange={setQuery} onClose={onClose} />
        </BrandHeader>
      }
      footer={
        matches.length > 0 ? null : (
          <EmptyState
            icon={SearchX}
            title={t('noMatchTitle')}
            message={t('noMatchMessage', { query: query.trim() })}
          />
        )
      }
    />
  );
}

import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { CatalogEntry } from '../../domain/catalog/listCatalogEntries';
import { searchCatalog } from '../../domain/catalog/searchCatalog';
import { formatProductDetails } from '../../shared/format/formatProduct';
import { minHeight, spacing } from '../../shared/theme/scales';
import { useIsLargeText } from '../../shared/theme/useIsLargeText';
import { AppText } from '../../shared/ui/AppText';
import { ListRow } from '../../shared/ui/ListRow';
import { MedicationAvatar } from '../../shared/ui/MedicationAvatar';
import { PressableScale } from '../../shared/ui/PressableScale';
import { RowGroup } from '../../shared/ui/RowGroup';

const MAX_SUGGESTION_COUNT = 4;

type NameSuggestionsProps = {
  query: string;
  onSelect: (entry: CatalogEntry) => void;
  onDismiss: () => void;
};

export function NameSuggestions({ query, onSelect, onDismiss }: NameSuggestionsProps) {
  const { t } = useTranslation('review', { keyPrefix: 'medication' });
  const isLargeText = useIsLargeText();
  const entries = useMemo(() => searchCatalog(query).slice(0, MAX_SUGGESTION_COUNT), [query]);

  return (
    <RowGroup isPlain>
      {entries.map(entry => (
        <ListRow
          key={`${entry.name} ${entry.form} ${entry.unit}`}
          title={entry.name}
          subtitle={formatProductDetails(entry)}
          leading={<MedicationAvatar medication={{ form: entry.form, avatar: null }} size={40} />}
          trailing={false}
          onPress={() => onSelect(entry)}
        />
      ))}
      <PressableScale onPress={onDismiss} style={styles.dismissRow}>
        <AppText variant="bodyStrong" color="accent">
          {t('useAsTyped')}
        </AppText>
        {!isLargeText && (
          <AppText color="textSecondary" numberOfLines={1} style={styles.query}>
            {t('quotedName', { name: query })}
          </AppText>
        )}
      </PressableScale>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  dismissRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: minHeight.input,
  },
  query: { flex: 1 },
});

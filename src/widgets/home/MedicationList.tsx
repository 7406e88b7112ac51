import { useNavigation } from '@react-navigation/native';
import { partition } from 'es-toolkit/array';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MedicationSummaryRow } from './MedicationSummaryRow';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import { selectToday } from '../../features/runtime/runtimeSelectors';
import { spacing } from '../../shared/theme/scales';
import { useTheme } from '../../shared/theme/useTheme';
import { AppText } from '../../shared/ui/AppText';
import { GradientFill } from '../../shared/ui/GradientFill';
import { InlineButton } from '../../shared/ui/InlineButton';
import { useAppSelector } from '../../store/hooks';

/** Fills a tablet's screen. Each section's header and footer count too. */
const INITIAL_CELL_COUNT = 16;

type MedicationListProps = {
  /** In attention order. */
  summaries: MedicationSummary[];
  header: ReactElement;
  footer: ReactElement | null;
  /** Adds a Search button beside the first section's title. */
  onSearch?: () => void;
};

/** Scrolls Home under the status bar, which keeps a strip of the gradient behind it once the header leaves. */
export function MedicationList({ summaries, header, footer, onSearch }: MedicationListProps) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { gradients } = useTheme();
  const insets = useSafeAreaInsets();
  const today = useAppSelector(selectToday);
  const [isScrolled, setIsScrolled] = useState(false);
  const openMedication = useCallback(
    (medicationId: string) => navigation.navigate('MedicationDetail', { medicationId }),
    [navigation],
  );

  const [needingAttention, onTrack] = partition(
    summaries,
    summary => summary.attentionReasons.length > 0,
  );
  const sections = [
    { key: 'attention', title: t('sections.attention'), data: needingAttention },
    { key: 'onTrack', title: t('sections.onTrack'), data: onTrack },
  ].filter(section => section.data.length > 0);

  return (
    <>
      <SectionList
        sections={sections}
        keyExtractor={summary => summary.medication.id}
        renderSectionHeader={({ section }) => (
          <View style={styles.sectionHeader}>
            <AppText role="heading" variant="secondaryStrong" color="textSecondary">
              {section.title}
            </AppText>
            {onSearch && section === sections[0] && (
              <InlineButton
                variant="plain"
                icon={Search}
                label={t('search.open')}
                accessibleName={t('search.label')}
                onPress={onSearch}
              />
            )}
          </View>
        )}
        renderItem={({ item, index, section }) => (
          <MedicationSummaryRow
            summary={item}
            today={today}
            isFirst={index === 0}
            isLast={index === section.data.length - 1}
            onOpen={openMedication}
          />
        )}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        ListFooterComponentStyle={styles.footer}
        initialNumToRender={INITIAL_CELL_COUNT}
        stickySectionHeadersEnabled={false}
        bounces={false}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.y > spacing.sm)}
      />
      {isScrolled && (
        <View style={[styles.statusBarBackground, { height: insets.top }]}>
          <GradientFill colors={gradients.brand.slice(0, 2)} direction="horizontal" />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sectionHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    minHeight: 36,
    paddingHorizontal: spacing.xxl,
  },
  footer: { gap: spacing.md, padding: spacing.md },
  statusBarBackground: { position: 'absolute', top: 0, left: 0, right: 0 },
});

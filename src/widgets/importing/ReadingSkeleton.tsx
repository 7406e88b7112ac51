import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { minHeight, spacing } from '../../shared/theme/scales';
import { Banner } from '../../shared/ui/Banner';
import { Card } from '../../shared/ui/Card';
import { Columns } from '../../shared/ui/Columns';
import { Skeleton } from '../../shared/ui/Skeleton';
import { useAnnouncement } from '../../shared/ui/useAnnouncement';

/** The outline of Review's fields, shown while a script's page loads. */
export function ReadingSkeleton() {
  const { t } = useTranslation('importing');
  useAnnouncement(t('link.reading'));
  return (
    <View accessible role="progressbar" aria-label={t('link.reading')} style={styles.cards}>
      <Banner
        tone="accent"
        icon={CloudDownload}
        title={t('link.reading')}
        message={t('link.readingMessage')}
      />
      <CardSkeleton />
      <CardSkeleton />
    </View>
  );
}

function CardSkeleton() {
  return (
    <Card>
      <View style={styles.heading}>
        <Skeleton height={minHeight.touchTarget} width={minHeight.touchTarget} />
        <Skeleton height={spacing.xl} width="45%" />
      </View>
      <Skeleton height={minHeight.input} />
      <Columns>
        <Skeleton height={minHeight.input} />
        <Skeleton height={minHeight.input} />
      </Columns>
    </Card>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../shared/theme/scales';
import { BrandHeader, HEADER_OVERLAP } from '../../shared/ui/BrandHeader';
import { Card } from '../../shared/ui/Card';
import { Columns } from '../../shared/ui/Columns';
import { LightStatusBar } from '../../shared/ui/LightStatusBar';
import { Skeleton } from '../../shared/ui/Skeleton';

const ROW_INDEXES = [0, 1, 2, 3];

/** Home's skeleton, shown while the database opens. */
export function LoadingScreen() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.screen}>
      <LightStatusBar />
      <BrandHeader>
        <Skeleton height={44} width={120} color="brandTile" />
        <Columns>
          <Skeleton height={58} color="brandTile" />
          <Skeleton height={58} color="brandTile" />
        </Columns>
      </BrandHeader>
      <Card style={styles.card}>
        {ROW_INDEXES.map(index => (
          <View key={index} style={styles.row}>
            <Skeleton height={40} width={40} />
            <View style={styles.lines}>
              <Skeleton height={18} width="60%" />
              <Skeleton height={12} width="85%" />
              <Skeleton height={12} width="75%" />
            </View>
          </View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  card: { gap: spacing.xxl, marginTop: -HEADER_OVERLAP, marginHorizontal: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});

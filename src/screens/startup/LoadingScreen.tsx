import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../shared/theme/scales';
import { BrandHeader } from '../../shared/ui/BrandHeader';
import { Card } from '../../shared/ui/Card';
import { Columns } from '../../shared/ui/Columns';
import { LightStatusBar } from '../../shared/ui/LightStatusBar';
import { Skeleton } from '../../shared/ui/Skeleton';
import { HomeTitleBar } from '../../widgets/home/HomeTitleBar';

const CARD_INDEXES = [0, 1, 2];

/** Home's skeleton, shown while the database opens. */
export function LoadingScreen() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.screen}>
      <LightStatusBar />
      <BrandHeader>
        <HomeTitleBar />
        <Columns>
          <Skeleton height={94} color="brandTile" />
          <Skeleton height={94} color="brandTile" />
        </Columns>
        <Skeleton height={68} color="brandTile" />
      </BrandHeader>
      <View style={styles.cards}>
        {CARD_INDEXES.map(index => (
          <Card key={index}>
            <View style={styles.heading}>
              <Skeleton height={48} width={48} />
              <Skeleton height={18} width="50%" />
            </View>
            <Skeleton height={8} />
            <Skeleton height={18} width="80%" />
          </Card>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  cards: { gap: spacing.md, padding: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});

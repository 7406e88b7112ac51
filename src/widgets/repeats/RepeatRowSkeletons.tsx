import { StyleSheet, View } from 'react-native';

import { minHeight, spacing } from '../../shared/theme/scales';
import { RowGroup } from '../../shared/ui/RowGroup';
import { Skeleton } from '../../shared/ui/Skeleton';

const MAX_ROW_COUNT = 6;

type RepeatRowSkeletonsProps = { rowCount: number };

/** The outlines of the scripts that are still to be read. */
export function RepeatRowSkeletons({ rowCount }: RepeatRowSkeletonsProps) {
  return (
    <RowGroup>
      {Array.from({ length: Math.min(rowCount, MAX_ROW_COUNT) }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton height={minHeight.touchTarget} width={minHeight.touchTarget} />
          <View style={styles.lines}>
            <Skeleton height={spacing.lg} width="70%" />
            <Skeleton height={spacing.md} width="45%" />
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.lg },
  lines: { flex: 1, gap: spacing.sm },
});

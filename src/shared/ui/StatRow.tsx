import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { WrapRow } from './WrapRow';
import { spacing } from '../theme/scales';
import type { ColorName } from '../theme/themes';

export type StatProps = {
  label: string;
  value: string;
  color?: ColorName;
};

/** A small label above its value. */
function Stat({ label, value, color }: StatProps) {
  return (
    <View accessible>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="secondaryStrong" color={color}>
        {value}
      </AppText>
    </View>
  );
}

type StatRowProps = { stats: StatProps[] };

export function StatRow({ stats }: StatRowProps) {
  return (
    <WrapRow style={styles.row}>
      {stats.map(stat => (
        <Stat key={stat.label} {...stat} />
      ))}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', columnGap: spacing.md },
});

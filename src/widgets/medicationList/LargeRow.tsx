import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../shared/theme/scales';
import { useIsLargeText } from '../../shared/theme/useIsLargeText';
import { AppText } from '../../shared/ui/AppText';
import { PressableScale } from '../../shared/ui/PressableScale';

type LargeRowProps = {
  /** An avatar or an icon, which large text hides. */
  leading: ReactNode;
  title: string;
  /** Empty lines are skipped. */
  lines: { text: string; isSecondary?: boolean }[];
  onPress?: () => void;
  children?: ReactNode;
};

/** A row in large type, for a phone that is handed to another reader. */
export function LargeRow({ leading, title, lines, onPress, children }: LargeRowProps) {
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {!isLargeText && leading}
      <View style={styles.text}>
        <AppText variant="heading">{title}</AppText>
        {lines
          .filter(line => line.text !== '')
          .map(({ text, isSecondary }, index) => (
            <AppText
              key={index}
              variant={isSecondary ? 'body' : 'bodyLarge'}
              color={isSecondary ? 'textSecondary' : 'text'}
            >
              {text}
            </AppText>
          ))}
        {children}
      </View>
    </>
  );
  return onPress ? (
    <PressableScale onPress={() => onPress()} style={styles.row}>
      {content}
    </PressableScale>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1, justifyContent: 'center', gap: 2 },
});

import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { spacing } from '../theme/scales';

type SectionTitleProps = { title: string };

export function SectionTitle({ title }: SectionTitleProps) {
  return (
    <AppText role="heading" variant="secondaryStrong" color="textSecondary" style={styles.title}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.xs, marginBottom: -spacing.xs, paddingHorizontal: spacing.sm },
});

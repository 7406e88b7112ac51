import { StyleSheet, View } from 'react-native';

import { spacing } from '../../shared/theme/scales';
import { AppText } from '../../shared/ui/AppText';

type PageHeadingProps = { title: string; message?: string };

export function PageHeading({ title, message }: PageHeadingProps) {
  return (
    <View style={styles.container}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {message ? <AppText color="textSecondary">{message}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, marginTop: spacing.xs, paddingHorizontal: spacing.sm },
});

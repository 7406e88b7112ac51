import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { spacing } from '../theme/scales';

type HeadlineProps = {
  title: string;
  message: string;
  variant?: 'title' | 'heading';
  style?: StyleProp<ViewStyle>;
};

/** A centred heading above its explanation. */
export function Headline({ title, message, variant = 'heading', style }: HeadlineProps) {
  return (
    <View style={[styles.container, style]}>
      <AppText role="heading" variant={variant} align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignSelf: 'stretch', gap: spacing.sm } });

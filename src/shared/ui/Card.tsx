import { View, type ViewProps } from 'react-native';

import { radius, spacing } from '../theme/scales';
import { createThemedStyles } from '../theme/useTheme';

export function Card({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...props} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing.lg,
    padding: spacing.xl,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
}));

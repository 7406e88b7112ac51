import { View } from 'react-native';

import { createThemedStyles } from '../theme/useTheme';

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  divider: { height: 1, backgroundColor: colors.divider },
}));

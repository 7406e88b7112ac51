import FileText from 'lucide-react-native/icons/file-text';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import PillBottle from 'lucide-react-native/icons/pill-bottle';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../shared/theme/scales';
import { AppText } from '../../shared/ui/AppText';
import { ShapeIcon } from '../../shared/ui/ShapeIcon';

export function AddIntroduction() {
  const { t } = useTranslation('importing', { keyPrefix: 'add' });
  return (
    <View style={styles.introduction}>
      <View style={styles.artwork}>
        <ShapeIcon icon={FileText} shape="diamond" hue="amber" size={64} />
        <ShapeIcon icon={MessageSquareText} shape="flower" hue="violet" size={96} />
        <ShapeIcon icon={PillBottle} shape="hexagon" hue="teal" size={64} />
      </View>
      <AppText variant="heading" align="center">
        {t('heading')}
      </AppText>
      <AppText color="textSecondary" align="center">
        {t('message')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs, padding: spacing.md },
  artwork: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: spacing.md,
    marginBottom: spacing.lg,
  },
});

import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import type { Hue } from '../../domain/records/fieldSchemas';
import { spacing } from '../../shared/theme/scales';
import { useIsLargeText } from '../../shared/theme/useIsLargeText';
import { Headline } from '../../shared/ui/Headline';
import { ShapeIcon } from '../../shared/ui/ShapeIcon';

type SyncHeadlineProps = { icon: LucideIcon; hue: Hue; title: string; message: string };

/** The top of a card: a shape, a heading and one explanation. */
export function SyncHeadline({ icon, hue, title, message }: SyncHeadlineProps) {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.container}>
      {!isLargeText && <ShapeIcon icon={icon} shape="flower" hue={hue} size={80} />}
      <Headline title={title} message={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.md },
});

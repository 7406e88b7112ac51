import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { ShapeIcon } from './ShapeIcon';
import { WrapRow } from './WrapRow';
import type { Hue } from '../../domain/records/fieldSchemas';
import { spacing } from '../theme/scales';
import { useIsLargeText } from '../theme/useIsLargeText';

type OfferCardProps = {
  icon: LucideIcon;
  hue: Hue;
  title: string;
  message: string;
  acceptLabel: string;
  declineLabel: string;
  onAccept: () => void;
  onDecline: () => void;
};

/** A suggestion that stays until the user accepts or declines it. */
export function OfferCard({
  icon,
  hue,
  title,
  message,
  acceptLabel,
  declineLabel,
  onAccept,
  onDecline,
}: OfferCardProps) {
  const isLargeText = useIsLargeText();
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        {!isLargeText && <ShapeIcon icon={icon} shape="flower" hue={hue} size={48} />}
        <AppText role="heading" variant="subheading" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText variant="secondary" color="textSecondary">
        {message}
      </AppText>
      <WrapRow>
        <Button
          isSmall
          variant="neutral"
          label={declineLabel}
          style={styles.button}
          onPress={onDecline}
        />
        <Button isSmall label={acceptLabel} style={styles.button} onPress={onAccept} />
      </WrapRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  button: { flexGrow: 1, flexShrink: 1 },
});

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import type { BadgeProps } from './Badge';
import { Icon } from './Icon';
import { useAnnouncement } from './useAnnouncement';
import { WrapRow } from './WrapRow';
import { spacing } from '../theme/scales';

export type FieldFrameProps = {
  label?: string;
  /** A short status beside the label, such as "From your script". */
  status?: BadgeProps;
  hint?: string;
  errorMessage?: string;
};

/** The label above an input, and the error or hint below it. */
export function FieldFrame({
  label,
  status,
  hint,
  errorMessage,
  children,
}: FieldFrameProps & { children: ReactNode }) {
  useAnnouncement(errorMessage);
  return (
    <View style={styles.frame}>
      {label ? (
        <WrapRow style={styles.labelRow}>
          <AppText variant="secondary" color="textSecondary" style={styles.text}>
            {label}
          </AppText>
          {status && (
            <View style={styles.note}>
              <Icon icon={status.icon} color={status.tone} size={14} />
              <AppText variant="captionStrong" color={status.tone} style={styles.text}>
                {status.label}
              </AppText>
            </View>
          )}
        </WrapRow>
      ) : null}
      {children}
      {errorMessage ? (
        <View accessible role="alert" style={styles.note}>
          <Icon icon={CircleAlert} color="danger" size={16} />
          <AppText variant="secondary" color="danger" style={styles.text}>
            {errorMessage}
          </AppText>
        </View>
      ) : null}
      {hint && !errorMessage ? (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  labelRow: { justifyContent: 'space-between', rowGap: 0 },
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
  text: { flexShrink: 1 },
});

import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { type ViewProps, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconCircle } from './IconCircle';
import { PressableScale } from './PressableScale';
import { Subtitle } from './Subtitle';
import { WholeWordText } from './WholeWordText';
import { minHeight, spacing } from '../theme/scales';
import type { Tone } from '../theme/themes';
import { useIsLargeText } from '../theme/useIsLargeText';

export type ListRowProps = Pick<
  ViewProps,
  'role' | 'accessible' | 'tabIndex' | 'aria-checked' | 'aria-expanded' | 'aria-label'
> & {
  title: string;
  /** Small text above the title, for a label-and-value row. */
  label?: string;
  subtitle?: string;
  /** Names what tapping the row does, when it has no chevron. */
  actionHint?: string;
  /** Secondary text at the end of the row. */
  value?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Replaces `icon`, for example with an avatar. */
  leading?: ReactNode;
  /** Replaces the chevron. It is part of the row's touch target, so it has no other action. */
  trailing?: ReactNode;
  /** Controls beside the row, with touch targets of their own. */
  actions?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
};

export function ListRow({
  title,
  label,
  subtitle,
  actionHint,
  value,
  icon,
  tone,
  leading,
  trailing,
  actions,
  onPress,
  isDisabled,
  ...accessibilityProps
}: ListRowProps) {
  const isLargeText = useIsLargeText();
  const { width: windowWidth } = useWindowDimensions();
  // 0 until the first layout.
  const [textWidth, setTextWidth] = useState(0);
  const valueText = value ? <AppText color="textSecondary">{value}</AppText> : null;
  // With large text, a control beside the details would leave them two words a line.
  const isTrailingBesideTitle = isLargeText && Boolean(trailing);
  const details = (
    <>
      <Subtitle text={subtitle} />
      {actionHint ? (
        <AppText variant="secondaryStrong" color="accent">
          {actionHint}
        </AppText>
      ) : null}
      {isLargeText && valueText}
    </>
  );
  const content = (
    <>
      {!isLargeText && (leading ?? (icon && <IconCircle icon={icon} tone={tone} />))}
      <View style={styles.text} onLayout={event => setTextWidth(event.nativeEvent.layout.width)}>
        <Subtitle text={label} />
        <WholeWordText
          variant="bodyStrong"
          color={tone === 'danger' ? 'danger' : 'text'}
          maxWidth={textWidth || windowWidth}
        >
          {title}
        </WholeWordText>
        {!isTrailingBesideTitle && details}
      </View>
      {!isLargeText && valueText}
      {trailing ??
        (onPress && !actions && <Icon icon={ChevronRight} color="textSecondary" size={20} />)}
      {isTrailingBesideTitle && <View style={styles.fullWidthDetails}>{details}</View>}
    </>
  );
  const rowStyle = [
    styles.row,
    !isLargeText && styles.growingRow,
    isTrailingBesideTitle && styles.wrappedRow,
  ];

  return (
    <View style={!isLargeText && styles.container}>
      {onPress ? (
        <PressableScale
          onPress={() => onPress()}
          disabled={isDisabled}
          style={rowStyle}
          {...accessibilityProps}
        >
          {content}
        </PressableScale>
      ) : (
        <View accessible style={rowStyle} {...accessibilityProps}>
          {content}
        </View>
      )}
      {actions ? (
        <View style={[styles.actions, isLargeText && styles.stackedActions]}>{actions}</View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.md,
    minHeight: minHeight.row,
    paddingVertical: spacing.md,
  },
  growingRow: { flex: 1 },
  wrappedRow: { flexWrap: 'wrap', alignContent: 'center' },
  text: { flex: 1 },
  fullWidthDetails: { width: '100%' },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stackedActions: { flexWrap: 'wrap', paddingBottom: spacing.md },
});

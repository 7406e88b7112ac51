import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { useAnnouncement } from './useAnnouncement';
import { minHeight, radius, spacing } from '../theme/scales';
import type { Tone } from '../theme/themes';
import { useIsLargeText } from '../theme/useIsLargeText';
import { useTheme } from '../theme/useTheme';

export const TONE_ICONS: Record<Tone, LucideIcon> = {
  accent: Info,
  neutral: Info,
  danger: CircleAlert,
  warning: TriangleAlert,
  success: CircleCheck,
  owing: Hourglass,
};

export type BannerProps = {
  tone: Tone;
  title?: string;
  message?: string;
  icon?: LucideIcon;
  onPress?: () => void;
};

/** The props of a notice that is a `Banner` on its own screen, and a `TaskRow` on Home. */
export type NoticeProps = { as?: ComponentType<BannerProps> };

/** A tinted notice. A `danger` banner is an error, which screen readers announce when it appears. */
export function Banner({ tone, title, message, icon = TONE_ICONS[tone], onPress }: BannerProps) {
  const { tints } = useTheme();
  const isLargeText = useIsLargeText();
  const isError = tone === 'danger';
  useAnnouncement(isError ? [title, message].filter(Boolean).join('. ') : undefined);

  const style = [
    styles.banner,
    isLargeText && styles.wrappedBanner,
    { backgroundColor: tints[tone] },
  ];
  const chevron = onPress && <Icon icon={ChevronRight} color={tone} size={20} />;
  const content = (
    <>
      <Icon icon={icon} color={tone} size={title ? 24 : 20} />
      {isLargeText && chevron}
      <View style={isLargeText ? styles.fullWidthText : styles.text}>
        {title ? (
          <AppText variant="bodyStrong" color={tone}>
            {title}
          </AppText>
        ) : null}
        {message ? (
          <AppText variant="secondary" color={tone}>
            {message}
          </AppText>
        ) : null}
      </View>
      {!isLargeText && chevron}
    </>
  );

  return onPress ? (
    <PressableScale onPress={() => onPress()} style={style}>
      {content}
    </PressableScale>
  ) : (
    <View accessible role={isError ? 'alert' : undefined} style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    minHeight: minHeight.input,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.sheet,
  },
  wrappedBanner: { flexWrap: 'wrap', justifyContent: 'space-between' },
  text: { flex: 1 },
  fullWidthText: { width: '100%' },
});

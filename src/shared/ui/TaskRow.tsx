import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { AppText } from './AppText';
import { type BannerProps, TONE_ICONS } from './Banner';
import { Icon } from './Icon';
import { IconCircle } from './IconCircle';
import { InlineButton } from './InlineButton';
import { PressableScale } from './PressableScale';
import { minHeight, spacing } from '../theme/scales';
import { useIsLargeText } from '../theme/useIsLargeText';
import { createThemedStyles } from '../theme/useTheme';

export const TASK_DIVIDER_WIDTH = 1;

type TaskRowProps = BannerProps & {
  /** A second control, such as "Not now". It replaces the chevron. */
  action?: { label: string; onPress: () => void };
};

/** A row of Home's task card. It draws the divider above itself. */
export function TaskRow({
  tone,
  title,
  message,
  icon = TONE_ICONS[tone],
  onPress,
  action,
}: TaskRowProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {!isLargeText && <IconCircle icon={icon} tone={tone} size={36} />}
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        {message ? (
          <AppText
            variant="secondary"
            color={tone === 'warning' || tone === 'danger' ? tone : 'textSecondary'}
          >
            {message}
          </AppText>
        ) : null}
      </View>
      {onPress && !action && <Icon icon={ChevronRight} color="textSecondary" size={20} />}
    </>
  );
  const contentStyle = [styles.content, isLargeText && styles.fullWidthContent];

  return (
    <View testID="task-row" style={styles.row}>
      {onPress ? (
        <PressableScale onPress={() => onPress()} style={contentStyle}>
          {content}
        </PressableScale>
      ) : (
        <View accessible style={contentStyle}>
          {content}
        </View>
      )}
      {action && <InlineButton variant="plain" {...action} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    borderTopWidth: TASK_DIVIDER_WIDTH,
    borderTopColor: colors.divider,
  },
  content: {
    flexGrow: 1,
    flexBasis: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: minHeight.button,
    paddingLeft: 2,
    paddingVertical: 6,
  },
  fullWidthContent: { flexBasis: '100%', gap: 0, paddingLeft: 0 },
  text: { flex: 1 },
}));

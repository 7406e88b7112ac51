import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { minHeight, radius, spacing } from '../../shared/theme/scales';
import type { Tone } from '../../shared/theme/themes';
import { createThemedStyles, useTheme } from '../../shared/theme/useTheme';
import { AppText } from '../../shared/ui/AppText';
import { Icon } from '../../shared/ui/Icon';
import { PressableScale } from '../../shared/ui/PressableScale';

/** The alpha channel, in hexadecimal, of the shadow along a compartment's lower edge. */
const EDGE_ALPHA = '24';

/** Half the gap between cells. It is part of the touch target, so seven fit a 320-point window. */
export const CELL_INSET = 2.5;

type GridCellProps = {
  accessibleName: string;
  text?: string;
  /** Omitted for an empty compartment. */
  tone?: Tone;
  isFlagged?: boolean;
  onPress?: () => void;
  /** A picture before `text`. */
  children?: ReactNode;
};

/** One compartment of the box. */
export function GridCell({
  accessibleName,
  text,
  tone,
  isFlagged,
  onPress,
  children,
}: GridCellProps) {
  const styles = useStyles();
  const { colors, tints } = useTheme();
  const style = [
    styles.cell,
    tone && {
      backgroundColor: tints[tone],
      boxShadow: `inset 0 -3px 0 ${colors[tone]}${EDGE_ALPHA}`,
    },
    isFlagged && styles.flagged,
  ];
  const content = (
    <View style={style}>
      {isFlagged && (
        <View style={styles.flag}>
          <Icon icon={CircleAlert} color="danger" size={16} />
        </View>
      )}
      {children}
      {text ? (
        <AppText
          variant="gridFigure"
          color={tone ?? 'textSecondary'}
          style={!tone && styles.emptyText}
        >
          {text}
        </AppText>
      ) : null}
    </View>
  );

  return onPress ? (
    <PressableScale aria-label={accessibleName} onPress={() => onPress()} style={styles.target}>
      {content}
    </PressableScale>
  ) : (
    <View accessible role="img" aria-label={accessibleName} style={styles.target}>
      {content}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { flexGrow: 1, paddingHorizontal: CELL_INSET },
  cell: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
    minHeight: minHeight.touchTarget,
    paddingHorizontal: 2,
    paddingVertical: spacing.xs,
    borderRadius: radius.cell,
    backgroundColor: colors.background,
  },
  emptyText: { fontWeight: '400' },
  flagged: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.danger, boxShadow: [] },
  flag: {
    position: 'absolute',
    top: -spacing.xs,
    right: -2,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
}));

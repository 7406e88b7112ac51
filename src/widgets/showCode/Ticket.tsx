import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import type { Medication } from '../../domain/medications/medication';
import { radius, spacing } from '../../shared/theme/scales';
import { createThemedStyles, useTheme } from '../../shared/theme/useTheme';
import { Card } from '../../shared/ui/Card';
import { MedicationHeading } from '../../shared/ui/MedicationHeading';

const NOTCH_SIZE = 24;

type TicketProps = {
  medication: Medication;
  subtitle?: string;
  /** Content above the medication's name. */
  leading?: ReactNode;
  children: ReactNode;
};

/** A card with the medication on a perforated stub. */
export function Ticket({ medication, subtitle, leading, children }: TicketProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Card style={styles.ticket}>
      {leading}
      <MedicationHeading medication={medication} subtitle={subtitle} />
      <View aria-hidden style={styles.perforation}>
        <View style={styles.notch} />
        <View style={styles.line}>
          <Svg width="100%" height={2}>
            <Line
              x1="0"
              y1="1"
              x2="100%"
              y2="1"
              stroke={colors.controlTrack}
              strokeWidth={2}
              strokeDasharray={[6, 5]}
            />
          </Svg>
        </View>
        <View style={styles.notch} />
      </View>
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  ticket: { gap: spacing.md, overflow: 'hidden' },
  perforation: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -spacing.xl - NOTCH_SIZE / 2,
    marginVertical: -spacing.xs,
  },
  line: { flex: 1 },
  notch: {
    width: NOTCH_SIZE,
    height: NOTCH_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.background,
  },
}));

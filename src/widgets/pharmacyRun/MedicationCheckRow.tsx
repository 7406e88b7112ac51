import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Medication } from '../../domain/medications/medication';
import { formatMedicationName } from '../../shared/format/formatText';
import { spacing } from '../../shared/theme/scales';
import { useIsLargeText } from '../../shared/theme/useIsLargeText';
import { MedicationAvatar } from '../../shared/ui/MedicationAvatar';
import { OptionRow } from '../../shared/ui/OptionRow';

const AVATAR_SIZE = 44;

type MedicationCheckRowProps = {
  medication: Medication;
  subtitle?: string;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  /** Below the row and aligned with its text, outside its touch target. */
  children: ReactNode;
};

export function MedicationCheckRow({ medication, children, ...rowProps }: MedicationCheckRowProps) {
  const hasAvatar = !useIsLargeText();
  return (
    <View>
      <OptionRow
        role="checkbox"
        leading={hasAvatar && <MedicationAvatar medication={medication} size={AVATAR_SIZE} />}
        title={formatMedicationName(medication)}
        {...rowProps}
      />
      {children ? (
        <View style={[styles.details, hasAvatar && styles.indented]}>{children}</View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  details: {
    alignItems: 'flex-start',
    gap: spacing.md,
    marginTop: -spacing.xs,
    paddingBottom: spacing.md,
  },
  indented: { paddingLeft: AVATAR_SIZE + spacing.md },
});

import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Medication } from '../../domain/medications/medication';
import { useAction } from '../../features/actions/useAction';
import { removeAlias } from '../../features/medications/medicationThunks';
import { spacing } from '../../shared/theme/scales';
import { AppText } from '../../shared/ui/AppText';
import { FieldFrame } from '../../shared/ui/FieldFrame';
import { IconButton } from '../../shared/ui/IconButton';

type AliasListProps = { medication: Medication };

/** The names that earlier scripts taught matching, each of which can be removed. */
export function AliasList({ medication }: AliasListProps) {
  const { t } = useTranslation('review', { keyPrefix: 'aliases' });
  const { runUndoableAction } = useAction();
  if (medication.aliases.length === 0) {
    return null;
  }

  return (
    <FieldFrame label={t('label')} hint={t('hint')}>
      {medication.aliases.map(alias => (
        <View key={alias} style={styles.row}>
          <AppText variant="bodyStrong" style={styles.alias}>
            {alias}
          </AppText>
          <IconButton
            icon={X}
            variant="surface"
            label={t('remove', { alias })}
            onPress={() =>
              runUndoableAction(removeAlias(medication.id, alias), t('removed', { alias }))
            }
          />
        </View>
      ))}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  alias: { flex: 1 },
});

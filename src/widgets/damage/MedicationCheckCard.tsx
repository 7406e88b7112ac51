import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Hash from 'lucide-react-native/icons/hash';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listForecastChecks } from '../../domain/damage/damageReport';
import { isActiveMedication } from '../../domain/medications/medication';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import { hasStrengthConflict, UNKNOWN_REGIMEN } from '../../domain/schedules/regimen';
import { useAction } from '../../features/actions/useAction';
import { selectDamageReports } from '../../features/damage/damageSelectors';
import { confirmDose } from '../../features/damage/damageThunks';
import { selectToday } from '../../features/runtime/runtimeSelectors';
import { formatCurrentDoses } from '../../shared/format/formatDoses';
import { spacing } from '../../shared/theme/scales';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { ListRow } from '../../shared/ui/ListRow';
import { RowGroup } from '../../shared/ui/RowGroup';
import { useAppSelector } from '../../store/hooks';
import { StockSheet } from '../stock/StockSheet';

const CHECK_ICONS = { details: Pencil, dose: Clock, count: Hash };

type MedicationCheckCardProps = { summary: MedicationSummary };

/** What the user must check before a medication with a lost or conflicting record can be trusted. */
export function MedicationCheckCard({ summary }: MedicationCheckCardProps) {
  const { t } = useTranslation(['damage', 'sync']);
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const { runUndoableAction } = useAction();
  const [isCounting, setIsCounting] = useState(false);
  const { medication, regimen } = summary;
  const damageChecks = listForecastChecks(useAppSelector(selectDamageReports), medication.id);
  const isConflictShown =
    damageChecks.length === 0 && hasStrengthConflict(summary.records.schedules);
  const checkKinds = isConflictShown ? (['dose'] as const) : damageChecks;
  const message = isConflictShown
    ? t('sync:strengthConflict', { strength: medication.strength })
    : t('card.message');
  const pressHandlers = {
    details: () => navigation.navigate('Review', { mode: 'edit', medicationId: medication.id }),
    dose: () => navigation.navigate('Dose', { medicationId: medication.id }),
    count: () => setIsCounting(true),
  };

  return (
    <>
      {checkKinds.length > 0 && isActiveMedication(medication) && (
        <Card style={styles.card}>
          <Banner tone="warning" title={t('card.title')} message={message} />
          <RowGroup isPlain>
            {checkKinds.map(kind => (
              <View key={kind}>
                <ListRow
                  icon={CHECK_ICONS[kind]}
                  title={t(`checks.${kind}`)}
                  subtitle={
                    kind === 'dose'
                      ? formatCurrentDoses(regimen, medication.unit, today)
                      : undefined
                  }
                  onPress={pressHandlers[kind]}
                />
                {kind === 'dose' && (
                  <Button
                    isSmall
                    variant="plain"
                    label={t(regimen === UNKNOWN_REGIMEN ? 'confirmAsNeeded' : 'confirmDose')}
                    onPress={() =>
                      runUndoableAction(confirmDose(medication.id), t('doseConfirmed'))
                    }
                  />
                )}
              </View>
            ))}
          </RowGroup>
        </Card>
      )}
      <StockSheet isOpen={isCounting} summary={summary} onClose={() => setIsCounting(false)} />
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });

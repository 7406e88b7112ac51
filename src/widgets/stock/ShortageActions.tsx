import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StockSheet } from './StockSheet';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import { selectIsProfileReadOnly } from '../../features/profiles/profileSelectors';
import { Button } from '../../shared/ui/Button';
import { WrapRow } from '../../shared/ui/WrapRow';
import { doseQuestionQueued } from '../../store/doseQuestionsSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

type ShortageActionsProps = { summary: MedicationSummary };

/** What resolves an unsupplied or missed dose. Renders nothing if there is neither. */
export function ShortageActions({ summary }: ShortageActionsProps) {
  const { t } = useTranslation('shortage', { keyPrefix: 'actions' });
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { medication, missedDose, attentionReasons } = summary;
  const { id: medicationId, profileId } = medication;
  const isReadOnly = useAppSelector(state => selectIsProfileReadOnly(state, profileId));
  const [isCounting, setIsCounting] = useState(false);
  const isUnsupplied = attentionReasons.includes('unsupplied');

  function renderButton(action: 'collected' | 'count' | 'confirmDose', onPress: () => void) {
    return (
      <Button
        isSmall
        variant="secondary"
        label={t(action)}
        onPress={onPress}
        style={styles.button}
      />
    );
  }

  return (
    <>
      {!isReadOnly && (isUnsupplied || missedDose) && (
        <WrapRow>
          {isUnsupplied &&
            renderButton('collected', () => navigation.navigate('RecordPickup', { medicationId }))}
          {isUnsupplied && renderButton('count', () => setIsCounting(true))}
          {missedDose &&
            renderButton('confirmDose', () =>
              dispatch(doseQuestionQueued({ medicationId, dueDate: missedDose.dueDate })),
            )}
        </WrapRow>
      )}
      <StockSheet isOpen={isCounting} summary={summary} onClose={() => setIsCounting(false)} />
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1 } });

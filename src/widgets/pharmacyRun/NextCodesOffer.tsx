import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ProfileGroups } from './ProfileGroups';
import type { CounterLine } from '../../features/pharmacyRun/useCounterLines';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { EmptyState } from '../../shared/ui/EmptyState';
import { MedicationRow } from '../../shared/ui/MedicationRow';
import { Screen } from '../../shared/ui/Screen';
import { PasteMessagesButton } from '../importing/PasteMessagesButton';

/** The list and the counter, which both close once the pasted scripts are saved. */
const RUN_SCREEN_COUNT = 2;

type NextCodesOfferProps = { lines: readonly CounterLine[]; onClose: () => void };

/** The end of a run whose pickups left repeats without a code. */
export function NextCodesOffer({ lines, onClose }: NextCodesOfferProps) {
  const { t } = useTranslation('pharmacyRun', { keyPrefix: 'nextCodes' });
  return (
    <Screen
      title={t('title')}
      onBack={onClose}
      footer={
        <>
          <PasteMessagesButton earlierStepCount={RUN_SCREEN_COUNT} />
          <Button isSmall variant="plain" label={t('later')} onPress={onClose} />
        </>
      }
    >
      <Card style={styles.card}>
        <EmptyState
          icon={MessageSquareText}
          hue="teal"
          title={t('heading', { count: lines.length })}
          message={t('message', { count: lines.length })}
        />
      </Card>
      <ProfileGroups
        items={lines}
        renderRow={({ summary: { medication, currentScript } }) => (
          <MedicationRow
            key={medication.id}
            medication={medication}
            subtitle={t('repeatsLeft', { count: currentScript?.repeatsLeft ?? 0 })}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { padding: 0 } });

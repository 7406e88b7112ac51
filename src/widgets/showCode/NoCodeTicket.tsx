import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Link from 'lucide-react-native/icons/link';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';

import { Ticket } from './Ticket';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import type { ResolvedScript } from '../../domain/scripts/script';
import { useOwnerLabel } from '../../features/profiles/useOwnerLabel';
import { formatDateWithYear } from '../../shared/format/formatDate';
import { Button } from '../../shared/ui/Button';
import { EmptyState } from '../../shared/ui/EmptyState';

type NoCodeTicketProps = { summary: MedicationSummary };

/** Says why there is no code to show, and offers the way to get one. */
export function NoCodeTicket({ summary: { medication, currentScript } }: NoCodeTicketProps) {
  return (
    <Ticket medication={medication} subtitle={useOwnerLabel(medication.profileId)}>
      {currentScript?.state === 'active' ? (
        <AwaitingCode script={currentScript} />
      ) : (
        <ScriptNeeded medicationId={medication.id} lastScript={currentScript} />
      )}
    </Ticket>
  );
}

type AwaitingCodeProps = { script: ResolvedScript };

function AwaitingCode({ script }: AwaitingCodeProps) {
  const { t } = useTranslation('showCode', { keyPrefix: 'waiting' });
  const navigation = useNavigation();
  const { medicationId } = script;
  return (
    <>
      <EmptyState
        icon={MessageSquareText}
        title={t('title')}
        message={
          script.isFirstSupplyPending
            ? t('firstSupplyMessage')
            : t('message', { count: script.repeatsLeft })
        }
      />
      <Button
        icon={Link}
        label={t('addLink')}
        onPress={() => navigation.navigate('Link', { medicationId })}
      />
      <Button
        variant="plain"
        icon={ScanLine}
        label={t('scanRepeat')}
        onPress={() => navigation.navigate('Scan', { medicationId })}
      />
    </>
  );
}

type ScriptNeededProps = { medicationId: string; lastScript: ResolvedScript | null };

function ScriptNeeded({ medicationId, lastScript }: ScriptNeededProps) {
  const { t } = useTranslation('showCode', { keyPrefix: 'unavailable' });
  const navigation = useNavigation();
  return (
    <>
      {lastScript?.state === 'expired' ? (
        <EmptyState
          icon={CalendarX}
          hue="red"
          title={t('title')}
          message={t('expired', { date: formatDateWithYear(lastScript.expiryDate) })}
        />
      ) : (
        <EmptyState
          icon={Stethoscope}
          hue="orange"
          title={t('title')}
          message={t(lastScript ? 'exhausted' : 'missing')}
        />
      )}
      <Button
        icon={Plus}
        label={t('addScript')}
        onPress={() => navigation.navigate('Add', { medicationId })}
      />
    </>
  );
}

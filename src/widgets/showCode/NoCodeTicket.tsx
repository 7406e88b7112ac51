import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import FileText from 'lucide-react-native/icons/file-text';
import Link from 'lucide-react-native/icons/link';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Store from 'lucide-react-native/icons/store';
import TicketX from 'lucide-react-native/icons/ticket-x';
import { useTranslation } from 'react-i18next';

import { Ticket } from './Ticket';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import type { ResolvedScript } from '../../domain/scripts/script';
import { useOwnerLabel } from '../../features/profiles/useOwnerLabel';
import { formatDateWithYear } from '../../shared/format/formatDate';
import { i18n } from '../../shared/i18n/i18n';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { EmptyState } from '../../shared/ui/EmptyState';
import { DispensedCodeBanner } from '../codeCheck/DispensedCodeBanner';
import { formatCodeCheck } from '../codeCheck/formatCodeCheck';

const LOCATION_ICONS = { paper: FileText, pharmacy: Store, activeScriptList: ListChecks };

type NoCodeTicketProps = { summary: MedicationSummary };

/** Says why there is no code to show, and offers the way to get one. */
export function NoCodeTicket({
  summary: { medication, currentScript, scripts },
}: NoCodeTicketProps) {
  return (
    <Ticket medication={medication} subtitle={useOwnerLabel(medication.profileId)}>
      <DispensedCodeBanner scripts={scripts} />
      {currentScript?.state === 'active' ? (
        <CodelessScript script={currentScript} />
      ) : (
        <ScriptNeeded medicationId={medication.id} lastScript={currentScript} />
      )}
    </Ticket>
  );
}

type CodelessScriptProps = { script: ResolvedScript };

function CodelessScript({ script }: CodelessScriptProps) {
  const { t } = useTranslation('showCode', { keyPrefix: 'waiting' });
  const navigation = useNavigation();
  const { medicationId, location } = script;
  if (location !== 'phone') {
    return (
      <EmptyState
        icon={LOCATION_ICONS[location]}
        hue="teal"
        title={t('title')}
        message={t(`locations.${location}`)}
      >
        <AppText variant="bodyStrong" align="center">
          {t('repeatsLeft', { count: script.repeatsLeft })}
        </AppText>
      </EmptyState>
    );
  }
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

function describeEndedScript(script: ResolvedScript | null) {
  const t = i18n.getFixedT(null, 'showCode', 'unavailable');
  if (script?.state === 'invalid' && script.check) {
    return { icon: TicketX, hue: 'red', message: formatCodeCheck(script.check) } as const;
  }
  if (script?.state === 'expired') {
    const message = t('expired', { date: formatDateWithYear(script.expiryDate) });
    return { icon: CalendarX, hue: 'red', message } as const;
  }
  return {
    icon: Stethoscope,
    hue: 'orange',
    message: t(script ? 'exhausted' : 'missing'),
  } as const;
}

type ScriptNeededProps = { medicationId: string; lastScript: ResolvedScript | null };

function ScriptNeeded({ medicationId, lastScript }: ScriptNeededProps) {
  const { t } = useTranslation('showCode', { keyPrefix: 'unavailable' });
  const navigation = useNavigation();
  return (
    <>
      <EmptyState title={t('title')} {...describeEndedScript(lastScript)} />
      <Button
        icon={Plus}
        label={t('addScript')}
        onPress={() => navigation.navigate('Add', { medicationId })}
      />
    </>
  );
}

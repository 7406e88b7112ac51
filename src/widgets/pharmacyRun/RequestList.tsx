import { useNavigation } from '@react-navigation/native';
import Link from 'lucide-react-native/icons/link';
import { useTranslation } from 'react-i18next';

import { ProfileGroups } from './ProfileGroups';
import { ReadinessBadge } from './ReadinessBadge';
import { RowFooter } from './RowFooter';
import { getScriptReadiness } from '../../domain/pharmacyRun/pharmacyRunQueries';
import type { CounterLine } from '../../features/pharmacyRun/useCounterLines';
import { formatSupply } from '../../shared/format/formatQuantity';
import { formatMedicationName } from '../../shared/format/formatText';
import { Button } from '../../shared/ui/Button';
import { Headline } from '../../shared/ui/Headline';
import { MedicationRow } from '../../shared/ui/MedicationRow';
import { useAnnouncement } from '../../shared/ui/useAnnouncement';
import { WrapRow } from '../../shared/ui/WrapRow';

type RequestListProps = { lines: readonly CounterLine[] };

/** The items that have no code to show, as one list for the counter. */
export function RequestList({ lines }: RequestListProps) {
  const { t } = useTranslation('pharmacyRun', { keyPrefix: 'counter' });
  useAnnouncement(t('requestTitle'));
  return (
    <>
      <Headline variant="title" title={t('requestTitle')} message={t('requestMessage')} />
      <ProfileGroups
        items={lines}
        renderRow={line => <RequestRow key={line.draft.itemId} line={line} />}
      />
    </>
  );
}

type RequestRowProps = { line: CounterLine };

function RequestRow({ line: { draft, summary, isRecorded } }: RequestRowProps) {
  const { t } = useTranslation(['pharmacyRun', 'showCode']);
  const navigation = useNavigation();
  const { medication } = summary;
  const isOwing = draft.owingId !== null;
  const quantity = draft.receivedQuantity ? formatSupply(draft.receivedQuantity, medication) : '';
  const addLinkLabel = t('showCode:waiting.addLink');

  if (isRecorded) {
    return <MedicationRow medication={medication} subtitle={t('counter.recorded')} />;
  }
  return (
    <>
      <MedicationRow
        medication={medication}
        subtitle={isOwing ? t('counter.owing', { quantity }) : quantity}
      />
      <RowFooter>
        <WrapRow>
          <ReadinessBadge summary={summary} isOwing={isOwing} />
          {!isOwing && getScriptReadiness(summary) === 'awaitingCode' && (
            <Button
              isSmall
              variant="secondary"
              icon={Link}
              label={addLinkLabel}
              accessibleName={`${addLinkLabel}, ${formatMedicationName(medication)}`}
              onPress={() => navigation.navigate('Link', { medicationId: medication.id })}
            />
          )}
        </WrapRow>
      </RowFooter>
    </>
  );
}

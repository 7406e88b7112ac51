import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TicketX from 'lucide-react-native/icons/ticket-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeCard } from './NoticeCard';
import type { SavedCode } from '../../domain/medications/findSavedCode';
import { isUnusableStatus } from '../../domain/scripts/codeCheck';
import { useOwnerLabel } from '../../features/profiles/useOwnerLabel';
import type { ScriptPageErrorCode } from '../../services/ScriptPageService';
import { formatMedicationName, joinDetails } from '../../shared/format/formatText';
import { Divider } from '../../shared/ui/Divider';
import { ListRow } from '../../shared/ui/ListRow';
import { MedicationAvatar } from '../../shared/ui/MedicationAvatar';
import { CodeCheckBanner } from '../codeCheck/CodeCheckBanner';

type SavedCodeNoticeProps = {
  savedCode: SavedCode;
  /** Why the code could not be checked again. */
  errorCode?: ScriptPageErrorCode | null;
  children: ReactNode;
};

/** Says where a code is already saved and in what state. */
export function SavedCodeNotice({
  savedCode: { medication, state, check },
  errorCode,
  children,
}: SavedCodeNoticeProps) {
  const { t } = useTranslation(['importing', 'common']);
  const navigation = useNavigation();
  const ownerLabel = useOwnerLabel(medication.profileId);
  const isUsable = state === 'active' || state === 'queued';
  const status = check?.status;
  const keyPrefix = isUnusableStatus(status)
    ? (`unusable.${status}` as const)
    : (`saved.${state}` as const);

  return (
    <NoticeCard
      icon={isUsable ? CircleCheck : TicketX}
      hue={isUsable ? 'teal' : 'orange'}
      title={t(`${keyPrefix}.title`)}
      message={t(`${keyPrefix}.message`)}
    >
      {isUsable && (check || errorCode) && <CodeCheckBanner check={check} errorCode={errorCode} />}
      <Divider />
      <ListRow
        leading={<MedicationAvatar medication={medication} />}
        title={formatMedicationName(medication)}
        subtitle={joinDetails(t(`common:scriptStates.${state}`), ownerLabel)}
        onPress={() => navigation.navigate('MedicationDetail', { medicationId: medication.id })}
      />
      {children}
    </NoticeCard>
  );
}

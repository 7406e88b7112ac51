import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import FileText from 'lucide-react-native/icons/file-text';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import QrCode from 'lucide-react-native/icons/qr-code';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';

import { MedicationCheckRow } from './MedicationCheckRow';
import {
  getScriptReadiness,
  type ScriptReadiness,
} from '../../domain/pharmacyRun/pharmacyRunQueries';
import type { PharmacyRunItem } from '../../domain/pharmacyRun/planPharmacyRun';
import { formatItemDetails } from '../../features/pharmacyRun/describePharmacyRun';
import { selectToday } from '../../features/session/sessionSelectors';
import { Badge, type BadgeProps } from '../../shared/ui/Badge';
import { useAppSelector } from '../../store/hooks';

const READINESS_APPEARANCES: Record<ScriptReadiness, Omit<BadgeProps, 'label'>> = {
  codeReady: { icon: QrCode, tone: 'success' },
  paperRepeat: { icon: FileText, tone: 'warning' },
  awaitingCode: { icon: MessageSquareText, tone: 'warning' },
  newScriptNeeded: { icon: Stethoscope, tone: 'danger' },
  noScript: { icon: FileQuestionMark, tone: 'neutral' },
  nonPrescription: { icon: Store, tone: 'neutral' },
};

type PharmacyRunRowProps = { item: PharmacyRunItem; isSelected: boolean; onPress: () => void };

export function PharmacyRunRow({ item, ...rowProps }: PharmacyRunRowProps) {
  const { t } = useTranslation('pharmacyRun');
  const today = useAppSelector(selectToday);
  const readiness = getScriptReadiness(item.summary);
  return (
    <MedicationCheckRow
      medication={item.summary.medication}
      subtitle={formatItemDetails(item, today)}
      {...rowProps}
    >
      {item.owing ? (
        <Badge icon={Hourglass} tone="owing" label={t('owingBadge')} />
      ) : (
        <Badge {...READINESS_APPEARANCES[readiness]} label={t(`readiness.${readiness}`)} />
      )}
    </MedicationCheckRow>
  );
}

import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import FileText from 'lucide-react-native/icons/file-text';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import QrCode from 'lucide-react-native/icons/qr-code';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';

import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import {
  getScriptReadiness,
  type ScriptReadiness,
} from '../../domain/pharmacyRun/pharmacyRunQueries';
import { Badge, type BadgeProps } from '../../shared/ui/Badge';

const READINESS_APPEARANCES: Record<ScriptReadiness, Omit<BadgeProps, 'label'>> = {
  codeReady: { icon: QrCode, tone: 'success' },
  paperRepeat: { icon: FileText, tone: 'accent' },
  atPharmacy: { icon: Store, tone: 'success' },
  activeScriptList: { icon: ListChecks, tone: 'success' },
  awaitingCode: { icon: MessageSquareText, tone: 'warning' },
  newScriptNeeded: { icon: Stethoscope, tone: 'danger' },
  noScript: { icon: FileQuestionMark, tone: 'neutral' },
  nonPrescription: { icon: Store, tone: 'neutral' },
};

type ReadinessBadgeProps = { summary: MedicationSummary; isOwing: boolean };

export function ReadinessBadge({ summary, isOwing }: ReadinessBadgeProps) {
  const { t } = useTranslation('pharmacyRun');
  const readiness = getScriptReadiness(summary);
  return isOwing ? (
    <Badge icon={Hourglass} tone="owing" label={t('owingBadge')} />
  ) : (
    <Badge {...READINESS_APPEARANCES[readiness]} label={t(`readiness.${readiness}`)} />
  );
}

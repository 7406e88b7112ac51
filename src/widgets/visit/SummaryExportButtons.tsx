import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import type { Profile } from '../../domain/profiles/profile';
import type { Visit } from '../../domain/visit/prepareVisit';
import { useAction } from '../../features/actions/useAction';
import { useShareText } from '../../features/actions/useShareText';
import { describeGpSummary } from '../../features/visit/describeGpSummary';
import { renderSummaryText } from '../../features/visit/renderSummaryText';
import { shareSummaryPdf } from '../../features/visit/visitThunks';
import { Button } from '../../shared/ui/Button';
import { Columns } from '../../shared/ui/Columns';
import { useAppDispatch } from '../../store/hooks';
import { toastShown } from '../../store/toastSlice';

type SummaryExportButtonsProps = { profile: Profile; visit: Visit };

export function SummaryExportButtons({ profile, visit }: SummaryExportButtonsProps) {
  const { t } = useTranslation('visit', { keyPrefix: 'export' });
  const dispatch = useAppDispatch();
  const shareText = useShareText();
  const { runAction, isPending } = useAction();

  function exportText() {
    const summary = describeGpSummary(profile.name, visit);
    shareText(summary.title, renderSummaryText(summary));
  }

  function exportPdf() {
    runAction(shareSummaryPdf(profile), {
      onError: () => dispatch(toastShown({ message: t('failed'), isError: true })),
    });
  }

  return (
    <Columns>
      <Button label={t('text')} icon={Share} variant="secondary" onPress={exportText} />
      <Button
        label={t(isPending ? 'pdfPending' : 'pdf')}
        icon={FileText}
        isLoading={isPending}
        onPress={exportPdf}
      />
    </Columns>
  );
}

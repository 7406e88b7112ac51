import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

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

/** In a narrower window an icon would make the label wrap. */
const MIN_WIDTH_FOR_ICONS = 360;

type SummaryExportButtonsProps = { profile: Profile; visit: Visit };

export function SummaryExportButtons({ profile, visit }: SummaryExportButtonsProps) {
  const { t } = useTranslation('visit', { keyPrefix: 'export' });
  const dispatch = useAppDispatch();
  const shareText = useShareText();
  const { runAction, isPending } = useAction();
  const { width, fontScale } = useWindowDimensions();
  const shouldShowIcons = width / fontScale >= MIN_WIDTH_FOR_ICONS;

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
      <Button
        label={t('text')}
        icon={shouldShowIcons ? Share : undefined}
        variant="secondary"
        onPress={exportText}
      />
      <Button
        label={t(isPending ? 'pdfPending' : 'pdf')}
        icon={shouldShowIcons ? FileText : undefined}
        isLoading={isPending}
        onPress={exportPdf}
      />
    </Columns>
  );
}

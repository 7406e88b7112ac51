import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import type { Profile } from '../../domain/profiles/profile';
import { useAction } from '../../features/actions/useAction';
import { shareSummaryPdf, shareSummaryText } from '../../features/visit/visitThunks';
import { Button } from '../../shared/ui/Button';
import { Columns } from '../../shared/ui/Columns';
import { useAppDispatch } from '../../store/hooks';
import { toastShown } from '../../store/toastSlice';

type SummaryExportButtonsProps = { profile: Profile };

export function SummaryExportButtons({ profile }: SummaryExportButtonsProps) {
  const { t } = useTranslation('visit', { keyPrefix: 'export' });
  const dispatch = useAppDispatch();
  const textAction = useAction();
  const pdfAction = useAction();

  function exportPdf() {
    pdfAction.runAction(shareSummaryPdf(profile), {
      onError: () => dispatch(toastShown({ message: t('failed'), isError: true })),
    });
  }

  return (
    <Columns>
      <Button
        label={t('text')}
        icon={Share}
        variant="secondary"
        onPress={() => textAction.runAction(shareSummaryText(profile))}
      />
      <Button
        label={t(pdfAction.isPending ? 'pdfPending' : 'pdf')}
        icon={FileText}
        isLoading={pdfAction.isPending}
        onPress={exportPdf}
      />
    </Columns>
  );
}

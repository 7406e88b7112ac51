import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { FullNameSheet } from './FullNameSheet';
import type { Profile } from '../../domain/profiles/profile';
import { useAction } from '../../features/actions/useAction';
import { useShareText } from '../../features/actions/useShareText';
import { shareDocumentPdf } from '../../features/documents/documentThunks';
import type { ExportDocument } from '../../features/documents/ExportDocument';
import { renderDocumentText } from '../../features/documents/renderDocumentText';
import { selectIsActiveProfileReadOnly } from '../../features/profiles/profileSelectors';
import { selectDeviceSettings } from '../../features/settings/settingsSelectors';
import { Button } from '../../shared/ui/Button';
import { Columns } from '../../shared/ui/Columns';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { toastShown } from '../../store/toastSlice';

/** In a narrower window an icon would make the label wrap. */
const MIN_WIDTH_FOR_ICONS = 360;

type ExportFormat = 'text' | 'pdf';

type ExportButtonsProps = {
  profile: Profile;
  describeDocument: (profile: Profile) => ExportDocument;
};

/** The first export for a profile with no full name asks for one, since "Mum" identifies nobody. */
export function ExportButtons({ profile, describeDocument }: ExportButtonsProps) {
  const { t } = useTranslation('documents', { keyPrefix: 'export' });
  const dispatch = useAppDispatch();
  const shareText = useShareText();
  const { runAction, isPending } = useAction();
  const { hasDeclinedNamePrompt } = useAppSelector(selectDeviceSettings);
  const isReadOnly = useAppSelector(selectIsActiveProfileReadOnly);
  const [formatAwaitingName, setFormatAwaitingName] = useState<ExportFormat | null>(null);
  const { width, fontScale } = useWindowDimensions();
  const shouldShowIcons = width / fontScale >= MIN_WIDTH_FOR_ICONS;

  function exportDocument(format: ExportFormat, fullName: string) {
    const document = describeDocument({ ...profile, fullName });
    if (format === 'text') {
      shareText(document.title, renderDocumentText(document));
    } else {
      runAction(shareDocumentPdf(document, profile.id), {
        onError: () => dispatch(toastShown({ message: t('failed'), isError: true })),
      });
    }
  }

  function requestExport(format: ExportFormat) {
    if (profile.fullName === '' && !hasDeclinedNamePrompt && !isReadOnly) {
      setFormatAwaitingName(format);
    } else {
      exportDocument(format, profile.fullName);
    }
  }

  function continueExport(fullName: string) {
    setFormatAwaitingName(null);
    if (formatAwaitingName) {
      exportDocument(formatAwaitingName, fullName);
    }
  }

  return (
    <>
      <Columns>
        <Button
          label={t('text')}
          icon={shouldShowIcons ? Share : undefined}
          variant="secondary"
          onPress={() => requestExport('text')}
        />
        <Button
          label={t(isPending ? 'pdfPending' : 'pdf')}
          icon={shouldShowIcons ? FileText : undefined}
          isLoading={isPending}
          onPress={() => requestExport('pdf')}
        />
      </Columns>
      <FullNameSheet
        isOpen={formatAwaitingName !== null}
        profile={profile}
        onAnswer={continueExport}
        onClose={() => setFormatAwaitingName(null)}
      />
    </>
  );
}

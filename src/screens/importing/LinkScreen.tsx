import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { ScriptLink } from '../../domain/importing/linkDraft';
import { useAction } from '../../features/actions/useAction';
import { queueScriptLinks } from '../../features/importing/linkDraftThunks';
import { useImportTarget } from '../../features/importing/useImportTarget';
import { useLinkForm } from '../../features/importing/useLinkForm';
import { useLinkImport } from '../../features/importing/useLinkImport';
import { useWaitingDrafts } from '../../features/importing/useWaitingDrafts';
import { DiscardEditsGuard } from '../../shared/forms/DiscardEditsGuard';
import type { StackScreenProps } from '../../shared/navigation/routes';
import { Button } from '../../shared/ui/Button';
import { Screen } from '../../shared/ui/Screen';
import { SectionTitle } from '../../shared/ui/SectionTitle';
import { LinkDraftList } from '../../widgets/importing/LinkDraftList';
import { LinkFieldCard } from '../../widgets/importing/LinkFieldCard';
import { LinkInstructions } from '../../widgets/importing/LinkInstructions';
import { LinkProblemNotice } from '../../widgets/importing/LinkProblemNotice';
import { ReadingSkeleton } from '../../widgets/importing/ReadingSkeleton';

export function LinkScreen({ route }: StackScreenProps<'Link'>) {
  const { t } = useTranslation('importing', { keyPrefix: 'link' });
  const isFocused = useIsFocused();
  const { medication, profileId, ownerLabel } = useImportTarget(route.params?.medicationId);
  const drafts = useWaitingDrafts(medication?.id);
  const { importLink, openNewRepeats, openReview, isImporting, failure, clearFailure } =
    useLinkImport(drafts, route.params);
  const { runAction } = useAction();
  const form = useLinkForm(submitLinks);
  // Without a medication, each script has its own profile.
  const header = { title: t('title'), subtitle: medication ? ownerLabel : undefined };

  function submitLinks(scriptLinks: ScriptLink[], clearField: () => void) {
    const [firstLink, ...otherLinks] = scriptLinks;
    Keyboard.dismiss();
    if (firstLink && otherLinks.length === 0) {
      importLink({ ...firstLink, profileId, medicationId: medication?.id }, clearField);
    } else {
      // Several scripts cannot all be for `medication`, so each is matched to its own.
      runAction(queueScriptLinks(scriptLinks, profileId), {
        onSuccess: queuedDrafts => {
          clearField();
          openNewRepeats(queuedDrafts);
        },
      });
    }
  }

  function readDrafts() {
    const [firstDraft, ...otherDrafts] = drafts;
    if (firstDraft && otherDrafts.length === 0) {
      importLink(firstDraft);
    } else {
      openNewRepeats(drafts);
    }
  }

  if (isImporting) {
    return (
      <Screen {...header} contentKey="reading">
        <ReadingSkeleton />
      </Screen>
    );
  }
  if (failure) {
    return (
      <Screen {...header} contentKey="failure" onBack={clearFailure}>
        <LinkProblemNotice
          {...failure}
          onRetry={importLink}
          onOpenReview={openReview}
          onDismiss={clearFailure}
        />
      </Screen>
    );
  }

  const shouldReadDrafts = drafts.length > 0 && !form.hasText;
  return (
    <Screen
      {...header}
      contentKey="form"
      footer={
        <Button
          label={t('read', { count: shouldReadDrafts ? drafts.length : 1 })}
          onPress={shouldReadDrafts ? readDrafts : form.submitField}
        />
      }
    >
      {drafts.length > 0 && (
        <>
          <LinkDraftList drafts={drafts} onSelect={importLink} />
          <SectionTitle title={t('addAnother')} />
        </>
      )}
      <LinkFieldCard form={form} medication={medication} />
      {drafts.length === 0 && <LinkInstructions />}
      <DiscardEditsGuard hasUnsavedEdits={form.hasText && isFocused} />
    </Screen>
  );
}

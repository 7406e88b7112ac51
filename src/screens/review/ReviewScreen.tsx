import { StackActions } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { MedicationDraft } from '../../domain/medications/planMedicationSave';
import { findUnrecordedScript } from '../../domain/scripts/scriptQueries';
import { useAction } from '../../features/actions/useAction';
import { requireSummary } from '../../features/medications/medicationSelectors';
import { saveMedication } from '../../features/medications/medicationThunks';
import { selectActiveProfileId, selectProfile } from '../../features/profiles/profileSelectors';
import { useOwnerLabel } from '../../features/profiles/useOwnerLabel';
import { useReviewForm } from '../../features/review/useReviewForm';
import { DiscardEditsGuard } from '../../shared/forms/DiscardEditsGuard';
import type {
  ReviewParams,
  RootStackParamList,
  StackScreenProps,
} from '../../shared/navigation/routes';
import { AppText } from '../../shared/ui/AppText';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { Dialog } from '../../shared/ui/Dialog';
import { Screen } from '../../shared/ui/Screen';
import { useAnnouncement } from '../../shared/ui/useAnnouncement';
import { useAppStore } from '../../store/hooks';
import { toastShown } from '../../store/toastSlice';
import { DoseSection } from '../../widgets/review/DoseSection';
import { MedicationSection } from '../../widgets/review/MedicationSection';
import { ProfileChoiceCard } from '../../widgets/review/ProfileChoiceCard';
import { RepeatSection } from '../../widgets/review/RepeatSection';
import { ReviewForecast } from '../../widgets/review/ReviewForecast';
import { ScriptSection } from '../../widgets/review/ScriptSection';
import { StockSection } from '../../widgets/review/StockSection';
import { StrengthSheet } from '../../widgets/strength/StrengthSheet';
import { useStrengthQuestion } from '../../widgets/strength/useStrengthQuestion';

/** `scriptId` is the script that the saved code superseded, whose pickup the app offers to record. */
type SaveResult = RootStackParamList['RecordPickup'];

function getTitleKey(params: ReviewParams) {
  if (params.mode === 'edit') {
    return params.scriptId ? 'editScript' : 'edit';
  }
  if (params.imported) {
    return 'check';
  }
  return params.medicationId ? 'addScript' : 'add';
}

export function ReviewScreen({ navigation, route: { key, params } }: StackScreenProps<'Review'>) {
  const { t } = useTranslation(['review', 'common', 'scripts']);
  const store = useAppStore();
  const { runAction, isPending } = useAction();
  const [saveResult, setSaveResult] = useState<SaveResult | null>(null);
  const isSaving = isPending || saveResult !== null;
  const { form, context, target, newMedicationValues } = useReviewForm(params, isSaving);
  const { isDirty, isSubmitted, errors } = form.formState;
  const { imported, summary } = context;
  const titleKey = getTitleKey(params);
  const isScriptFirst = titleKey === 'addScript' || titleKey === 'editScript';

  function describeSave({ details: { name }, profileId, script }: MedicationDraft) {
    if (script?.mode === 'keepCurrent') {
      return t('scripts:saveMode.keepCurrent.saved', { name });
    }
    const state = store.getState();
    return profileId === selectActiveProfileId(state)
      ? t('saved', { name })
      : t('savedToProfile', { name, profile: selectProfile(state, profileId)?.name });
  }

  function saveDraft(draft: MedicationDraft) {
    if (saveResult || target.decision === 'undecided') {
      return;
    }
    const { medicationId } = draft;
    runAction(saveMedication(draft), {
      onSuccess: changes => {
        const { scripts } = requireSummary(store.getState(), medicationId);
        const supersededScript =
          draft.script?.mode === 'replace' ? findUnrecordedScript(scripts) : null;
        if (!supersededScript) {
          const undoableChanges = params.mode === 'edit' ? changes : undefined;
          store.dispatch(toastShown({ message: describeSave(draft), undoableChanges }));
        }
        // The pharmacy issues the new code at the pickup, so a count saved with it includes that.
        const isAlreadyCounted = draft.count !== null;
        setSaveResult({ medicationId, scriptId: supersededScript?.id, isAlreadyCounted });
      },
    });
  }

  const strengthQuestion = useStrengthQuestion(saveDraft);

  /** Names its own route, because a share may have opened a screen above it during the save. */
  function closeScreen() {
    const earlierStepCount = params.mode === 'add' ? (params.earlierStepCount ?? 0) : 0;
    navigation.dispatch({
      ...StackActions.pop(earlierStepCount + 1),
      source: key,
      target: navigation.getState().key,
    });
  }

  function openPickup(pickupParams: SaveResult) {
    closeScreen();
    navigation.push('RecordPickup', pickupParams);
  }

  // The screen closes in an effect, after `DiscardEditsGuard` has rendered without unsaved edits.
  const closeAfterSave = useEffectEvent(closeScreen);
  const shouldClose = saveResult !== null && !saveResult.scriptId;
  useEffect(() => {
    if (shouldClose) {
      closeAfterSave();
    }
  }, [shouldClose]);

  const hasFieldErrors = Object.keys(errors).length > 0;
  const isBlocked = isSubmitted && (hasFieldErrors || target.decision === 'undecided');
  // A field error announces itself.
  useAnnouncement(isBlocked && !hasFieldErrors ? t('target.choiceRequired') : undefined);
  const footer = (
    <>
      {isBlocked ? (
        <AppText variant="secondaryStrong" color="danger" align="center">
          {t(hasFieldErrors ? 'fixErrors' : 'target.choiceRequired')}
        </AppText>
      ) : (
        <ReviewForecast context={context} />
      )}
      <Button
        label={t('common:actions.save')}
        isLoading={isPending}
        onPress={form.handleSubmit(strengthQuestion.submitDraft)}
      />
    </>
  );

  const repeatSection = (
    <RepeatSection target={target} context={context} newMedicationValues={newMedicationValues} />
  );

  return (
    <FormProvider {...form}>
      <Screen
        title={t(`titles.${titleKey}`)}
        subtitle={useOwnerLabel(context.profileId)}
        footer={footer}
      >
        {imported && (
          <Banner
            tone={imported.hasParseFailed ? 'warning' : 'accent'}
            message={t(imported.hasParseFailed ? 'parseFailed' : 'checkPrefilled')}
          />
        )}
        {imported && <ProfileChoiceCard target={target} />}
        {imported && repeatSection}
        {isScriptFirst && <ScriptSection context={context} />}
        <MedicationSection context={context} />
        {!imported && repeatSection}
        <DoseSection key={summary?.medication.id} context={context} />
        <StockSection context={context} />
        {!isScriptFirst && <ScriptSection context={context} />}
        {titleKey === 'add' && <ProfileChoiceCard target={target} />}
      </Screen>
      <StrengthSheet {...strengthQuestion.sheetProps} />
      <DiscardEditsGuard hasUnsavedEdits={isDirty && !saveResult} />
      {saveResult && (
        <Dialog
          isOpen={!shouldClose}
          title={t('pickupOffer.title')}
          message={t(
            saveResult.isAlreadyCounted ? 'pickupOffer.countedMessage' : 'pickupOffer.message',
          )}
          confirmLabel={t('common:actions.recordPickup')}
          cancelLabel={t('pickupOffer.decline')}
          onConfirm={() => openPickup(saveResult)}
          onClose={closeScreen}
        />
      )}
    </FormProvider>
  );
}

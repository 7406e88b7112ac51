import { useEffect, useEffectEvent, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { MedicationDraft } from '../../domain/medications/planMedicationSave';
import { findUnrecordedScript } from '../../domain/scripts/scriptQueries';
import { useAction } from '../../features/actions/useAction';
import { requireSummary } from '../../features/medications/medicationSelectors';
import { saveMedication } from '../../features/medications/medicationThunks';
import { useOwnerLabel } from '../../features/profiles/useOwnerLabel';
import { useReviewForm } from '../../features/review/useReviewForm';
import { DiscardEditsGuard } from '../../shared/forms/DiscardEditsGuard';
import type { ReviewParams, StackScreenProps } from '../../shared/navigation/routes';
import { AppText } from '../../shared/ui/AppText';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { Dialog } from '../../shared/ui/Dialog';
import { Screen } from '../../shared/ui/Screen';
import { useAnnouncement } from '../../shared/ui/useAnnouncement';
import { useAppStore } from '../../store/hooks';
import { toastShown } from '../../store/toastSlice';
import { DoseSection } from '../../widgets/review/DoseSection';
import { MedicationPicker } from '../../widgets/review/MedicationPicker';
import { MedicationSection } from '../../widgets/review/MedicationSection';
import { RepeatChoiceCard } from '../../widgets/review/RepeatChoiceCard';
import { ReviewForecast } from '../../widgets/review/ReviewForecast';
import { ScriptSection } from '../../widgets/review/ScriptSection';
import { StockSection } from '../../widgets/review/StockSection';

/** `scriptId` is the script that the saved code superseded, whose pickup the app offers to record. */
type SaveResult = { medicationId: string; scriptId?: string };

function getTitleKey(params: ReviewParams) {
  if (params.mode === 'edit') {
    return params.scriptId ? 'editScript' : 'edit';
  }
  if (params.imported) {
    return 'check';
  }
  return params.medicationId ? 'addScript' : 'add';
}

export function ReviewScreen({ navigation, route: { params } }: StackScreenProps<'Review'>) {
  const { t } = useTranslation(['review', 'common']);
  const store = useAppStore();
  const { runAction, isPending } = useAction();
  const [saveResult, setSaveResult] = useState<SaveResult | null>(null);
  const isSaving = isPending || saveResult !== null;
  const { form, context, target, candidates } = useReviewForm(params, isSaving);
  const { isDirty, isSubmitted, errors } = form.formState;
  const { imported, summary } = context;
  const titleKey = getTitleKey(params);
  const isScriptFirst = titleKey === 'addScript' || titleKey === 'editScript';

  function saveDraft(draft: MedicationDraft) {
    if (saveResult || target.decision === 'undecided') {
      return;
    }
    const { medicationId } = draft;
    runAction(saveMedication(draft), {
      onSuccess: () => {
        const { scripts } = requireSummary(store.getState(), medicationId);
        const supersededScript =
          draft.script?.mode === 'replace' ? findUnrecordedScript(scripts) : null;
        if (!supersededScript) {
          store.dispatch(toastShown({ message: t('saved', { name: draft.details.name }) }));
        }
        setSaveResult({ medicationId, scriptId: supersededScript?.id });
      },
    });
  }

  function closeScreen() {
    if (params.mode === 'edit' || params.shouldGoBack) {
      navigation.goBack();
    } else {
      navigation.popTo('Tabs', { screen: 'Home' });
    }
  }

  function openPickup({ medicationId, scriptId }: SaveResult) {
    closeScreen();
    navigation.navigate('RecordPickup', { medicationId, scriptId });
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
        onPress={form.handleSubmit(saveDraft)}
      />
    </>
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
        {isScriptFirst && <ScriptSection context={context} />}
        {imported && target.candidate && (
          <RepeatChoiceCard candidate={target.candidate} target={target} />
        )}
        <MedicationSection imported={imported} />
        {!imported && target.candidate && (
          <RepeatChoiceCard candidate={target.candidate} target={target} />
        )}
        {imported && !target.candidate && (
          <MedicationPicker medications={candidates} onPick={target.pickCandidate} />
        )}
        <DoseSection key={summary?.medication.id} context={context} />
        <StockSection context={context} />
        {!isScriptFirst && <ScriptSection context={context} />}
      </Screen>
      <DiscardEditsGuard hasUnsavedEdits={isDirty && !saveResult} />
      {saveResult && (
        <Dialog
          isOpen={!shouldClose}
          title={t('pickupOffer.title')}
          message={t('pickupOffer.message')}
          confirmLabel={t('common:actions.recordPickup')}
          cancelLabel={t('pickupOffer.decline')}
          onConfirm={() => openPickup(saveResult)}
          onClose={closeScreen}
        />
      )}
    </FormProvider>
  );
}

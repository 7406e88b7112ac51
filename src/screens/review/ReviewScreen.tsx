import { useEffect, useEffectEvent, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Medication } from '../../domain/medications/medication';
import type { MedicationDraft } from '../../domain/medications/planMedicationSave';
import { findUnrecordedScript } from '../../domain/scripts/scriptQueries';
import { useAction } from '../../features/actions/useAction';
import { useCloseSteps } from '../../features/importing/useCloseSteps';
import { requireSummary, selectAllSummaries } from '../../features/medications/medicationSelectors';
import { saveMedication } from '../../features/medications/medicationThunks';
import { selectActiveProfileId, selectProfile } from '../../features/profiles/profileSelectors';
import { useOwnerLabel } from '../../features/profiles/useOwnerLabel';
import { useReviewForm } from '../../features/review/useReviewForm';
import { formatMedicationName } from '../../shared/format/formatText';
import { DiscardEditsGuard } from '../../shared/forms/DiscardEditsGuard';
import type {
  ReviewParams,
  RootStackParamList,
  StackScreenProps,
} from '../../shared/navigation/routes';
import { Banner } from '../../shared/ui/Banner';
import { Dialog } from '../../shared/ui/Dialog';
import { Screen } from '../../shared/ui/Screen';
import { useAppStore } from '../../store/hooks';
import { toastShown } from '../../store/toastSlice';
import { ReadOnlyBanner } from '../../widgets/profiles/ReadOnlyBanner';
import { DetailsSection } from '../../widgets/review/DetailsSection';
import { DoseSection } from '../../widgets/review/DoseSection';
import { MedicationSection } from '../../widgets/review/MedicationSection';
import { NextMedicationRows } from '../../widgets/review/NextMedicationRows';
import { ProfileChoiceCard } from '../../widgets/review/ProfileChoiceCard';
import { RepeatSection } from '../../widgets/review/RepeatSection';
import { ReviewFooter } from '../../widgets/review/ReviewFooter';
import { ScriptSection } from '../../widgets/review/ScriptSection';
import { StockSection } from '../../widgets/review/StockSection';
import { StrengthSheet } from '../../widgets/strength/StrengthSheet';
import { useStrengthQuestion } from '../../widgets/strength/useStrengthQuestion';

/** `scriptId` is the script that the saved code superseded, whose pickup the app offers to record. */
type SaveResult = RootStackParamList['RecordPickup'];

type NextStep = 'close' | 'addAnother' | 'addStrength';

/** What a form inherits from the one that was saved before it. */
type InheritedValues = { profileId?: string; template?: Medication };

function getTitleKey(params: ReviewParams) {
  if (params.mode === 'edit') {
    return params.scriptId ? 'editScript' : 'edit';
  }
  if (params.imported) {
    return 'check';
  }
  return params.medicationId ? 'addScript' : 'add';
}

export function ReviewScreen(props: StackScreenProps<'Review'>) {
  const [formIndex, setFormIndex] = useState(0);
  const [inheritedValues, setInheritedValues] = useState<InheritedValues>({});

  function openNextForm(values: InheritedValues) {
    setFormIndex(formIndex + 1);
    setInheritedValues(values);
  }

  return (
    <ReviewForm
      key={formIndex}
      {...props}
      inheritedValues={inheritedValues}
      onOpenNext={openNextForm}
    />
  );
}

type ReviewFormProps = StackScreenProps<'Review'> & {
  inheritedValues: InheritedValues;
  onOpenNext: (values: InheritedValues) => void;
};

function ReviewForm({
  navigation,
  route: { params },
  inheritedValues: { template, ...inheritedParams },
  onOpenNext,
}: ReviewFormProps) {
  const { t } = useTranslation(['review', 'common', 'scripts']);
  const store = useAppStore();
  const closeScreen = useCloseSteps(params.mode === 'add' ? params.earlierStepCount : 0);
  const { runAction, isPending } = useAction();
  const [saveResult, setSaveResult] = useState<SaveResult | null>(null);
  const [nextStep, setNextStep] = useState<NextStep>('close');
  const [hasSkippedChoice, setHasSkippedChoice] = useState(false);
  const isSaving = isPending || saveResult !== null;
  const { form, context, target, newMedicationValues } = useReviewForm(
    { ...params, ...inheritedParams },
    isSaving,
    template,
  );
  const { isDirty } = form.formState;
  const { imported, summary } = context;
  const isUndecided = target.decision === 'undecided';
  const titleKey = getTitleKey(params);
  const isScriptFirst = titleKey === 'addScript' || titleKey === 'editScript';

  function describeSave({ medicationId, details, profileId, script }: MedicationDraft) {
    const state = store.getState();
    const isNameShared = selectAllSummaries(state).some(
      ({ medication }) =>
        medication.id !== medicationId &&
        medication.profileId === profileId &&
        medication.name === details.name,
    );
    const name = isNameShared ? formatMedicationName(details) : details.name;
    if (script?.mode === 'keepCurrent') {
      return t('scripts:saveMode.keepCurrent.saved', { name });
    }
    return profileId === selectActiveProfileId(state)
      ? t('saved', { name })
      : t('savedToProfile', { name, profile: selectProfile(state, profileId)?.name });
  }

  function saveDraft(draft: MedicationDraft) {
    if (saveResult) {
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

  function submitForm(step: NextStep) {
    // The choice decides which fields are required, so it precedes their validation.
    if (isUndecided) {
      setHasSkippedChoice(true);
      return;
    }
    setNextStep(step);
    return form.handleSubmit(strengthQuestion.submitDraft)();
  }

  function runNextStep({ medicationId }: SaveResult) {
    if (nextStep === 'close') {
      closeScreen();
      return;
    }
    const { medication } = requireSummary(store.getState(), medicationId);
    onOpenNext({
      profileId: medication.profileId,
      template: nextStep === 'addStrength' ? medication : undefined,
    });
  }

  function openPickup(pickupParams: SaveResult) {
    runNextStep(pickupParams);
    navigation.push('RecordPickup', pickupParams);
  }

  // The screen closes in an effect, after `DiscardEditsGuard` has rendered without unsaved edits.
  const finishSave = useEffectEvent(runNextStep);
  useEffect(() => {
    if (saveResult && !saveResult.scriptId) {
      finishSave(saveResult);
    }
  }, [saveResult]);

  const repeatSection = (
    <RepeatSection target={target} context={context} newMedicationValues={newMedicationValues} />
  );

  return (
    <FormProvider {...form}>
      <Screen
        title={t(`titles.${titleKey}`)}
        subtitle={useOwnerLabel(context.profileId)}
        footer={
          <ReviewFooter
            context={context}
            hasChoiceError={isUndecided && hasSkippedChoice}
            isPending={isPending}
            onSave={() => submitForm('close')}
            onAddAnother={titleKey === 'add' ? () => submitForm('addAnother') : undefined}
          />
        }
      >
        <ReadOnlyBanner profileId={context.profileId} />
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
        <DetailsSection context={context} />
        {titleKey === 'add' && (
          <>
            <ProfileChoiceCard target={target} />
            <NextMedicationRows
              onAddAnother={() => submitForm('addAnother')}
              onAddStrength={() => submitForm('addStrength')}
            />
          </>
        )}
      </Screen>
      <StrengthSheet {...strengthQuestion.sheetProps} />
      <DiscardEditsGuard hasUnsavedEdits={isDirty && !saveResult} />
      {saveResult && (
        <Dialog
          isOpen={saveResult.scriptId !== undefined}
          title={t('pickupOffer.title')}
          message={t(
            saveResult.isAlreadyCounted ? 'pickupOffer.countedMessage' : 'pickupOffer.message',
          )}
          confirmLabel={t('common:actions.recordPickup')}
          cancelLabel={t('pickupOffer.decline')}
          onConfirm={() => openPickup(saveResult)}
          onClose={() => runNextStep(saveResult)}
        />
      )}
    </FormProvider>
  );
}

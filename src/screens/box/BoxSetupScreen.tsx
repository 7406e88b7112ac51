import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { parseCalendarDate } from '../../domain/calendar/parseCalendarDate';
import { useAction } from '../../features/actions/useAction';
import {
  createBoxLayoutSchema,
  getInitialLayout,
  pickEditedLayout,
} from '../../features/box/boxLayoutForm';
import { selectBoxModel } from '../../features/box/boxSelectors';
import { saveBox, updateBox } from '../../features/box/boxThunks';
import { selectActiveProfileId } from '../../features/profiles/profileSelectors';
import { useOwnerLabel } from '../../features/profiles/useOwnerLabel';
import { selectToday } from '../../features/runtime/runtimeSelectors';
import { formatDateInput } from '../../shared/format/formatDate';
import { DiscardEditsGuard } from '../../shared/forms/DiscardEditsGuard';
import { useCloseOnSave } from '../../shared/forms/useCloseOnSave';
import { useIsShortWindow } from '../../shared/theme/useIsShortWindow';
import { Banner } from '../../shared/ui/Banner';
import { Screen } from '../../shared/ui/Screen';
import { StepProgress } from '../../shared/ui/StepProgress';
import { useAppSelector } from '../../store/hooks';
import { BoxPicture } from '../../widgets/box/BoxPicture';
import { LengthFields, SlotFields, StartDateFields } from '../../widgets/box/BoxSetupFields';
import { PageHeading } from '../../widgets/box/PageHeading';
import { WizardButtons } from '../../widgets/box/WizardButtons';

/** Each step is named after the field that it validates. */
const STEPS = ['lengthDays', 'slots', 'startDate'] as const;

export function BoxSetupScreen() {
  const { t } = useTranslation('box', { keyPrefix: 'setup' });
  const today = useAppSelector(selectToday);
  // The form keeps the profile that it opened with, even if a deep link switches the active one.
  const [profileId] = useState(useAppSelector(selectActiveProfileId));
  const model = useAppSelector(state => selectBoxModel(state, profileId));
  const ownerLabel = useOwnerLabel(profileId);
  const isShortWindow = useIsShortWindow();
  const { runAction, isPending } = useAction();
  const [step, setStep] = useState<(typeof STEPS)[number]>('lengthDays');
  const { isSaved, closeAsSaved } = useCloseOnSave();
  const [isEdit] = useState(model !== null);
  const [initialLayout] = useState(() => getInitialLayout(model?.box ?? null, today));
  const { control, formState, handleSubmit, trigger, watch } = useForm({
    resolver: zodResolver(createBoxLayoutSchema(today)),
    defaultValues: { ...initialLayout, startDate: formatDateInput(initialLayout.startDate) },
    mode: 'onChange',
  });

  const values = watch();
  const picture = (
    <BoxPicture layout={{ ...values, startDate: parseCalendarDate(values.startDate) ?? today }} />
  );
  const stepIndex = STEPS.indexOf(step);
  const previousStep = STEPS[stepIndex - 1];
  const nextStep = STEPS[stepIndex + 1];
  const saveLayout = handleSubmit(layout => {
    const thunk = isEdit
      ? updateBox(profileId, pickEditedLayout(layout, initialLayout))
      : saveBox(profileId, layout);
    runAction(thunk, { onSuccess: closeAsSaved });
  });

  async function submitStep() {
    if (!nextStep) {
      await saveLayout();
    } else if (await trigger(step)) {
      setStep(nextStep);
    }
  }

  return (
    <Screen
      title={t(isEdit ? 'editTitle' : 'title')}
      subtitle={ownerLabel}
      contentKey={step}
      footer={
        <WizardButtons
          nextLabel={nextStep ? undefined : t('save')}
          isPending={isPending}
          onBack={previousStep && (() => setStep(previousStep))}
          onNext={submitStep}
        />
      }
    >
      <StepProgress stepIndex={stepIndex} stepCount={STEPS.length} />
      {!isShortWindow && picture}
      <PageHeading title={t(`${step}.question`)} />
      {step === 'lengthDays' && <LengthFields control={control} />}
      {step === 'slots' && <SlotFields control={control} />}
      {step === 'startDate' && <StartDateFields control={control} today={today} />}
      {!nextStep && model && model.fills.length > 0 && (
        <Banner tone="accent" message={t('keepsContents')} />
      )}
      {isShortWindow && picture}
      <DiscardEditsGuard hasUnsavedEdits={formState.isDirty && !isSaved} />
    </Screen>
  );
}

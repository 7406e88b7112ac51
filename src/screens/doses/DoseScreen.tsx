import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { previewChanges } from '../../domain/medications/previewChanges';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import { planDoseSave } from '../../domain/schedules/planDoseSave';
import { isScheduleRemovable } from '../../domain/schedules/scheduleChanges';
import { useAction } from '../../features/actions/useAction';
import { removeSchedule, saveDose } from '../../features/doses/doseThunks';
import type { DoseFormValues } from '../../features/doses/doseValues';
import { useDoseForm } from '../../features/doses/useDoseForm';
import { useRouteSummary } from '../../features/medications/useRouteSummary';
import { useOwnerLabel } from '../../features/profiles/useOwnerLabel';
import type { CommitThunk } from '../../features/records/commitChanges';
import { formatNumber, formatQuantity } from '../../shared/format/formatQuantity';
import { formatMedicationName, joinDetails } from '../../shared/format/formatText';
import { DiscardEditsGuard } from '../../shared/forms/DiscardEditsGuard';
import { useCloseOnSave } from '../../shared/forms/useCloseOnSave';
import type { StackScreenProps } from '../../shared/navigation/routes';
import { AppText } from '../../shared/ui/AppText';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { Screen } from '../../shared/ui/Screen';
import { DoseCard } from '../../widgets/doses/DoseCard';
import { DosePreview } from '../../widgets/doses/DosePreview';

export function DoseScreen({ route: { params } }: StackScreenProps<'Dose'>) {
  const summary = useRouteSummary(params.medicationId);
  return summary && <DoseEditor summary={summary} scheduleId={params.scheduleId} />;
}

type DoseEditorProps = { summary: MedicationSummary; scheduleId?: string };

function DoseEditor({ summary, scheduleId }: DoseEditorProps) {
  const { t } = useTranslation(['doses', 'common']);
  const { medication, records } = summary;
  const { form, context, createSchema } = useDoseForm(summary, scheduleId);
  const { mode, today } = context;
  const { isDirty, errors } = form.formState;
  const { runUndoableAction, isPending } = useAction();
  const schedule = records.schedules.find(candidate => candidate.id === scheduleId);
  const { isSaved, closeAsSaved } = useCloseOnSave();

  function commitAndClose(thunk: CommitThunk, message: string) {
    if (!isSaved) {
      runUndoableAction(thunk, message, closeAsSaved);
    }
  }

  const draft = useWatch({
    control: form.control,
    compute: (values: DoseFormValues) => createSchema(values).safeParse(values).data ?? null,
  });
  const preview =
    draft &&
    previewChanges(records, () => planDoseSave(records, draft, today), today, summary.leadDays);

  const footer = (
    <>
      {Object.keys(errors).length > 0 ? (
        <AppText variant="secondaryStrong" color="danger" align="center">
          {t('errors.summary')}
        </AppText>
      ) : (
        preview && <DosePreview summary={preview} today={today} />
      )}
      <Button
        label={t('common:actions.save')}
        isLoading={isPending}
        onPress={form.handleSubmit(validDraft =>
          commitAndClose(saveDose(validDraft), t('screen.saved')),
        )}
      />
    </>
  );

  return (
    <FormProvider {...form}>
      <Screen
        title={t(`screen.titles.${mode}`)}
        subtitle={joinDetails(
          formatMedicationName(medication),
          useOwnerLabel(medication.profileId),
        )}
        footer={footer}
      >
        <DoseCard context={context} isStartDateShown />
        {preview && preview.totalQuantity !== summary.totalQuantity && (
          <Banner
            tone="accent"
            message={t('screen.stockChange', {
              before: formatNumber(summary.totalQuantity, medication.unit),
              after: formatQuantity(preview.totalQuantity, medication.unit),
            })}
          />
        )}
        {schedule && isScheduleRemovable(records.schedules, schedule) && (
          <Button
            variant="danger"
            label={t('screen.remove')}
            onPress={() => commitAndClose(removeSchedule(schedule), t('screen.removed'))}
          />
        )}
      </Screen>
      <DiscardEditsGuard hasUnsavedEdits={isDirty && !isSaved} />
    </FormProvider>
  );
}

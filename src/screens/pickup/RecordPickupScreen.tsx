import { useTranslation } from 'react-i18next';

import { parseCalendarDate } from '../../domain/calendar/parseCalendarDate';
import { previewChanges } from '../../domain/medications/previewChanges';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import { listCollectableScripts } from '../../domain/scripts/scriptQueries';
import { planPickup } from '../../domain/stock/planPickup';
import { useRouteSummary } from '../../features/medications/useRouteSummary';
import { usePickupForm } from '../../features/pickup/usePickupForm';
import { useOwnerLabel } from '../../features/profiles/useOwnerLabel';
import { selectToday } from '../../features/runtime/runtimeSelectors';
import { describeStock } from '../../features/stock/describeStock';
import { recordPickup } from '../../features/stock/stockThunks';
import { useStockAction } from '../../features/stock/useStockAction';
import { DiscardEditsGuard } from '../../shared/forms/DiscardEditsGuard';
import { FormSwitch } from '../../shared/forms/FormField';
import { useCloseOnSave } from '../../shared/forms/useCloseOnSave';
import type { RootStackParamList, StackScreenProps } from '../../shared/navigation/routes';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { MedicationHeading } from '../../shared/ui/MedicationHeading';
import { Screen } from '../../shared/ui/Screen';
import { useAppSelector } from '../../store/hooks';
import { ForecastLine } from '../../widgets/medication/ForecastLine';
import { PickupDateFields } from '../../widgets/pickup/PickupDateFields';
import { PickupQuantityFields } from '../../widgets/pickup/PickupQuantityFields';
import { RecentPickupBanner } from '../../widgets/pickup/RecentPickupBanner';
import { RepeatsBanner } from '../../widgets/pickup/RepeatsBanner';
import { ScriptChoice } from '../../widgets/pickup/ScriptChoice';

export function RecordPickupScreen({ route: { params } }: StackScreenProps<'RecordPickup'>) {
  const summary = useRouteSummary(params.medicationId);
  return summary && <RecordPickup summary={summary} {...params} />;
}

type RecordPickupProps = RootStackParamList['RecordPickup'] & { summary: MedicationSummary };

function RecordPickup({ summary, scriptId, isAlreadyCounted = false }: RecordPickupProps) {
  const { t } = useTranslation('pickup');
  const today = useAppSelector(selectToday);
  const { runStockAction, isPending } = useStockAction(summary.medication.id);
  const { isSaved, closeAsSaved } = useCloseOnSave();
  const pickup = usePickupForm(summary, scriptId, today, { isAlreadyCounted });
  const { form, values, candidates, script, draft } = pickup;
  const { medication } = summary;

  const savePickup = form.handleSubmit(validDraft =>
    runStockAction(recordPickup(validDraft), t('saved'), closeAsSaved),
  );
  const isBusy = isPending || isSaved;
  const preview =
    draft &&
    !isBusy &&
    previewChanges(
      summary.records,
      context => planPickup(summary, draft, context),
      today,
      summary.leadDays,
    );
  const dateCard = (
    <Card>
      <PickupDateFields pickup={pickup} unit={medication.unit} today={today} />
    </Card>
  );

  return (
    <Screen
      title={t('title')}
      subtitle={useOwnerLabel(medication.profileId)}
      footer={
        <>
          {preview && <ForecastLine summary={preview} today={today} dateKind="runOut" />}
          <Button label={t('save')} isLoading={isBusy} onPress={savePickup} />
        </>
      }
    >
      {!isBusy && <RecentPickupBanner summary={summary} today={today} />}
      <Card>
        <MedicationHeading medication={medication} subtitle={describeStock(summary)} />
        {candidates.length > 1 && !values.isWithoutScript && (
          <ScriptChoice pickup={pickup} today={today} />
        )}
        {script && (
          <RepeatsBanner
            script={script}
            supplyCount={draft?.supplyCount ?? 1}
            hasOtherScript={listCollectableScripts(summary.scripts).some(
              ({ prescriptionId }) => prescriptionId !== script.prescriptionId,
            )}
          />
        )}
        {candidates.length === 0 && medication.isPrescription && (
          <Banner tone="accent" message={t('noScript')} />
        )}
      </Card>
      {pickup.isDateRequired && dateCard}
      <Card>
        <PickupQuantityFields
          pickup={pickup}
          medication={medication}
          isToday={parseCalendarDate(pickup.values.date) === today}
        />
      </Card>
      {!pickup.isDateRequired && dateCard}
      {candidates.length > 0 && (
        <Card>
          <FormSwitch
            control={form.control}
            name="isWithoutScript"
            title={t('withoutScript')}
            subtitle={t('withoutScriptDetail')}
          />
        </Card>
      )}
      <DiscardEditsGuard hasUnsavedEdits={form.formState.isDirty && !isSaved} />
    </Screen>
  );
}

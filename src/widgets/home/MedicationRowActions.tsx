import { useNavigation } from '@react-navigation/native';
import QrCode from 'lucide-react-native/icons/qr-code';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CollectOwingButton } from './CollectOwingButton';
import { listRowActions, type RowAction, VIEWING_ACTIONS } from './listRowActions';
import type { CalendarDate } from '../../domain/calendar/calendarDate';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import { findUrgentTripTask } from '../../domain/trip/tripTask';
import { useAction } from '../../features/actions/useAction';
import { archiveMedication, deferRenewal } from '../../features/medications/medicationThunks';
import { selectIsProfileReadOnly } from '../../features/profiles/profileSelectors';
import { InlineButton, type InlineButtonProps } from '../../shared/ui/InlineButton';
import { WrapRow } from '../../shared/ui/WrapRow';
import { doseQuestionQueued } from '../../store/doseQuestionsSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { StockSheet } from '../stock/StockSheet';
import { UsedOneButton } from '../stock/UsedOneButton';

type MedicationRowActionsProps = { summary: MedicationSummary; today: CalendarDate };

export function MedicationRowActions({ summary, today }: MedicationRowActionsProps) {
  const { t } = useTranslation(['home', 'shortage', 'medicationDetail', 'common']);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { runUndoableAction } = useAction();
  const [isCounting, setIsCounting] = useState(false);
  const { id: medicationId, profileId, name } = summary.medication;
  const isReadOnly = useAppSelector(state => selectIsProfileReadOnly(state, profileId));
  const actions = listRowActions(summary, today).filter(
    action => !isReadOnly || VIEWING_ACTIONS.includes(action),
  );

  function renderButton(label: string, onPress: () => void, props?: Partial<InlineButtonProps>) {
    const accessibleName = t('actions.accessibleName', { action: label, name });
    return (
      <InlineButton label={label} accessibleName={accessibleName} onPress={onPress} {...props} />
    );
  }

  function renderAction(action: RowAction) {
    const {
      missedDose,
      openOwings: [owing],
    } = summary;
    const tripTask = findUrgentTripTask(summary.tripTasks, today);
    switch (action) {
      case 'collected':
        return renderButton(t('shortage:actions.collected'), () =>
          navigation.navigate('RecordPickup', { medicationId }),
        );
      case 'count':
        return renderButton(t('shortage:actions.count'), () => setIsCounting(true));
      case 'confirmDose':
        return (
          missedDose &&
          renderButton(t('shortage:actions.confirmDose'), () =>
            dispatch(doseQuestionQueued({ medicationId, dueDate: missedDose.dueDate })),
          )
        );
      case 'check':
        return renderButton(t('actions.check'), () =>
          navigation.navigate('MedicationDetail', { medicationId }),
        );
      case 'showCode':
        return renderButton(
          t('common:actions.showCode'),
          () => navigation.navigate('ShowCode', { medicationId }),
          { icon: QrCode },
        );
      case 'addScript':
        return renderButton(t('actions.addScript'), () =>
          navigation.navigate('Add', { medicationId }),
        );
      case 'openTrip':
        return (
          tripTask &&
          renderButton(t('actions.openTrip'), () =>
            navigation.navigate('Trip', { tripId: tripTask.trip.id }),
          )
        );
      case 'collectOwing':
        return owing && <CollectOwingButton summary={summary} owing={owing} today={today} />;
      case 'deferRenewal':
        return renderButton(
          t('actions.deferRenewal'),
          () =>
            runUndoableAction(deferRenewal(medicationId), t('actions.renewalDeferred', { name })),
          { variant: 'plain' },
        );
      case 'planVisit':
        return renderButton(t('actions.planVisit'), () =>
          navigation.navigate('Tabs', { screen: 'VisitPrep' }),
        );
      case 'archive':
        return renderButton(t('medicationDetail:actions.archive'), () =>
          runUndoableAction(
            archiveMedication(medicationId),
            t('medicationDetail:actions.archived', { name }),
          ),
        );
      case 'usedOne':
        return <UsedOneButton summary={summary} isInline />;
    }
  }

  return (
    <>
      <WrapRow style={styles.actions}>
        {actions.map(action => (
          <Fragment key={action}>{renderAction(action)}</Fragment>
        ))}
      </WrapRow>
      <StockSheet isOpen={isCounting} summary={summary} onClose={() => setIsCounting(false)} />
    </>
  );
}

const styles = StyleSheet.create({ actions: { rowGap: 0 } });

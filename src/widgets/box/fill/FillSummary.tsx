import { StackActions, useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { FillFrame } from './FillFrame';
import type { Fill } from '../../../domain/box/box';
import type { BoxModel } from '../../../domain/box/boxModel';
import type { FillStep } from '../../../domain/box/listFillSteps';
import { formatDate, formatRelativeDate } from '../../../shared/format/formatDate';
import { formatNumber } from '../../../shared/format/formatQuantity';
import { joinDetails } from '../../../shared/format/formatText';
import { i18n } from '../../../shared/i18n/i18n';
import { Button } from '../../../shared/ui/Button';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { ListRow } from '../../../shared/ui/ListRow';
import { MedicationRow } from '../../../shared/ui/MedicationRow';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { BoxDifferencesBanner } from '../BoxDifferencesBanner';
import { formatSessionDates } from '../formatBoxText';
import { UnboxedSection } from '../UnboxedSection';

const t = i18n.getFixedT(null, 'box', 'summary');

function formatOutcome({ entry, movedQuantity, packQuantity }: FillStep): string {
  const quantity = formatNumber(Math.abs(movedQuantity));
  return joinDetails(
    movedQuantity !== 0 && t(movedQuantity > 0 ? 'added' : 'removed', { quantity }),
    !entry.removal && t('left', { quantity: formatNumber(packQuantity) }),
  );
}

type FillSummaryProps = { model: BoxModel; fill: Fill; steps: readonly FillStep[] };

export function FillSummary({ model, fill, steps }: FillSummaryProps) {
  const navigation = useNavigation();
  const { box, today } = model;
  const { dueDate } = model.nextFill;
  const isShort = steps.some(step => step.shortCells.length > 0);
  const openBoxTab = () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Box' }));

  return (
    <FillFrame
      fill={fill}
      onBack={openBoxTab}
      footer={<Button label={i18n.t('actions.done')} onPress={openBoxTab} />}
    >
      <View>
        <EmptyState
          icon={Check}
          hue={isShort ? 'amber' : 'teal'}
          title={t(isShort ? 'shortTitle' : `title.${fill.session.kind}`)}
          message={formatSessionDates(model, fill)}
        />
      </View>
      <BoxDifferencesBanner model={model} />
      <RowGroup>
        <ListRow
          icon={CalendarClock}
          label={t('nextFill')}
          title={formatDate(dueDate, today)}
          value={formatRelativeDate(dueDate, today)}
        />
        {steps.map(step => (
          <MedicationRow
            key={step.entry.medication.id}
            medication={step.entry.medication}
            subtitle={formatOutcome(step)}
          />
        ))}
      </RowGroup>
      <UnboxedSection box={box} />
    </FillFrame>
  );
}

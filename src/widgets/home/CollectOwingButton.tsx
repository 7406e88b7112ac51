import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { CalendarDate } from '../../domain/calendar/calendarDate';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import type { Owing } from '../../domain/stock/owing';
import { isPickupDateRequired } from '../../domain/stock/pickupQueries';
import { collectOwing } from '../../features/stock/stockThunks';
import { useStockAction } from '../../features/stock/useStockAction';
import { formatQuantity } from '../../shared/format/formatQuantity';
import { InlineButton } from '../../shared/ui/InlineButton';

type CollectOwingButtonProps = { summary: MedicationSummary; owing: Owing; today: CalendarDate };

/** Collects the only owing in full. Card Detail takes over if there are several, or a date must be asked for. */
export function CollectOwingButton({ summary, owing, today }: CollectOwingButtonProps) {
  const { t } = useTranslation(['home', 'medicationDetail']);
  const navigation = useNavigation();
  const { id: medicationId, name, unit } = summary.medication;
  const { runStockAction } = useStockAction(medicationId);
  const label = t('actions.collectOwing');

  function markCollected() {
    if (summary.openOwings.length > 1 || isPickupDateRequired(summary, today)) {
      navigation.navigate('MedicationDetail', { medicationId });
    } else {
      runStockAction(
        collectOwing(owing),
        t('medicationDetail:owing.collected', { quantity: formatQuantity(owing.quantity, unit) }),
      );
    }
  }

  return (
    <InlineButton
      label={label}
      accessibleName={t('actions.accessibleName', { action: label, name })}
      onPress={markCollected}
    />
  );
}

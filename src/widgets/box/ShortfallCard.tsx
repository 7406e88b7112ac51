import { useNavigation } from '@react-navigation/native';
import QrCode from 'lucide-react-native/icons/qr-code';

import { formatRequiredStock, formatTotalShortfall } from './formatBoxText';
import type { ReadinessItem } from '../../domain/box/assessReadiness';
import { formatQuantity } from '../../shared/format/formatQuantity';
import { i18n } from '../../shared/i18n/i18n';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { MedicationHeading } from '../../shared/ui/MedicationHeading';

const t = i18n.getFixedT(null, 'box', 'readiness');

function formatShortfall({ entry, shortfall, unsuppliedQuantity }: ReadinessItem): string {
  const { unit } = entry.medication;
  return shortfall > 0
    ? t('shortfall', { quantity: formatQuantity(shortfall, unit) })
    : t('expectedShortfall', { quantity: formatQuantity(unsuppliedQuantity, unit) });
}

function formatPackDoses(item: ReadinessItem): string | undefined {
  const { entry, shortfall, reservedQuantity } = item;
  if (shortfall > 0) {
    return formatTotalShortfall(item);
  }
  return reservedQuantity > 0
    ? t('reserved', { quantity: formatQuantity(reservedQuantity, entry.medication.unit) })
    : t('unboxedDoses');
}

type ShortfallCardProps = { item: ReadinessItem };

export function ShortfallCard({ item }: ShortfallCardProps) {
  const navigation = useNavigation();
  const { medication } = item.entry;
  return (
    <Card>
      <MedicationHeading medication={medication} subtitle={formatRequiredStock(item)} />
      <Banner tone="warning" title={formatShortfall(item)} message={formatPackDoses(item)} />
      {medication.isPrescription && (
        <Button
          label={i18n.t('actions.showCode')}
          accessibleName={t('showCode', { name: medication.name })}
          icon={QrCode}
          variant="secondary"
          isSmall
          onPress={() => navigation.navigate('ShowCode', { medicationId: medication.id })}
        />
      )}
    </Card>
  );
}

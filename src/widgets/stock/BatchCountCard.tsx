import { intersection } from 'es-toolkit/array';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CountFields } from './CountFields';
import { getExpectedCount } from '../../domain/stock/countQueries';
import { getCountingRules, hasCountedQuantity } from '../../features/stock/countValues';
import type { BatchCountRow, BatchCountValues } from '../../features/stock/useBatchCountForm';
import { formatQuantity } from '../../shared/format/formatQuantity';
import { formatMedicationName } from '../../shared/format/formatText';
import { FormUseByField } from '../../shared/forms/FormUseByField';
import { Card } from '../../shared/ui/Card';
import { Disclosure } from '../../shared/ui/Disclosure';
import { MedicationHeading } from '../../shared/ui/MedicationHeading';

type BatchCountCardProps = { row: BatchCountRow; index: number; isOnlyRow: boolean };

/** One medication of a batch. Its own chips and its use-by date appear once it has a quantity. */
export function BatchCountCard({
  row: { summary, packSlots },
  index,
  isOnlyRow,
}: BatchCountCardProps) {
  const { t } = useTranslation('stock');
  const { control } = useFormContext<BatchCountValues>();
  const name = `counts.${index}` as const;
  const count = useWatch({ control, name });
  const { errors } = useFormState({ control, name });
  const { medication } = summary;
  const expectedQuantity = getExpectedCount(summary, intersection(count.takenSlots, packSlots));
  const medicationName = formatMedicationName(medication);
  const isCounted = hasCountedQuantity(count);

  return (
    <Card>
      <MedicationHeading
        medication={medication}
        subtitle={t('count.expected', {
          quantity: formatQuantity(expectedQuantity, medication.unit),
        })}
      />
      <CountFields
        name={name}
        rules={getCountingRules(medication)}
        packSlots={isCounted && !isOnlyRow ? packSlots : []}
        label=""
        placeholder={t('countAll.placeholder')}
        medicationName={medicationName}
      />
      {isCounted && (
        <Disclosure
          label={t('useBy.disclosure')}
          isInitiallyOpen={count.useByDate !== ''}
          hasError={Boolean(errors.counts?.[index]?.useByDate)}
        >
          <FormUseByField
            control={control}
            name={`${name}.useByDate`}
            aria-label={t('count.fieldOf', { label: t('useBy.label'), name: medicationName })}
          />
        </Disclosure>
      )}
    </Card>
  );
}

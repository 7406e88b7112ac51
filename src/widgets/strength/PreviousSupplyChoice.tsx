import { xor } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';

import type { StrengthEdit } from '../../domain/medications/strengthEdit';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import { listCollectableScripts } from '../../domain/scripts/scriptQueries';
import { formatDateWithYear } from '../../shared/format/formatDate';
import { formatQuantity } from '../../shared/format/formatQuantity';
import { FieldFrame } from '../../shared/ui/FieldFrame';
import { OptionRow } from '../../shared/ui/OptionRow';
import { RowGroup } from '../../shared/ui/RowGroup';

type PreviousSupplyChoiceProps = {
  summary: MedicationSummary;
  edit: StrengthEdit;
  retainedIds: readonly string[];
  onChange: (retainedIds: string[]) => void;
};

/** Asks which scripts and owings are already for the new strength. The others stop counting. */
export function PreviousSupplyChoice({
  summary,
  edit,
  retainedIds,
  onChange,
}: PreviousSupplyChoiceProps) {
  const { t } = useTranslation('strength', { keyPrefix: 'supplies' });
  const rows = [
    ...listCollectableScripts(summary.scripts).map(({ id, scriptDate }) => ({
      id,
      title: t('script', { date: formatDateWithYear(scriptDate) }),
      consequence: t('scriptSuperseded'),
    })),
    ...summary.openOwings.map(({ id, quantity }) => ({
      id,
      title: t('owing', { quantity: formatQuantity(quantity, summary.medication.unit) }),
      consequence: t('owingRemoved'),
    })),
  ];
  if (rows.length === 0) {
    return null;
  }

  return (
    <FieldFrame label={t('question', edit)}>
      <RowGroup isPlain>
        {rows.map(({ id, title, consequence }) => (
          <OptionRow
            key={id}
            role="checkbox"
            title={title}
            subtitle={retainedIds.includes(id) ? t('retained', edit) : consequence}
            isSelected={retainedIds.includes(id)}
            onPress={() => onChange(xor(retainedIds, [id]))}
          />
        ))}
      </RowGroup>
    </FieldFrame>
  );
}

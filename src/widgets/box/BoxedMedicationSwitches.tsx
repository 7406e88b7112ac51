import { useTranslation } from 'react-i18next';

import { compareByName } from '../../domain/box/boxModel';
import { isAsNeeded } from '../../domain/schedules/regimen';
import { selectProfileSummaries } from '../../features/medications/medicationSelectors';
import { selectToday } from '../../features/runtime/runtimeSelectors';
import { formatCurrentDoses } from '../../shared/format/formatDoses';
import { formatMedicationName } from '../../shared/format/formatText';
import { AppText } from '../../shared/ui/AppText';
import { RowGroup } from '../../shared/ui/RowGroup';
import { SwitchRow } from '../../shared/ui/SwitchRow';
import { useAppSelector } from '../../store/hooks';

type BoxedMedicationSwitchesProps = { onChange: (medicationId: string, isBoxed: boolean) => void };

/** One switch for each medication that can go in the box. */
export function BoxedMedicationSwitches({ onChange }: BoxedMedicationSwitchesProps) {
  const { t } = useTranslation('box');
  const today = useAppSelector(selectToday);
  const summaries = useAppSelector(selectProfileSummaries)
    .filter(({ medication, regimen }) => medication.form === 'tablet' && !isAsNeeded(regimen))
    .sort(compareByName);
  if (summaries.length === 0) {
    return <AppText color="textSecondary">{t('options.chooseEmpty')}</AppText>;
  }
  return (
    <RowGroup isPlain>
      {summaries.map(({ medication, regimen }) => (
        <SwitchRow
          key={medication.id}
          title={formatMedicationName(medication)}
          subtitle={formatCurrentDoses(regimen, medication.unit, today)}
          isOn={!medication.isExcludedFromBox}
          onChange={isBoxed => onChange(medication.id, isBoxed)}
        />
      ))}
    </RowGroup>
  );
}

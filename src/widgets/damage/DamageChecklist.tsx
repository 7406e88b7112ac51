import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useTranslation } from 'react-i18next';

import type { Medication } from '../../domain/medications/medication';
import type { TableName } from '../../domain/records/tables';
import { useAction } from '../../features/actions/useAction';
import {
  selectNoticeTables,
  selectUncheckedMedications,
} from '../../features/damage/damageSelectors';
import { dismissDamageNotice } from '../../features/damage/damageThunks';
import { useOwnerLabel } from '../../features/profiles/useOwnerLabel';
import { joinDetails } from '../../shared/format/formatText';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { ListRow } from '../../shared/ui/ListRow';
import { MedicationRow } from '../../shared/ui/MedicationRow';
import { RowGroup } from '../../shared/ui/RowGroup';
import { useAppSelector } from '../../store/hooks';

/** The tables that have their own wording. */
const NOTICE_KEYS = [
  'profiles',
  'medications',
  'boxes',
  'appointments',
  'trips',
  'settings',
  'deviceSettings',
  'linkDrafts',
  'syncConfigurations',
  'cloudCopies',
] as const satisfies TableName[];

type DamageChecklistProps = {
  onOpenMedication: (medicationId: string) => void;
  onRestore: () => void;
};

export function DamageChecklist({ onOpenMedication, onRestore }: DamageChecklistProps) {
  const { t } = useTranslation(['damage', 'backup']);
  const uncheckedMedications = useAppSelector(selectUncheckedMedications);
  const noticeTables = useAppSelector(selectNoticeTables);

  return (
    <>
      <AppText color="textSecondary">{t('sheet.message')}</AppText>
      <RowGroup isPlain>
        {uncheckedMedications.map(({ medication, checkKinds }) => (
          <UncheckedMedicationRow
            key={medication.id}
            medication={medication}
            checkLabels={checkKinds.map(kind => t(`checks.${kind}`))}
            onPress={() => onOpenMedication(medication.id)}
          />
        ))}
        {noticeTables.map(table => (
          <NoticeRow key={table} table={table} />
        ))}
      </RowGroup>
      <AppText variant="secondary" color="textSecondary" align="center">
        {t('sheet.restoreHint')}
      </AppText>
      <Button
        variant="secondary"
        icon={ArchiveRestore}
        label={t('backup:restore.title')}
        onPress={onRestore}
      />
    </>
  );
}

type UncheckedMedicationRowProps = {
  medication: Medication;
  checkLabels: string[];
  onPress: () => void;
};

function UncheckedMedicationRow({ medication, checkLabels, onPress }: UncheckedMedicationRowProps) {
  const subtitle = joinDetails(...checkLabels, useOwnerLabel(medication.profileId));
  return <MedicationRow medication={medication} subtitle={subtitle} onPress={onPress} />;
}

type NoticeRowProps = { table: string };

function NoticeRow({ table }: NoticeRowProps) {
  const { t } = useTranslation('damage');
  const { runAction } = useAction();
  const noticeKey = NOTICE_KEYS.find(key => key === table) ?? 'other';
  const title = t(`notices.${noticeKey}.title`);

  return (
    <ListRow
      title={title}
      subtitle={t(`notices.${noticeKey}.message`)}
      actions={
        <Button
          isSmall
          variant="secondary"
          label={t('dismiss')}
          accessibleName={t('dismissNamed', { title })}
          onPress={() => runAction(dismissDamageNotice(table))}
        />
      }
    />
  );
}

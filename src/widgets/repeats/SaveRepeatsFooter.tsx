import { useTranslation } from 'react-i18next';

import { listSelectedRows, type UpdateRow } from '../../features/repeats/repeatRow';
import { useIsLargeText } from '../../shared/theme/useIsLargeText';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { useAnnouncement } from '../../shared/ui/useAnnouncement';

type SaveRepeatsFooterProps = {
  rows: readonly UpdateRow[];
  /** The row whose pickup blocked the save. */
  incompleteRow: UpdateRow | undefined;
  isSaving: boolean;
  onSave: () => void;
  onClose: () => void;
};

export function SaveRepeatsFooter({
  rows,
  incompleteRow,
  isSaving,
  onSave,
  onClose,
}: SaveRepeatsFooterProps) {
  const { t, i18n } = useTranslation('importing', { keyPrefix: 'repeats' });
  const isLargeText = useIsLargeText();
  const selectedRows = listSelectedRows(rows);
  const pickupCount = selectedRows.flatMap(row => row.pickups).filter(({ draft }) => draft).length;
  const errorMessage =
    incompleteRow && t('pickup.incomplete', { name: incompleteRow.summary.medication.name });
  useAnnouncement(errorMessage);

  if (selectedRows.length === 0) {
    return <Button variant="secondary" label={i18n.t('actions.close')} onPress={onClose} />;
  }
  return (
    <>
      {errorMessage ? (
        <AppText variant="secondaryStrong" color="danger" align="center">
          {errorMessage}
        </AppText>
      ) : null}
      {!errorMessage && !isLargeText && (
        <AppText variant="secondary" color="textSecondary" align="center">
          {t('hint', { count: pickupCount })}
        </AppText>
      )}
      <Button
        label={t('save', { count: selectedRows.length })}
        isLoading={isSaving}
        onPress={onSave}
      />
    </>
  );
}

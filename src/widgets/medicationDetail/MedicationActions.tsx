import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Palette from 'lucide-react-native/icons/palette';
import SquarePen from 'lucide-react-native/icons/square-pen';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SegmentProps } from './SegmentProps';
import type { Quantity } from '../../domain/quantity/quantity';
import { useAction } from '../../features/actions/useAction';
import { archiveMedication, deleteMedication } from '../../features/medications/medicationThunks';
import { addOwing } from '../../features/stock/stockThunks';
import { formatQuantity } from '../../shared/format/formatQuantity';
import { Dialog } from '../../shared/ui/Dialog';
import { IconButton } from '../../shared/ui/IconButton';
import { ListRow } from '../../shared/ui/ListRow';
import { RowGroup } from '../../shared/ui/RowGroup';
import { useAppDispatch } from '../../store/hooks';
import { toastShown } from '../../store/toastSlice';
import { AvatarSheet } from '../medication/AvatarSheet';
import { MedicationSheet } from '../medication/MedicationSheet';
import { PauseSheet } from '../pauses/PauseSheet';
import { QuantityForm } from '../stock/QuantityForm';

/** The header's menu button, with the sheets and the dialog that it leads to. */
export function MedicationActions({ summary: { medication }, today, isEditable }: SegmentProps) {
  const { t } = useTranslation(['medicationDetail', 'common', 'home']);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { runAction, runUndoableAction, isPending } = useAction();
  const [overlay, setOverlay] = useState<'menu' | 'avatar' | 'owing' | 'pause' | 'deletion' | null>(
    null,
  );
  const closeOverlay = () => setOverlay(null);
  const { id: medicationId, profileId, name, unit } = medication;

  function openEditor() {
    closeOverlay();
    navigation.navigate('Review', { mode: 'edit', medicationId });
  }

  function openAddScript() {
    closeOverlay();
    navigation.navigate('Add', { medicationId });
  }

  function saveOwing(quantity: Quantity) {
    runUndoableAction(
      addOwing(medicationId, quantity),
      t('owing.added', { quantity: formatQuantity(quantity, unit) }),
      closeOverlay,
    );
  }

  function archiveAndLeave() {
    runUndoableAction(
      archiveMedication(medicationId),
      t('actions.archived', { name }),
      navigation.goBack,
    );
  }

  function confirmDeletion() {
    runAction(deleteMedication(medicationId), {
      onSuccess: () => dispatch(toastShown({ message: t('deletion.done', { name }) })),
    });
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        variant="surface"
        label={t('actions.more')}
        onPress={() => setOverlay('menu')}
      />
      <MedicationSheet
        isOpen={overlay === 'menu'}
        title={t('actions.more')}
        medication={medication}
        onClose={closeOverlay}
      >
        <RowGroup isPlain>
          {isEditable && [
            <ListRow key="edit" icon={SquarePen} title={t('actions.edit')} onPress={openEditor} />,
            <ListRow
              key="script"
              icon={FilePlus}
              title={t('actions.addScript')}
              onPress={openAddScript}
            />,
            <ListRow
              key="owing"
              icon={Hourglass}
              title={t('actions.addOwing')}
              onPress={() => setOverlay('owing')}
            />,
            <ListRow
              key="avatar"
              icon={Palette}
              title={t('home:avatar.title')}
              subtitle={t('home:avatar.hint')}
              onPress={() => setOverlay('avatar')}
            />,
            <ListRow
              key="pause"
              icon={CirclePause}
              title={t('actions.pause')}
              subtitle={t('actions.pauseDetail')}
              onPress={() => setOverlay('pause')}
            />,
            <ListRow
              key="archive"
              icon={Archive}
              title={t('actions.archive')}
              subtitle={t('actions.archiveDetail')}
              onPress={archiveAndLeave}
            />,
          ]}
          <ListRow
            icon={Trash}
            tone="danger"
            title={t('common:actions.delete')}
            onPress={() => setOverlay('deletion')}
          />
        </RowGroup>
      </MedicationSheet>
      <MedicationSheet
        isOpen={overlay === 'owing'}
        title={t('actions.addOwing')}
        medication={medication}
        onClose={closeOverlay}
      >
        <QuantityForm
          label={t('owing.quantity')}
          medication={medication}
          isSupply
          onSubmit={saveOwing}
        />
      </MedicationSheet>
      <AvatarSheet isOpen={overlay === 'avatar'} medication={medication} onClose={closeOverlay} />
      <PauseSheet
        isOpen={overlay === 'pause'}
        pause={{ profileId, medicationId, startDate: today, endDate: null }}
        onClose={closeOverlay}
      />
      <Dialog
        isOpen={overlay === 'deletion'}
        title={t('deletion.title', { name })}
        message={t('deletion.message')}
        confirmLabel={t('common:actions.delete')}
        isDestructive
        isPending={isPending}
        onConfirm={confirmDeletion}
        onClose={closeOverlay}
      />
    </>
  );
}

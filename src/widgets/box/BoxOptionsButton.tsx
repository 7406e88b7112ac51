import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import PackageOpen from 'lucide-react-native/icons/package-open';
import Pencil from 'lucide-react-native/icons/pencil';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BoxedMedicationSwitches } from './BoxedMedicationSwitches';
import type { BoxModel } from '../../domain/box/boxModel';
import { useAction } from '../../features/actions/useAction';
import { emptyBox, removeBox, setExcludedFromBox } from '../../features/box/boxThunks';
import { useOwnerLabel } from '../../features/profiles/useOwnerLabel';
import { Dialog } from '../../shared/ui/Dialog';
import { IconButton } from '../../shared/ui/IconButton';
import { ListRow } from '../../shared/ui/ListRow';
import { RowGroup } from '../../shared/ui/RowGroup';
import { Sheet } from '../../shared/ui/Sheet';

const CONFIRMED_ACTIONS = [
  { name: 'empty', createThunk: emptyBox },
  { name: 'remove', createThunk: removeBox },
] as const;

type OverlayName = 'options' | 'medications' | 'empty' | 'remove';

type BoxOptionsButtonProps = { model: BoxModel };

/** The header button, with the sheets and dialogs that it opens. */
export function BoxOptionsButton({ model: { box, fills } }: BoxOptionsButtonProps) {
  const { t } = useTranslation('box', { keyPrefix: 'options' });
  const navigation = useNavigation();
  const ownerLabel = useOwnerLabel(box.profileId);
  const { runAction, runUndoableAction, isPending } = useAction();
  const [openOverlay, setOpenOverlay] = useState<OverlayName | null>(null);
  const closeOverlay = () => setOpenOverlay(null);
  // A sheet also reports that it closed when another overlay has replaced it.
  const closeSheet = (name: OverlayName) =>
    setOpenOverlay(current => (current === name ? null : current));

  function openSetup() {
    closeOverlay();
    navigation.navigate('BoxSetup');
  }

  return (
    <>
      <IconButton
        icon={SlidersHorizontal}
        label={t('title')}
        variant="surface"
        onPress={() => setOpenOverlay('options')}
      />
      <Sheet
        isOpen={openOverlay === 'options'}
        title={t('title')}
        subtitle={ownerLabel}
        onClose={() => closeSheet('options')}
      >
        <RowGroup isPlain>
          <ListRow icon={Pencil} title={t('edit')} subtitle={t('editHint')} onPress={openSetup} />
          <ListRow
            icon={ListChecks}
            title={t('choose')}
            subtitle={t('chooseHint')}
            onPress={() => setOpenOverlay('medications')}
          />
          {fills.length > 0 && (
            <ListRow
              icon={PackageOpen}
              title={t('empty.action')}
              subtitle={t('empty.hint')}
              onPress={() => setOpenOverlay('empty')}
            />
          )}
          <ListRow
            icon={Trash}
            tone="danger"
            title={t('remove.action')}
            onPress={() => setOpenOverlay('remove')}
          />
        </RowGroup>
      </Sheet>
      <Sheet
        isOpen={openOverlay === 'medications'}
        title={t('choose')}
        subtitle={ownerLabel}
        onClose={() => closeSheet('medications')}
      >
        <BoxedMedicationSwitches
          onChange={(medicationId, isBoxed) =>
            runAction(setExcludedFromBox(medicationId, !isBoxed))
          }
        />
      </Sheet>
      {CONFIRMED_ACTIONS.map(({ name, createThunk }) => (
        <Dialog
          key={name}
          isOpen={openOverlay === name}
          title={t(`${name}.title`)}
          message={t(`${name}.message`)}
          confirmLabel={t(`${name}.action`)}
          isDestructive
          isPending={isPending}
          onConfirm={() =>
            runUndoableAction(createThunk(box.profileId), t(`${name}.done`), closeOverlay)
          }
          onClose={closeOverlay}
        />
      ))}
    </>
  );
}

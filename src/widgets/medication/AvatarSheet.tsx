import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MedicationSheet } from './MedicationSheet';
import {
  type Avatar,
  AVATAR_HUES,
  AVATAR_SHAPES,
  type Medication,
} from '../../domain/medications/medication';
import { useAction } from '../../features/actions/useAction';
import { setAvatar } from '../../features/medications/medicationThunks';
import { AVATAR_COLORS, AVATAR_OUTLINE_COLOR } from '../../shared/theme/themes';
import { Button } from '../../shared/ui/Button';
import { Columns } from '../../shared/ui/Columns';
import { GradientShape } from '../../shared/ui/GradientShape';
import { SwatchPicker } from '../../shared/ui/SwatchPicker';

const SWATCH_SIZE = 34;
/** Completes the first choice, which gives only a hue or only a shape. */
const INITIAL_AVATAR: Avatar = { shape: 'round', hue: 'white' };

type AvatarFormProps = { medication: Medication; onClose: () => void };

export function AvatarSheet({
  isOpen,
  medication,
  onClose,
}: AvatarFormProps & { isOpen: boolean }) {
  const { t } = useTranslation('home', { keyPrefix: 'avatar' });
  return (
    <MedicationSheet isOpen={isOpen} title={t('title')} medication={medication} onClose={onClose}>
      <AvatarForm medication={medication} onClose={onClose} />
    </MedicationSheet>
  );
}

function AvatarForm({ medication, onClose }: AvatarFormProps) {
  const { t } = useTranslation(['home', 'profiles', 'common']);
  const { runAction, isPending } = useAction();
  const [draft, setDraft] = useState(medication.avatar);
  const { shape, hue } = draft ?? INITIAL_AVATAR;
  const saveAvatar = (avatar: Avatar | null) =>
    runAction(setAvatar(medication.id, avatar), { onSuccess: onClose });

  return (
    <>
      <SwatchPicker
        label={t('avatar.hue')}
        options={AVATAR_HUES.map(value => ({
          value,
          label: t(`profiles:hues.${value}`),
          swatch: <Swatch shape={shape} hue={value} />,
        }))}
        value={draft?.hue}
        onChange={value => setDraft({ shape, hue: value })}
      />
      <SwatchPicker
        label={t('avatar.shape')}
        options={AVATAR_SHAPES.map(value => ({
          value,
          label: t(`avatar.shapes.${value}`),
          swatch: <Swatch shape={value} hue={hue} />,
        }))}
        value={draft?.shape}
        onChange={value => setDraft({ shape: value, hue })}
      />
      <Columns>
        {medication.avatar && (
          <Button variant="neutral" label={t('avatar.clear')} onPress={() => saveAvatar(null)} />
        )}
        <Button
          label={t('common:actions.save')}
          isLoading={isPending}
          onPress={() => saveAvatar(draft)}
        />
      </Columns>
    </>
  );
}

function Swatch({ shape, hue }: Avatar) {
  return (
    <GradientShape
      shape={shape}
      colors={AVATAR_COLORS[hue]}
      outlineColor={AVATAR_OUTLINE_COLOR}
      size={SWATCH_SIZE}
    />
  );
}

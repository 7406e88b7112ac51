import { FORM_ICONS } from './domainIcons';
import { GradientShape } from './GradientShape';
import type { Medication } from '../../domain/medications/medication';
import { AVATAR_COLORS, AVATAR_OUTLINE_COLOR } from '../theme/themes';
import { useTheme } from '../theme/useTheme';

type MedicationAvatarProps = { medication: Pick<Medication, 'avatar' | 'form'>; size?: number };

/** Until the user chooses an avatar, every medication has the same one, in a shape that no tablet has. */
export function MedicationAvatar({
  medication: { avatar, form },
  size = 48,
}: MedicationAvatarProps) {
  const { colors } = useTheme();
  const icon = FORM_ICONS[form];
  return avatar ? (
    <GradientShape
      icon={icon}
      size={size}
      shape={avatar.shape}
      colors={AVATAR_COLORS[avatar.hue]}
      outlineColor={AVATAR_OUTLINE_COLOR}
    />
  ) : (
    <GradientShape
      icon={icon}
      size={size}
      shape="flower"
      colors={{
        icon: colors.accent,
        tint: colors.inputBackground,
        shade: colors.controlTrack,
      }}
    />
  );
}

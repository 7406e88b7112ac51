import { FORM_ICONS } from './domainIcons';
import { ShapeIcon } from './ShapeIcon';
import type { Medication } from '../../domain/medications/medication';

type MedicationAvatarProps = { medication: Pick<Medication, 'avatar' | 'form'>; size?: number };

export function MedicationAvatar({ medication, size = 48 }: MedicationAvatarProps) {
  return <ShapeIcon icon={FORM_ICONS[medication.form]} size={size} {...medication.avatar} />;
}

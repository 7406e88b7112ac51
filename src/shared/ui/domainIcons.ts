import type { LucideIcon } from 'lucide-react-native';
import Bandage from 'lucide-react-native/icons/bandage';
import Droplet from 'lucide-react-native/icons/droplet';
import Milk from 'lucide-react-native/icons/milk';
import Moon from 'lucide-react-native/icons/moon';
import Pill from 'lucide-react-native/icons/pill';
import Shapes from 'lucide-react-native/icons/shapes';
import SoapDispenser from 'lucide-react-native/icons/soap-dispenser-droplet';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import Syringe from 'lucide-react-native/icons/syringe';
import Wind from 'lucide-react-native/icons/wind';

import type { MedicationForm } from '../../domain/medications/medication';
import type { Slot } from '../../domain/schedules/schedule';
import type { Tone } from '../theme/themes';

export const FORM_ICONS: Record<MedicationForm, LucideIcon> = {
  tablet: Pill,
  liquid: Milk,
  pen: Syringe,
  injection: Syringe,
  inhaler: Wind,
  drops: Droplet,
  cream: SoapDispenser,
  patch: Bandage,
  other: Shapes,
};

export const SLOT_APPEARANCES: Record<Slot, { icon: LucideIcon; tone: Tone }> = {
  morning: { icon: Sunrise, tone: 'warning' },
  midday: { icon: Sun, tone: 'success' },
  evening: { icon: Sunset, tone: 'accent' },
  bedtime: { icon: Moon, tone: 'owing' },
};

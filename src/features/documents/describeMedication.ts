import { upperFirst } from 'es-toolkit/string';

import { identifyMedication } from '../../domain/medicationList/identifyMedication';
import type { Medication } from '../../domain/medications/medication';
import { formatMedicationName } from '../../shared/format/formatText';
import { i18n } from '../../shared/i18n/i18n';

const t = i18n.getFixedT(null, 'documents');

export type MedicationDescription = {
  /** "Atorvastatin 40 mg", even if it is saved as Lipitor. */
  title: string;
  brands: string;
  directions: string;
  purpose: string;
};

export function describeMedication(medication: Medication): MedicationDescription {
  const { name, brands } = identifyMedication(medication);
  const { strength, directions, purpose } = medication;
  return {
    title: formatMedicationName({ name, strength }),
    brands: brands.join(', '),
    directions: upperFirst(directions),
    purpose: formatPurpose(purpose),
  };
}

/** "For cholesterol". Text that has its own preposition, such as "to help sleep", keeps it. */
function formatPurpose(purpose: string): string {
  return purpose === '' || /^(for|to) /i.test(purpose)
    ? upperFirst(purpose)
    : t('purpose', { purpose });
}

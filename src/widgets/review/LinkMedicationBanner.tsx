import Link from 'lucide-react-native/icons/link';
import { useTranslation } from 'react-i18next';

import type { ImportedFields } from '../../domain/importing/importedScript';
import { toIncomingScript } from '../../domain/importing/toIncomingScript';
import { matchMedication } from '../../domain/medications/matchMedication';
import type { Medication } from '../../domain/medications/medication';
import { formatMedicationName } from '../../shared/format/formatText';
import { Banner } from '../../shared/ui/Banner';

type LinkMedicationBannerProps = {
  fields: ImportedFields;
  /** The medication that the script will be saved on, unless that is a new one. */
  medication: Medication | undefined;
};

/** Names the medication on the page of a link in the Code field. */
export function LinkMedicationBanner({ fields, medication }: LinkMedicationBannerProps) {
  const { t } = useTranslation('scripts', { keyPrefix: 'codeField' });
  const script = toIncomingScript(fields);
  const name = formatMedicationName(script);
  return medication && !matchMedication([medication], script) ? (
    <Banner
      tone="warning"
      message={t('otherMedication', { name, savedName: formatMedicationName(medication) })}
    />
  ) : (
    <Banner tone="accent" icon={Link} message={t('read', { name })} />
  );
}

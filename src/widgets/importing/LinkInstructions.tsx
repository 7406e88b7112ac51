import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../shared/ui/ListRow';
import { RowGroup } from '../../shared/ui/RowGroup';
import { SectionTitle } from '../../shared/ui/SectionTitle';

const INSTRUCTIONS = [
  { key: 'copy', icon: Copy },
  { key: 'share', icon: Share },
  { key: 'privacy', icon: ShieldCheck },
] as const;

export function LinkInstructions() {
  const { t } = useTranslation('importing', { keyPrefix: 'link.instructions' });
  return (
    <>
      <SectionTitle title={t('title')} />
      <RowGroup>
        {INSTRUCTIONS.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            tone="neutral"
            title={t(`${key}.title`)}
            subtitle={t(`${key}.message`)}
          />
        ))}
      </RowGroup>
    </>
  );
}

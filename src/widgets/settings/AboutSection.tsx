import { useNavigation } from '@react-navigation/native';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';

import { ErrorLogRow } from './ErrorLogRow';
import { version } from '../../../package.json';
import { Banner } from '../../shared/ui/Banner';
import { ListRow } from '../../shared/ui/ListRow';
import { RowGroup } from '../../shared/ui/RowGroup';
import { SectionTitle } from '../../shared/ui/SectionTitle';

export function AboutSection() {
  const { t } = useTranslation(['settings', 'common']);
  const navigation = useNavigation();

  return (
    <>
      <SectionTitle title={t('sections.about')} />
      <RowGroup>
        <ListRow
          icon={ShieldCheck}
          tone="success"
          title={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon={ScrollText}
          tone="neutral"
          title={t('terms')}
          onPress={() => navigation.navigate('Terms')}
        />
        <ErrorLogRow />
        <ListRow icon={Smartphone} tone="neutral" title={t('version')} value={version} />
      </RowGroup>
      <Banner tone="neutral" title={t('disclaimerTitle')} message={t('common:notMedicalAdvice')} />
    </>
  );
}

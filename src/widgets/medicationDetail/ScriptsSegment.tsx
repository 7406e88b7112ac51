import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useTranslation } from 'react-i18next';

import { EarlierScriptRow } from './EarlierScriptRow';
import { PagedRows } from './PagedRows';
import { ScriptCard } from './ScriptCard';
import type { SegmentProps } from './SegmentProps';
import { listCollectableScripts } from '../../domain/scripts/scriptQueries';
import { Button } from '../../shared/ui/Button';
import { EmptyState } from '../../shared/ui/EmptyState';
import { SectionTitle } from '../../shared/ui/SectionTitle';
import { DispensedCodeBanner } from '../codeCheck/DispensedCodeBanner';

export function ScriptsSegment(props: SegmentProps) {
  const { t } = useTranslation('medicationDetail');
  const navigation = useNavigation();
  const { medication, scripts, currentScript } = props.summary;
  const currentScripts =
    currentScript && currentScript.state !== 'active'
      ? [currentScript]
      : listCollectableScripts(scripts);
  const earlierScripts = scripts.filter(script => !currentScripts.includes(script));

  const addButton = props.isEditable && (
    <Button
      variant="secondary"
      icon={Plus}
      label={t('actions.addScript')}
      onPress={() => navigation.navigate('Add', { medicationId: medication.id })}
    />
  );
  if (scripts.length === 0) {
    return medication.isPrescription ? (
      <EmptyState
        icon={FileText}
        title={t('scripts.emptyTitle')}
        message={t('scripts.emptyMessage')}
      >
        {addButton}
      </EmptyState>
    ) : (
      <EmptyState
        icon={ShoppingBag}
        hue="teal"
        title={t('scripts.notNeededTitle')}
        message={t('scripts.notNeededMessage')}
      />
    );
  }

  return (
    <>
      {props.isEditable && <DispensedCodeBanner scripts={scripts} />}
      {currentScripts.map(script => (
        <ScriptCard key={script.id} script={script} {...props} />
      ))}
      {addButton}
      {earlierScripts.length > 0 && (
        <>
          <SectionTitle title={t('scripts.earlier')} />
          <PagedRows
            items={earlierScripts}
            renderRow={script => <EarlierScriptRow key={script.id} script={script} {...props} />}
          />
        </>
      )}
    </>
  );
}

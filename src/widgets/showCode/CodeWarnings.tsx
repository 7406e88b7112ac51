import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';

import type { UsableScript } from '../../domain/scripts/scriptQueries';
import { selectSyncStaleness } from '../../features/sync/syncSelectors';
import { useMaxFontScales } from '../../shared/theme/useMaxFontScales';
import { Badge } from '../../shared/ui/Badge';
import { Banner } from '../../shared/ui/Banner';
import { FontScaleLimit } from '../../shared/ui/FontScaleLimit';
import { useAppSelector } from '../../store/hooks';

type CodeWarningsProps = {
  script: UsableScript;
  /** Gives each warning one line, which leaves room for the code below it. */
  isBrief?: boolean;
};

/** Warns that the pharmacy needs the paper, or that this device may not know of another's pickup. */
export function CodeWarnings({ script, isBrief }: CodeWarningsProps) {
  const { t } = useTranslation(['showCode', 'sync']);
  const maxScales = useMaxFontScales();
  const staleness = useAppSelector(selectSyncStaleness);
  const isPaperNeeded = script.isPaperRepeat && script.location !== 'pharmacy';

  if (isBrief) {
    return (
      <FontScaleLimit maxScale={maxScales.bar}>
        {isPaperNeeded && <Badge tone="warning" icon={FileText} label={t('brief.paperRepeat')} />}
        {staleness && <Badge tone="warning" icon={CloudAlert} label={t('brief.staleSync')} />}
      </FontScaleLimit>
    );
  }
  return (
    <>
      {isPaperNeeded && <Banner tone="warning" icon={FileText} message={t('paperRepeat')} />}
      {staleness && (
        <Banner
          tone="warning"
          icon={CloudAlert}
          title={t(`sync:codeWarning.${staleness}`)}
          message={t('sync:codeWarning.message')}
        />
      )}
    </>
  );
}

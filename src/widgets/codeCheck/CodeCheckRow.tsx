import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CodeCheckBanner } from './CodeCheckBanner';
import { formatCodeCheck } from './formatCodeCheck';
import { findCheckLink } from '../../domain/importing/allowedLinks';
import { isConfirmedStatus } from '../../domain/scripts/codeCheck';
import type { ResolvedScript } from '../../domain/scripts/script';
import { useAction } from '../../features/actions/useAction';
import { type LinkReading, readScriptLink } from '../../features/importing/readScriptLink';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { useAnnouncement } from '../../shared/ui/useAnnouncement';

type CodeCheckRowProps = { script: ResolvedScript };

/** The last check of a saved code, and the button that makes another. */
export function CodeCheckRow({ script }: CodeCheckRowProps) {
  const { t } = useTranslation('scripts', { keyPrefix: 'check' });
  const { runAction, isPending } = useAction();
  const [lastReading, setLastReading] = useState<LinkReading | null>(null);
  const { code, check } = script;
  const link = findCheckLink(script);
  const reading = lastReading?.code === code ? lastReading : null;
  const description = check ? formatCodeCheck(check) : t('never');
  const result = reading?.errorCode ? t('failed') : description;
  useAnnouncement(reading && !isPending ? result : undefined);
  if (code === null || script.isPaperRepeat) {
    return null;
  }

  return (
    <View>
      {reading || (check && !isConfirmedStatus(check.status)) ? (
        <CodeCheckBanner check={check} errorCode={reading?.errorCode} />
      ) : (
        <AppText variant="secondary" color="textSecondary" align="center">
          {description}
        </AppText>
      )}
      {link && (
        <Button
          isSmall
          variant="plain"
          icon={RefreshCw}
          label={t('action')}
          isLoading={isPending}
          onPress={() => runAction(readScriptLink({ link, code }), { onSuccess: setLastReading })}
        />
      )}
    </View>
  );
}

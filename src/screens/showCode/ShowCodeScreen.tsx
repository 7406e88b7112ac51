import { useTranslation } from 'react-i18next';

import { findActiveScript, findUsableScript } from '../../domain/scripts/scriptQueries';
import { useRouteSummary } from '../../features/medications/useRouteSummary';
import { useFullBrightness } from '../../features/scripts/useFullBrightness';
import type { StackScreenProps } from '../../shared/navigation/routes';
import { Button } from '../../shared/ui/Button';
import { Screen } from '../../shared/ui/Screen';
import { CodeTicket } from '../../widgets/showCode/CodeTicket';
import { NoCodeTicket } from '../../widgets/showCode/NoCodeTicket';

export function ShowCodeScreen({ navigation, route }: StackScreenProps<'ShowCode'>) {
  const { t } = useTranslation(['showCode', 'common']);
  const { medicationId } = route.params;
  const summary = useRouteSummary(medicationId);
  const script = findUsableScript(summary?.scripts ?? []);
  const isBrightened = useFullBrightness(script !== null);
  if (!summary) {
    return null;
  }
  const activeScript = findActiveScript(summary.scripts);

  return (
    <Screen
      title={t('title')}
      footer={
        activeScript && (
          <Button
            variant={script || activeScript.location !== 'phone' ? 'primary' : 'secondary'}
            label={t('common:actions.recordPickup')}
            onPress={() => navigation.replace('RecordPickup', { medicationId })}
          />
        )
      }
    >
      {script ? (
        <CodeTicket medication={summary.medication} script={script} isBrightened={isBrightened} />
      ) : (
        <NoCodeTicket summary={summary} />
      )}
    </Screen>
  );
}

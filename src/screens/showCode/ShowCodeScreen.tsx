import { useTranslation } from 'react-i18next';

import { findActiveScript, findUsableScript } from '../../domain/scripts/scriptQueries';
import { useRouteSummary } from '../../features/medications/useRouteSummary';
import type { StackScreenProps } from '../../shared/navigation/routes';
import { Button } from '../../shared/ui/Button';
import { Screen } from '../../shared/ui/Screen';
import { CodeTicket } from '../../widgets/showCode/CodeTicket';
import { NoCodeTicket } from '../../widgets/showCode/NoCodeTicket';

export function ShowCodeScreen({ navigation, route }: StackScreenProps<'ShowCode'>) {
  const { t } = useTranslation(['showCode', 'common']);
  const { medicationId } = route.params;
  const summary = useRouteSummary(medicationId);
  if (!summary) {
    return null;
  }
  const script = findUsableScript(summary.scripts);

  return (
    <Screen
      title={t('title')}
      footer={
        findActiveScript(summary.scripts) && (
          <Button
            variant={script ? 'primary' : 'secondary'}
            label={t('common:actions.recordPickup')}
            onPress={() => navigation.replace('RecordPickup', { medicationId })}
          />
        )
      }
    >
      {script ? (
        <CodeTicket medication={summary.medication} script={script} />
      ) : (
        <NoCodeTicket summary={summary} />
      )}
    </Screen>
  );
}

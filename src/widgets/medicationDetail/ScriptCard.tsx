import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScriptActionsSheet } from './ScriptActionsSheet';
import { ScriptStateBadge } from './ScriptStateBadge';
import type { SegmentProps } from './SegmentProps';
import type { ResolvedScript } from '../../domain/scripts/script';
import { getRepeatsLeft, isCollectable } from '../../domain/scripts/scriptQueries';
import { formatDateWithYear } from '../../shared/format/formatDate';
import { formatSupply } from '../../shared/format/formatQuantity';
import { joinDetails } from '../../shared/format/formatText';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { StatRow } from '../../shared/ui/StatRow';
import { WrapRow } from '../../shared/ui/WrapRow';
import { CodeCheckBanner } from '../codeCheck/CodeCheckBanner';
import { CodeCheckRow } from '../codeCheck/CodeCheckRow';

type ScriptCardProps = SegmentProps & { script: ResolvedScript };

export function ScriptCard({ summary, script, isEditable }: ScriptCardProps) {
  const { t } = useTranslation('medicationDetail', { keyPrefix: 'scripts' });
  const { t: tScripts } = useTranslation('scripts');
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { id: scriptId, medicationId, quantity, state, check, supplyIntervalDays } = script;

  return (
    <Card>
      <View>
        <WrapRow style={styles.header}>
          <AppText role="heading" variant="subheading">
            {t('title', { date: formatDateWithYear(script.scriptDate) })}
          </AppText>
          <ScriptStateBadge state={state} />
        </WrapRow>
        <AppText variant="secondary" style={styles.action} color="textSecondary">
          {joinDetails(
            script.prescriber,
            t(`sources.${script.source}`),
            isCollectable(script) && t(script.code ? 'hasCode' : 'noCode'),
            script.location !== 'phone' && tScripts(`location.summaries.${script.location}`),
          )}
        </AppText>
      </View>
      <StatRow
        stats={[
          { label: t('repeatsLeft'), value: String(getRepeatsLeft(script)) },
          ...(quantity
            ? [{ label: t('quantity'), value: formatSupply(quantity, summary.medication) }]
            : []),
          { label: t('expires'), value: formatDateWithYear(script.expiryDate) },
          ...(supplyIntervalDays
            ? [{ label: tScripts('supplyInterval.label'), value: String(supplyIntervalDays) }]
            : []),
        ]}
      />
      {state === 'invalid' && <CodeCheckBanner check={check} />}
      {isCollectable(script) && <CodeCheckRow script={script} />}
      {isEditable && (
        <WrapRow>
          {!script.isUsed && (
            <Button
              isSmall
              variant="secondary"
              style={styles.action}
              label={t('edit')}
              onPress={() =>
                navigation.navigate('Review', { mode: 'edit', medicationId, scriptId })
              }
            />
          )}
          <Button
            isSmall
            variant="neutral"
            style={styles.action}
            label={tScripts(script.isUsed ? 'actions.delete' : 'actions.open')}
            onPress={() => setIsSheetOpen(true)}
          />
        </WrapRow>
      )}
      <ScriptActionsSheet
        isOpen={isSheetOpen}
        summary={summary}
        script={script}
        onClose={() => setIsSheetOpen(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between' },
  action: { flexGrow: 1 },
});

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScriptStateBadge } from './ScriptStateBadge';
import type { SegmentProps } from './SegmentProps';
import type { ResolvedScript } from '../../domain/scripts/script';
import { getRepeatsLeft } from '../../domain/scripts/scriptQueries';
import { findSupplyPickup } from '../../domain/stock/stockEvent';
import { formatDateWithYear } from '../../shared/format/formatDate';
import { formatSupply } from '../../shared/format/formatQuantity';
import { joinDetails } from '../../shared/format/formatText';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { StatRow } from '../../shared/ui/StatRow';
import { WrapRow } from '../../shared/ui/WrapRow';

type ScriptCardProps = SegmentProps & { script: ResolvedScript };

export function ScriptCard({ summary, script, isEditable }: ScriptCardProps) {
  const { t } = useTranslation('cardDetail', { keyPrefix: 'scripts' });
  const navigation = useNavigation();
  const { id: scriptId, medicationId, quantity, state } = script;
  const isCollectable = state === 'active' || state === 'queued';

  return (
    <Card>
      <View>
        <WrapRow style={styles.header}>
          <AppText role="heading" variant="subheading">
            {t('title', { date: formatDateWithYear(script.scriptDate) })}
          </AppText>
          <ScriptStateBadge state={state} />
        </WrapRow>
        <AppText variant="secondary" color="textSecondary">
          {joinDetails(
            script.prescriber,
            t(`sources.${script.source}`),
            isCollectable && t(script.code ? 'hasCode' : 'noCode'),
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
        ]}
      />
      {isEditable && !findSupplyPickup(summary.stockEvents, script) && (
        <Button
          isSmall
          variant="secondary"
          label={t('edit')}
          onPress={() => navigation.navigate('Review', { mode: 'edit', medicationId, scriptId })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ header: { justifyContent: 'space-between' } });

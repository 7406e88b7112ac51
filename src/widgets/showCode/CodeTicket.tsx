import FileText from 'lucide-react-native/icons/file-text';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CodeGate } from './CodeGate';
import { CodeText } from './CodeText';
import { Ticket } from './Ticket';
import type { Medication } from '../../domain/medications/medication';
import type { UsableScript } from '../../domain/scripts/scriptQueries';
import { useOwnerLabel } from '../../features/profiles/useOwnerLabel';
import { selectToday } from '../../features/runtime/runtimeSelectors';
import { formatDateWithYear, formatShortDate } from '../../shared/format/formatDate';
import { formatSupply } from '../../shared/format/formatQuantity';
import { formatMedicationName, joinDetails } from '../../shared/format/formatText';
import { radius, spacing } from '../../shared/theme/scales';
import { createThemedStyles } from '../../shared/theme/useTheme';
import { AppText } from '../../shared/ui/AppText';
import { Banner } from '../../shared/ui/Banner';
import { Icon } from '../../shared/ui/Icon';
import { QrCode } from '../../shared/ui/QrCode';
import { StatRow } from '../../shared/ui/StatRow';
import { useAppSelector } from '../../store/hooks';
import { CodeCheckRow } from '../codeCheck/CodeCheckRow';
import { CodeSyncWarning } from '../sync/CodeSyncWarning';

type CodeTicketProps = { medication: Medication; script: UsableScript; isBrightened: boolean };

/** A code ready to scan. */
export function CodeTicket({ medication, script, isBrightened }: CodeTicketProps) {
  const { t } = useTranslation('showCode');
  const styles = useStyles();
  const today = useAppSelector(selectToday);
  const ownerLabel = useOwnerLabel(medication.profileId);

  return (
    <>
      <Ticket
        medication={medication}
        subtitle={joinDetails(
          script.quantity !== null && formatSupply(script.quantity, medication),
          ownerLabel,
        )}
      >
        {script.isPaperRepeat && script.location !== 'pharmacy' && (
          <Banner tone="warning" icon={FileText} message={t('paperRepeat')} />
        )}
        <CodeSyncWarning />
        <CodeGate medicationId={medication.id}>
          <QrCode
            value={script.code}
            label={t('qrLabel', { name: formatMedicationName(medication) })}
          />
          <CodeText code={script.code} />
        </CodeGate>
        <View style={styles.stats}>
          <StatRow
            stats={[
              { label: t('stats.repeatsLeft'), value: String(script.repeatsLeft) },
              { label: t('stats.expires'), value: formatDateWithYear(script.expiryDate) },
              { label: t('stats.saved'), value: formatShortDate(script.savedDate, today) },
            ]}
          />
        </View>
        <CodeCheckRow script={script} />
      </Ticket>
      {isBrightened && (
        <View style={styles.caption}>
          <Icon icon={Sun} color="textSecondary" size={18} />
          <AppText variant="secondary" color="textSecondary" style={styles.captionText}>
            {t('brightened')}
          </AppText>
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stats: {
    marginTop: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.inset,
    backgroundColor: colors.background,
  },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  captionText: { flexShrink: 1 },
}));

import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CodeText } from './CodeText';
import { CodeWarnings } from './CodeWarnings';
import { Ticket } from './Ticket';
import { useCodeGate } from './useCodeGate';
import type { Medication } from '../../domain/medications/medication';
import type { UsableScript } from '../../domain/scripts/scriptQueries';
import { useOwnerLabel } from '../../features/profiles/useOwnerLabel';
import { selectToday } from '../../features/runtime/runtimeSelectors';
import { formatDateWithYear, formatShortDate } from '../../shared/format/formatDate';
import { formatSupply } from '../../shared/format/formatQuantity';
import { formatMedicationName, joinDetails } from '../../shared/format/formatText';
import { radius, spacing } from '../../shared/theme/scales';
import { useIsShortWindow } from '../../shared/theme/useIsShortWindow';
import { createThemedStyles } from '../../shared/theme/useTheme';
import { AppText } from '../../shared/ui/AppText';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { Icon } from '../../shared/ui/Icon';
import { QrCode } from '../../shared/ui/QrCode';
import { StatRow } from '../../shared/ui/StatRow';
import { useAppSelector } from '../../store/hooks';
import { CodeCheckRow } from '../codeCheck/CodeCheckRow';

type CodeTicketProps = { medication: Medication; script: UsableScript; isBrightened: boolean };

/** A code ready to scan. In a short window it comes first, so that it needs no scrolling. */
export function CodeTicket({ medication, script, isBrightened }: CodeTicketProps) {
  const { t } = useTranslation(['showCode', 'damage']);
  const styles = useStyles();
  const today = useAppSelector(selectToday);
  const ownerLabel = useOwnerLabel(medication.profileId);
  const { isWithheld, revealCode } = useCodeGate(medication.id);
  const isCodeFirst = useIsShortWindow() && !isWithheld;
  const qrCode = (
    <QrCode value={script.code} label={t('qrLabel', { name: formatMedicationName(medication) })} />
  );

  return (
    <>
      <Ticket
        medication={medication}
        subtitle={joinDetails(
          script.quantity !== null && formatSupply(script.quantity, medication),
          ownerLabel,
        )}
        leading={
          isCodeFirst && (
            <View style={styles.leadingCode}>
              <CodeWarnings script={script} isBrief />
              {qrCode}
            </View>
          )
        }
      >
        <CodeWarnings script={script} />
        {isWithheld ? (
          <>
            <Banner
              tone="warning"
              title={t('damage:code.title')}
              message={t('damage:code.message')}
            />
            <Button variant="secondary" label={t('damage:code.confirm')} onPress={revealCode} />
          </>
        ) : (
          <>
            {!isCodeFirst && qrCode}
            <CodeText code={script.code} />
          </>
        )}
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
  leadingCode: {
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: -spacing.sm,
    marginBottom: -spacing.xs,
  },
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

import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import {
  findNextRunOut,
  type NextRunOut,
  summarizeCoverage,
} from '../../domain/forecast/summarizeCoverage';
import { selectProfileSummaries } from '../../features/medications/medicationSelectors';
import { selectToday } from '../../features/session/sessionSelectors';
import { formatDate, formatRelativeDate, formatShortDate } from '../../shared/format/formatDate';
import { radius, spacing } from '../../shared/theme/scales';
import { createThemedStyles } from '../../shared/theme/useTheme';
import { AppText } from '../../shared/ui/AppText';
import { Columns } from '../../shared/ui/Columns';
import { useAppSelector } from '../../store/hooks';

const MIN_LARGE_FIGURE_WIDTH = 375;

export function CoverageTiles() {
  const { t } = useTranslation('home');
  const today = useAppSelector(selectToday);
  const summaries = useAppSelector(selectProfileSummaries);
  const nextRunOut = findNextRunOut(summaries);
  const coverage = summarizeCoverage(summaries);

  function describeRunOut({ date }: NextRunOut) {
    return date < today
      ? {
          value: t('nextRunOut.now'),
          caption: t('nextRunOut.since', { date: formatShortDate(date, today) }),
        }
      : { value: formatRelativeDate(date, today), caption: formatDate(date, today) };
  }

  return (
    <Columns>
      {nextRunOut ? (
        <Tile label={t('nextRunOut.label')} {...describeRunOut(nextRunOut)} />
      ) : (
        <Tile
          label={t('nextRunOut.label')}
          value={t('nextRunOut.none')}
          caption={t('nextRunOut.noneCaption')}
        />
      )}
      {coverage ? (
        <Tile
          label={t('coveredUntil.label')}
          value={formatShortDate(coverage.latestDate, today)}
          caption={
            coverage.earliestDate === coverage.latestDate
              ? t('coveredUntil.withRepeats')
              : t('coveredUntil.earliest', { date: formatShortDate(coverage.earliestDate, today) })
          }
        />
      ) : (
        <Tile
          label={t('coveredUntil.label')}
          value={t('coveredUntil.none')}
          caption={t('coveredUntil.noneCaption')}
        />
      )}
    </Columns>
  );
}

type TileProps = { label: string; value: string; caption: string };

function Tile({ label, value, caption }: TileProps) {
  const isNarrow = useWindowDimensions().width < MIN_LARGE_FIGURE_WIDTH;
  return (
    <View accessible style={useStyles().tile}>
      <AppText variant="secondary" color="onBrand">
        {label}
      </AppText>
      <AppText variant={isNarrow ? 'heading' : 'title'} color="onBrand">
        {value}
      </AppText>
      <AppText variant="secondary" color="onBrand">
        {caption}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.brandTile,
  },
}));

import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LargeRow } from './LargeRow';
import type {
  ChartItem,
  ChartPage,
  DoseDescription,
} from '../../features/documents/ExportDocument';
import { spacing } from '../../shared/theme/scales';
import { AppText } from '../../shared/ui/AppText';
import { Badge } from '../../shared/ui/Badge';
import { Banner } from '../../shared/ui/Banner';
import { SLOT_APPEARANCES } from '../../shared/ui/domainIcons';
import { Icon } from '../../shared/ui/Icon';
import { MedicationAvatar } from '../../shared/ui/MedicationAvatar';
import { RowGroup } from '../../shared/ui/RowGroup';
import { SectionTitle } from '../../shared/ui/SectionTitle';
import { WrapRow } from '../../shared/ui/WrapRow';

const BOX_BADGES = {
  filled: { icon: LayoutGrid, tone: 'success' },
  unfilled: { icon: LayoutGrid, tone: 'neutral' },
  different: { icon: TriangleAlert, tone: 'danger' },
} as const;

type DayDosesProps = {
  /** A chart of one day. */
  page: ChartPage;
};

export function DayDoses({ page: { slots, lists } }: DayDosesProps) {
  const { t } = useTranslation('documents');
  return (
    <>
      {slots.length === 0 && <Banner tone="neutral" title={t('chart.noDoses')} />}
      {slots.map(({ slot, heading, rows }) => (
        <RowGroup key={slot}>
          <View style={styles.slotHeading}>
            <Icon icon={SLOT_APPEARANCES[slot].icon} color={SLOT_APPEARANCES[slot].tone} />
            <AppText role="heading" variant="subheading" color={SLOT_APPEARANCES[slot].tone}>
              {heading}
            </AppText>
          </View>
          {rows.map(row => (
            <ChartItemRow key={row.medication.id} item={row} dose={row.doses[0]} />
          ))}
        </RowGroup>
      ))}
      {lists.map(({ heading, items }) => (
        <Fragment key={heading}>
          <SectionTitle title={heading} />
          <RowGroup>
            {items.map(item => (
              <ChartItemRow key={item.medication.id} item={item} />
            ))}
          </RowGroup>
        </Fragment>
      ))}
    </>
  );
}

type ChartItemRowProps = { item: ChartItem; dose?: DoseDescription | null };

function ChartItemRow({ item: { medication, title, details }, dose }: ChartItemRowProps) {
  return (
    <LargeRow
      leading={<MedicationAvatar medication={medication} size={44} />}
      title={title}
      lines={[{ text: dose?.quantity ?? '' }, { text: details, isSecondary: true }]}
    >
      {dose?.boxState ? (
        <WrapRow>
          <Badge label={dose.boxNote} {...BOX_BADGES[dose.boxState]} />
        </WrapRow>
      ) : null}
    </LargeRow>
  );
}

const styles = StyleSheet.create({
  slotHeading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
});

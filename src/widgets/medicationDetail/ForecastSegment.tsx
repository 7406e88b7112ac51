import { useTranslation } from 'react-i18next';

import { ForecastCard } from './ForecastCard';
import { OwingRow } from './OwingRow';
import type { SegmentProps } from './SegmentProps';
import { StockRow } from './StockRow';
import { fromEpochDay } from '../../domain/calendar/calendarDate';
import { isSupplyQuantityMissing } from '../../domain/medications/getSupplyQuantity';
import { isActiveMedication } from '../../domain/medications/medication';
import { findFinishedDate } from '../../domain/schedules/finishedCourse';
import { hasPauseEnded } from '../../domain/schedules/pause';
import { listUseByDates } from '../../domain/stock/stockBatch';
import { getLastUsableDay } from '../../domain/stock/stockLevel';
import { formatDate, formatShortDate } from '../../shared/format/formatDate';
import { formatSupply } from '../../shared/format/formatQuantity';
import { ListRow } from '../../shared/ui/ListRow';
import { RowGroup } from '../../shared/ui/RowGroup';
import { DoseRow } from '../doses/DoseRow';
import { FinishedCourseCard } from '../doses/FinishedCourseCard';
import { DirectionsRow } from '../medicationList/DirectionsRow';
import { PauseRow } from '../pauses/PauseRow';
import { PackSizeBanner } from '../stock/PackSizeBanner';

export function ForecastSegment(props: SegmentProps) {
  const { t } = useTranslation('medicationDetail', { keyPrefix: 'rows' });
  const { summary, today, isEditable } = props;
  const { medication, regimen, coveredUntilDate } = summary;
  const { level } = summary.balance;
  const openBatch = level.batches.find(batch => batch.isOpen);
  const pauses = summary.pauses.filter(pause => !hasPauseEnded(pause, today));
  const finishedDate = findFinishedDate(regimen, today);

  return (
    <>
      {isEditable && finishedDate !== null && (
        <FinishedCourseCard medication={medication} finishedDate={finishedDate} today={today} />
      )}
      {isActiveMedication(medication) && <ForecastCard {...props} />}
      {isEditable && isSupplyQuantityMissing(summary) && <PackSizeBanner summary={summary} />}
      {pauses.length > 0 && (
        <RowGroup>
          {pauses.map(pause => (
            <PauseRow key={pause.id} pause={pause} isEditable={isEditable} />
          ))}
        </RowGroup>
      )}
      <RowGroup>
        <StockRow {...props} />
        <DoseRow {...props} />
        <DirectionsRow medication={medication} isEditable={isEditable} />
        {summary.openOwings.map(owing => (
          <OwingRow key={owing.id} owing={owing} {...props} />
        ))}
        {openBatch && (
          <ListRow
            label={t('opened', { date: formatShortDate(fromEpochDay(level.openedDay), today) })}
            title={t('useUntil', {
              date: formatDate(
                fromEpochDay(getLastUsableDay(summary.usageModel, level, openBatch)),
                today,
              ),
            })}
          />
        )}
        {listUseByDates(level.batches).map(({ useByDate, quantity }) => (
          <ListRow
            key={useByDate}
            label={formatSupply(quantity, medication)}
            title={t('useBy', { date: formatDate(useByDate, today) })}
          />
        ))}
        {coveredUntilDate !== null && summary.projectedPickups.length > 0 && (
          <ListRow
            label={t('covered')}
            title={t('coveredUntil', { date: formatDate(coveredUntilDate, today) })}
          />
        )}
        {medication.note !== '' && <ListRow label={t('note')} title={medication.note} />}
      </RowGroup>
    </>
  );
}

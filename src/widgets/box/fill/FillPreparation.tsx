import CalendarX from 'lucide-react-native/icons/calendar-x';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Pill from 'lucide-react-native/icons/pill';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FillFrame } from './FillFrame';
import { assessPreparation } from '../../../domain/box/assessPreparation';
import type { Fill } from '../../../domain/box/box';
import type { BoxModel } from '../../../domain/box/boxModel';
import { setTakenDoses } from '../../../domain/box/fillSession';
import { listPendingSteps } from '../../../domain/box/listFillSteps';
import { addDays } from '../../../domain/calendar/calendarDate';
import type { Slot } from '../../../domain/schedules/schedule';
import { Banner } from '../../../shared/ui/Banner';
import { Button } from '../../../shared/ui/Button';
import { ListRow } from '../../../shared/ui/ListRow';
import { MedicationRow } from '../../../shared/ui/MedicationRow';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { SectionTitle } from '../../../shared/ui/SectionTitle';
import { formatDateRange, formatMovedQuantity, formatRemainingDates } from '../formatBoxText';
import { PageHeading } from '../PageHeading';
import { SlotCheckboxes } from '../SlotCheckboxes';

type FillPreparationProps = { model: BoxModel; draft: Fill; onStart: (draft: Fill) => void };

/** Gets the physical box into the state that the steps assume. */
export function FillPreparation({ model, draft, onStart }: FillPreparationProps) {
  const { t } = useTranslation('box', { keyPrefix: 'preparation' });
  const [takenSlots, setTakenSlots] = useState<Slot[]>([]);
  const { today } = model;
  const { lastOccupiedDate, isPartlyFilled, hasLaterFill, todaySlots } = assessPreparation(
    model,
    draft,
  );
  const contentsKey = isPartlyFilled ? 'partlyFilled' : 'empty';

  return (
    <FillFrame
      fill={draft}
      footer={
        <Button
          label={t('start')}
          onPress={() => onStart(setTakenDoses(draft, { date: today, slots: takenSlots }))}
        />
      }
    >
      <PageHeading title={t('heading')} message={formatRemainingDates(draft, today)} />
      {lastOccupiedDate && draft.session.kind === 'fill' && (
        <Banner
          tone="warning"
          title={t('occupied.title')}
          message={t('occupied.message', { dates: formatDateRange(today, lastOccupiedDate) })}
        />
      )}
      {hasLaterFill && (
        <Banner tone="warning" title={t('laterFill.title')} message={t('laterFill.message')} />
      )}
      <RowGroup>
        <ListRow
          icon={LayoutGrid}
          title={t(`${contentsKey}.title`)}
          subtitle={t(`${contentsKey}.message`)}
        />
        {draft.startDate < today && draft.session.kind === 'fill' && (
          <ListRow
            icon={CalendarX}
            title={t('late.title')}
            subtitle={t('late.message', {
              dates: formatDateRange(draft.startDate, addDays(today, -1)),
            })}
          />
        )}
        <ListRow icon={Pill} title={t('oneAtATime.title')} subtitle={t('oneAtATime.message')} />
      </RowGroup>
      {todaySlots.length > 0 && (
        <>
          <PageHeading title={t('taken.question')} message={t('taken.hint')} />
          <SlotCheckboxes slots={todaySlots} value={takenSlots} onChange={setTakenSlots} />
        </>
      )}
      <SectionTitle title={t('medications')} />
      <RowGroup>
        {listPendingSteps(model, draft).map(step => (
          <MedicationRow
            key={step.entry.medication.id}
            medication={step.entry.medication}
            subtitle={formatMovedQuantity(step)}
          />
        ))}
      </RowGroup>
    </FillFrame>
  );
}

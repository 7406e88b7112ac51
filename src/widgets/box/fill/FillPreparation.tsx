import CalendarX from 'lucide-react-native/icons/calendar-x';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Pill from 'lucide-react-native/icons/pill';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FillFrame } from './FillFrame';
import { assessPreparation } from '../../../domain/box/assessPreparation';
import type { Fill } from '../../../domain/box/box';
import type { BoxModel } from '../../../domain/box/boxModel';
import { editSession } from '../../../domain/box/fillSession';
import { listPendingSteps } from '../../../domain/box/listFillSteps';
import { addDays } from '../../../domain/calendar/calendarDate';
import { formatList } from '../../../shared/format/formatText';
import { Banner } from '../../../shared/ui/Banner';
import { Button } from '../../../shared/ui/Button';
import { ListRow } from '../../../shared/ui/ListRow';
import { MedicationRow } from '../../../shared/ui/MedicationRow';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { SectionTitle } from '../../../shared/ui/SectionTitle';
import { SwitchRow } from '../../../shared/ui/SwitchRow';
import { formatDateRange, formatMovedQuantity, formatSessionDates } from '../formatBoxText';
import { PageHeading } from '../PageHeading';
import { SlotCheckboxes } from '../SlotCheckboxes';

type FillPreparationProps = { model: BoxModel; draft: Fill; onStart: (draft: Fill) => void };

/** Gets the physical box into the state that the steps assume. */
export function FillPreparation({ model, draft, onStart }: FillPreparationProps) {
  const { t } = useTranslation('box', { keyPrefix: 'preparation' });
  const [takenSlots, setTakenSlots] = useState(draft.session.takenDoses.slots);
  const [isForwardMoveOn, setIsForwardMoveOn] = useState(true);
  const { today } = model;
  const isUpdate = draft.session.kind === 'update';
  const answeredDraft = editSession(draft, {
    takenDoses: { date: today, slots: takenSlots },
    shouldMoveForward: isUpdate && isForwardMoveOn,
  });
  const { lastOccupiedDate, isPartlyFilled, hasLaterFill, todaySlots, forwardableMedications } =
    assessPreparation(model, answeredDraft);
  const contentsKey = isPartlyFilled ? 'partlyFilled' : 'empty';

  return (
    <FillFrame
      fill={draft}
      footer={<Button label={t('start')} onPress={() => onStart(answeredDraft)} />}
    >
      <PageHeading title={t('heading')} message={formatSessionDates(model, draft)} />
      {lastOccupiedDate && !isUpdate && (
        <Banner
          tone="warning"
          title={t('occupied.title')}
          message={t('occupied.message', { dates: formatDateRange(today, lastOccupiedDate) })}
        />
      )}
      {hasLaterFill && (
        <Banner tone="warning" title={t('laterFill.title')} message={t('laterFill.message')} />
      )}
      {isUpdate && forwardableMedications.length > 0 && (
        <RowGroup>
          <SwitchRow
            title={t('forward.title')}
            subtitle={t('forward.message', {
              names: formatList(forwardableMedications.map(({ name }) => name)),
            })}
            isOn={isForwardMoveOn}
            onChange={setIsForwardMoveOn}
          />
        </RowGroup>
      )}
      <RowGroup>
        <ListRow
          icon={LayoutGrid}
          title={t(`${contentsKey}.title`)}
          subtitle={t(`${contentsKey}.message`)}
        />
        {draft.startDate < today && !isUpdate && (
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
          <PageHeading
            title={t('taken.question')}
            message={t(draft.startDate > today ? 'taken.packsHint' : 'taken.hint')}
          />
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

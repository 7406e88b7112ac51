import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';

import { assessReadiness, isShort } from '../../domain/box/assessReadiness';
import type { BoxModel } from '../../domain/box/boxModel';
import { listFillActions } from '../../domain/box/fillOptions';
import { useAction } from '../../features/actions/useAction';
import { selectActiveBoxModel } from '../../features/box/boxSelectors';
import { skipFill } from '../../features/box/boxThunks';
import { selectIsActiveProfileReadOnly } from '../../features/profiles/profileSelectors';
import { useOwnerLabel } from '../../features/profiles/useOwnerLabel';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { ListRow } from '../../shared/ui/ListRow';
import { RowGroup } from '../../shared/ui/RowGroup';
import { Screen } from '../../shared/ui/Screen';
import { SectionTitle } from '../../shared/ui/SectionTitle';
import { useAppSelector } from '../../store/hooks';
import { formatFillDueDate, formatRemainingDates } from '../../widgets/box/formatBoxText';
import { GuidedFillButton } from '../../widgets/box/GuidedFillButton';
import { NoBoxState } from '../../widgets/box/NoBoxState';
import { NothingToBoxState } from '../../widgets/box/NothingToBoxState';
import { PackRow } from '../../widgets/box/PackRow';
import { ShortfallCard } from '../../widgets/box/ShortfallCard';
import { UnboxedSection } from '../../widgets/box/UnboxedSection';

type ReadinessProps = { model: BoxModel };

function Readiness({ model }: ReadinessProps) {
  const { t } = useTranslation('box');
  const navigation = useNavigation();
  const { runUndoableAction } = useAction();
  const { box, today, nextFill } = model;
  const ownerLabel = useOwnerLabel(box.profileId);
  const isReadOnly = useAppSelector(selectIsActiveProfileReadOnly);
  const items = assessReadiness(model);
  const shortItems = items.filter(isShort);
  const actions = isReadOnly ? [] : listFillActions(model);
  const action = actions.find(name => name === 'start' || name === 'startEarly') ?? actions[0];

  return (
    <Screen
      title={t('readiness.title')}
      subtitle={ownerLabel}
      footer={action && <GuidedFillButton action={action} />}
    >
      <RowGroup>
        <ListRow
          icon={CalendarClock}
          title={formatFillDueDate(nextFill.dueDate, today)}
          subtitle={t('readiness.covers', { dates: formatRemainingDates(nextFill, today) })}
        />
      </RowGroup>
      {items.length === 0 ? (
        <NothingToBoxState model={model} isReadOnly={isReadOnly} />
      ) : (
        <>
          {shortItems.length === 0 ? (
            <Banner tone="success" title={t('nextFill.ready')} />
          ) : (
            <SectionTitle title={t('readiness.short')} />
          )}
          {shortItems.map(item => (
            <ShortfallCard key={item.entry.medication.id} item={item} />
          ))}
          <SectionTitle title={t('readiness.gather')} />
          <RowGroup>
            {items.map(item => (
              <PackRow key={item.entry.medication.id} item={item} isReadOnly={isReadOnly} />
            ))}
          </RowGroup>
        </>
      )}
      <UnboxedSection box={box} />
      {action === 'start' && (
        <Button
          label={t('readiness.skip')}
          variant="plain"
          onPress={() =>
            runUndoableAction(skipFill(box.profileId), t('readiness.skipped'), navigation.goBack)
          }
        />
      )}
    </Screen>
  );
}

export function BoxReadinessScreen() {
  const model = useAppSelector(selectActiveBoxModel);
  return model ? (
    <Readiness model={model} />
  ) : (
    <Screen>
      <NoBoxState />
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { without } from 'es-toolkit/array';
import Hash from 'lucide-react-native/icons/hash';
import { useTranslation } from 'react-i18next';

import { assessReadiness } from '../../domain/box/assessReadiness';
import type { BoxModel } from '../../domain/box/boxModel';
import { type FillAction, listFillActions } from '../../domain/box/fillOptions';
import { selectActiveBoxModel } from '../../features/box/boxSelectors';
import { selectIsActiveProfileReadOnly } from '../../features/profiles/profileSelectors';
import { ListRow } from '../../shared/ui/ListRow';
import { RowGroup } from '../../shared/ui/RowGroup';
import { Screen } from '../../shared/ui/Screen';
import { useAppSelector } from '../../store/hooks';
import { BoxContentsCard } from '../../widgets/box/BoxContentsCard';
import { BoxDifferencesBanner } from '../../widgets/box/BoxDifferencesBanner';
import { BoxOptionsButton } from '../../widgets/box/BoxOptionsButton';
import { FillProgressBanner } from '../../widgets/box/FillProgressBanner';
import { GuidedFillButton } from '../../widgets/box/GuidedFillButton';
import { NextFillBanner } from '../../widgets/box/NextFillBanner';
import { NoBoxState } from '../../widgets/box/NoBoxState';
import { NothingToBoxState } from '../../widgets/box/NothingToBoxState';
import { SkippedFillBanner } from '../../widgets/box/SkippedFillBanner';
import { UnboxedSection } from '../../widgets/box/UnboxedSection';
import { DuplicateNotice } from '../../widgets/duplicates/DuplicateNotice';
import { ProfileSwitcher } from '../../widgets/profiles/ProfileSwitcher';
import { ReadOnlyBanner } from '../../widgets/profiles/ReadOnlyBanner';

type BoxOverviewProps = { model: BoxModel; isReadOnly: boolean; actions: FillAction[] };

function BoxOverview({ model, isReadOnly, actions }: BoxOverviewProps) {
  const { t } = useTranslation('box', { keyPrefix: 'recount' });
  const navigation = useNavigation();
  if (model.fills.length === 0 && assessReadiness(model).length === 0) {
    return <NothingToBoxState model={model} isReadOnly={isReadOnly} />;
  }
  return (
    <>
      <BoxDifferencesBanner model={model} />
      <FillProgressBanner model={model} />
      {actions.includes('fillRemaining') && <SkippedFillBanner model={model} />}
      <NextFillBanner model={model} />
      {without(actions.slice(1), 'startEarly').map(action => (
        <GuidedFillButton key={action} action={action} isSecondary />
      ))}
      <BoxContentsCard model={model} isReadOnly={isReadOnly} />
      {!isReadOnly && (
        <RowGroup>
          <ListRow
            icon={Hash}
            title={t('title')}
            subtitle={t('rowHint')}
            onPress={() => navigation.navigate('CountAll')}
          />
        </RowGroup>
      )}
    </>
  );
}

export function BoxScreen() {
  const { t } = useTranslation();
  const model = useAppSelector(selectActiveBoxModel);
  const isReadOnly = useAppSelector(selectIsActiveProfileReadOnly);
  // Readiness offers the early refill. Here it would invite a second fill straight after the first.
  const actions = (model && !isReadOnly ? listFillActions(model) : []).filter(
    action => action !== 'startEarly' || model?.fills.length === 0,
  );
  const [action] = actions;

  return (
    <Screen
      title={t('tabs.Box')}
      contentKey={model?.box.id}
      headerAction={
        <>
          <ProfileSwitcher variant="surface" />
          {model && !isReadOnly && <BoxOptionsButton model={model} />}
        </>
      }
      footer={action && <GuidedFillButton action={action} />}
    >
      <ReadOnlyBanner />
      <DuplicateNotice />
      {model ? (
        <>
          <BoxOverview model={model} isReadOnly={isReadOnly} actions={actions} />
          <UnboxedSection box={model.box} />
        </>
      ) : (
        <NoBoxState />
      )}
    </Screen>
  );
}

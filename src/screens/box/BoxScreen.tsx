import { useTranslation } from 'react-i18next';

import { assessReadiness } from '../../domain/box/assessReadiness';
import type { BoxModel } from '../../domain/box/boxModel';
import { getFillAction } from '../../domain/box/fillSession';
import { selectActiveBoxModel } from '../../features/box/boxSelectors';
import { selectIsActiveProfileReadOnly } from '../../features/profiles/profileSelectors';
import { Screen } from '../../shared/ui/Screen';
import { useAppSelector } from '../../store/hooks';
import { BoxContentsCard } from '../../widgets/box/BoxContentsCard';
import { BoxDifferencesBanner } from '../../widgets/box/BoxDifferencesBanner';
import { BoxOptionsButton } from '../../widgets/box/BoxOptionsButton';
import { GuidedFillButton } from '../../widgets/box/GuidedFillButton';
import { NextFillBanner } from '../../widgets/box/NextFillBanner';
import { NoBoxState } from '../../widgets/box/NoBoxState';
import { NothingToBoxState } from '../../widgets/box/NothingToBoxState';
import { UnboxedSection } from '../../widgets/box/UnboxedSection';
import { ProfileSwitcher } from '../../widgets/profiles/ProfileSwitcher';
import { ReadOnlyBanner } from '../../widgets/profiles/ReadOnlyBanner';

type BoxOverviewProps = { model: BoxModel; isReadOnly: boolean };

function BoxOverview({ model, isReadOnly }: BoxOverviewProps) {
  if (model.fills.length === 0 && assessReadiness(model).length === 0) {
    return <NothingToBoxState model={model} isReadOnly={isReadOnly} />;
  }
  return (
    <>
      <BoxDifferencesBanner model={model} />
      <NextFillBanner model={model} />
      <BoxContentsCard model={model} isReadOnly={isReadOnly} />
    </>
  );
}

export function BoxScreen() {
  const { t } = useTranslation();
  const model = useAppSelector(selectActiveBoxModel);
  const isReadOnly = useAppSelector(selectIsActiveProfileReadOnly);
  const action = model && !isReadOnly ? getFillAction(model) : null;
  // Readiness offers the early refill. Here it would invite a second fill straight after the first.
  const isEarlyRefill = action === 'startEarly' && model?.fills.length !== 0;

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
      footer={action && !isEarlyRefill && <GuidedFillButton action={action} />}
    >
      <ReadOnlyBanner />
      {model ? (
        <>
          <BoxOverview model={model} isReadOnly={isReadOnly} />
          <UnboxedSection box={model.box} />
        </>
      ) : (
        <NoBoxState />
      )}
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';

import { BoxDifferencesBanner } from './BoxDifferencesBanner';
import { NextFillBanner } from './NextFillBanner';
import { assessReadiness } from '../../domain/box/assessReadiness';
import { isFillDue } from '../../domain/box/boxCycle';
import type { BoxModel } from '../../domain/box/boxModel';
import { isFillInProgress } from '../../domain/box/fillSession';
import { selectActiveBoxModel } from '../../features/box/boxSelectors';
import { useAppSelector } from '../../store/hooks';

function hasOutstandingFill(model: BoxModel): boolean {
  return (
    model.fills.some(isFillInProgress) ||
    (isFillDue(model.box, model.today) && assessReadiness(model).length > 0)
  );
}

/** Home's notices: cells that no longer match the doses, and a fill that is due or unfinished. */
export function BoxNotices() {
  const model = useAppSelector(selectActiveBoxModel);
  const navigation = useNavigation();
  if (!model) {
    return null;
  }
  return (
    <>
      <BoxDifferencesBanner
        model={model}
        onPress={() => navigation.navigate('Tabs', { screen: 'Box' })}
      />
      {hasOutstandingFill(model) && <NextFillBanner model={model} />}
    </>
  );
}

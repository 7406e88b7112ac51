import { useNavigation } from '@react-navigation/native';

import { BoxDifferencesBanner } from './BoxDifferencesBanner';
import { FillProgressBanner } from './FillProgressBanner';
import { NextFillBanner } from './NextFillBanner';
import { assessReadiness } from '../../domain/box/assessReadiness';
import { isNextFillDue } from '../../domain/box/boxModel';
import { selectActiveBoxModel } from '../../features/box/boxSelectors';
import { TaskRow } from '../../shared/ui/TaskRow';
import { useAppSelector } from '../../store/hooks';

/** Home's tasks: cells that no longer match the doses, and a fill that is due or unfinished. */
export function BoxTasks() {
  const model = useAppSelector(selectActiveBoxModel);
  const navigation = useNavigation();
  if (!model) {
    return null;
  }
  return (
    <>
      <BoxDifferencesBanner
        as={TaskRow}
        model={model}
        onPress={() => navigation.navigate('Tabs', { screen: 'Box' })}
      />
      <FillProgressBanner as={TaskRow} model={model} />
      {isNextFillDue(model) && assessReadiness(model).length > 0 && (
        <NextFillBanner as={TaskRow} model={model} />
      )}
    </>
  );
}

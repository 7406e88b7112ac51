import { useState } from 'react';

import type { Fill } from '../../domain/box/box';
import type { BoxModel } from '../../domain/box/boxModel';
import { chooseFill, type FillAction } from '../../domain/box/fillOptions';
import { isFillInProgress, resolveFill } from '../../domain/box/fillSession';
import { selectActiveBoxModel } from '../../features/box/boxSelectors';
import { selectDuplicatePairs } from '../../features/duplicates/duplicateSelectors';
import type { StackScreenProps } from '../../shared/navigation/routes';
import { Screen } from '../../shared/ui/Screen';
import { useAppSelector } from '../../store/hooks';
import { FillDuplicateQuestion } from '../../widgets/box/fill/FillDuplicateQuestion';
import { FillPreparation } from '../../widgets/box/fill/FillPreparation';
import { FillWizard } from '../../widgets/box/fill/FillWizard';
import { NoBoxState } from '../../widgets/box/NoBoxState';

type GuidedFillProps = { model: BoxModel; action: FillAction };

function GuidedFill({ model, action }: GuidedFillProps) {
  const [startedFill, setStartedFill] = useState<Fill | null>(null);
  const [pair] = useAppSelector(selectDuplicatePairs);
  const fill = startedFill ?? chooseFill(model, action);
  // A session in progress skips the preparation page, also if a sync delivers it while that is open.
  if (!startedFill && isFillInProgress(fill)) {
    setStartedFill(fill);
  }
  // A medication that is listed twice would be filled twice. A sync can deliver one at any step.
  const isFinished = startedFill !== null && resolveFill(model, startedFill).session.isComplete;
  if (pair && !isFinished) {
    return <FillDuplicateQuestion key={`${pair[0].id}/${pair[1].id}`} fill={fill} pair={pair} />;
  }
  return startedFill ? (
    <FillWizard model={model} initialFill={fill} />
  ) : (
    <FillPreparation key={model.today} model={model} draft={fill} onStart={setStartedFill} />
  );
}

export function GuidedFillScreen({ route }: StackScreenProps<'GuidedFill'>) {
  const model = useAppSelector(selectActiveBoxModel);
  return model ? (
    <GuidedFill key={model.box.id} model={model} action={route.params.action} />
  ) : (
    <Screen>
      <NoBoxState />
    </Screen>
  );
}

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

/** Home's notice, from the day before a fill until it is done. */
export function FillDueBanner() {
  const model = useAppSelector(selectActiveBoxModel);
  return model && hasOutstandingFill(model) ? <NextFillBanner model={model} /> : null;
}

import type { ScriptValues } from './scriptValues';
import { useReviewFormContext } from './useReviewForm';

/** Returns a function that applies one of `scriptEdits` to Review's form. */
export function useScriptUpdate(): (applyEdit: (values: ScriptValues) => ScriptValues) => void {
  const { getValues, setValue } = useReviewFormContext();
  return applyEdit => setValue('script', applyEdit(getValues('script')), { shouldDirty: true });
}

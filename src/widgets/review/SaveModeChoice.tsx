import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { chooseSaveMode, SAVE_MODES } from '../../domain/scripts/chooseSaveMode';
import { readScriptIdentity } from '../../features/review/readScriptIdentity';
import type { ReviewContext } from '../../features/review/reviewSchema';
import { getBaseScript } from '../../features/review/reviewValues';
import { useReviewFormContext } from '../../features/review/useReviewForm';
import { Banner } from '../../shared/ui/Banner';
import { OptionRow } from '../../shared/ui/OptionRow';
import { RowGroup } from '../../shared/ui/RowGroup';

type SaveModeChoiceProps = { context: ReviewContext };

/** What a new script does to the current one. It is absent when there is nothing to choose. */
export function SaveModeChoice({ context }: SaveModeChoiceProps) {
  const { t } = useTranslation('scripts', { keyPrefix: 'saveMode' });
  const { control } = useReviewFormContext();
  const { field } = useController({ control, name: 'script.saveMode' });
  const { summary, today } = context;
  const identity = readScriptIdentity(
    useWatch({ control, name: 'script' }),
    getBaseScript(context),
    today,
  );
  const { mode: defaultMode, reason } = chooseSaveMode(summary, identity, today);
  const selectedMode = field.value ?? defaultMode;
  if (summary?.currentScript?.state !== 'active' && !reason && !field.value) {
    return null;
  }
  const modes = SAVE_MODES.filter(
    mode => mode !== 'keepCurrent' || mode === selectedMode || reason,
  );

  return (
    <>
      {reason && <Banner tone="warning" message={t(`reasons.${reason}`)} />}
      <RowGroup isPlain>
        {modes.map(mode => (
          <OptionRow
            key={mode}
            role="radio"
            title={t(`${mode}.title`)}
            subtitle={t(
              mode === 'keepBoth' && reason === 'codeless'
                ? 'keepBoth.codelessDetail'
                : `${mode}.detail`,
            )}
            isSelected={mode === selectedMode}
            onPress={() => field.onChange(mode)}
          />
        ))}
      </RowGroup>
    </>
  );
}

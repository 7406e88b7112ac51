import { compact } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RepeatChanges } from './RepeatChanges';
import { RepeatPickupQuestion } from './RepeatPickupQuestion';
import type { ImportedScript } from '../../domain/importing/importedScript';
import type { PickupAnswers } from '../../features/repeats/repeatPickups';
import type { RepeatAnswers, RepeatNotice, UpdateRow } from '../../features/repeats/repeatRow';
import { formatMedicationName } from '../../shared/format/formatText';
import { spacing } from '../../shared/theme/scales';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { ChipGroup } from '../../shared/ui/ChipGroup';
import { FieldFrame } from '../../shared/ui/FieldFrame';
import { MedicationAvatar } from '../../shared/ui/MedicationAvatar';
import { OptionRow } from '../../shared/ui/OptionRow';
import { WrapRow } from '../../shared/ui/WrapRow';
import { RemoveLinkButton } from '../importing/RemoveLinkButton';
import { ROW_AVATAR_SIZE, RowFooter } from '../pharmacyRun/RowFooter';

type RepeatUpdateRowProps = {
  row: UpdateRow;
  isSubmitted: boolean;
  onAnswer: (answers: RepeatAnswers) => void;
  onEdit: (imported: ImportedScript) => void;
};

function getNoticeKey(notice: RepeatNotice) {
  switch (notice) {
    case 'readOnly':
    case 'unconfirmed':
    case 'duplicate':
    case 'secondScript':
      return `repeats.notices.${notice}` as const;
    default:
      return `scripts:saveMode.reasons.${notice}` as const;
  }
}

/** A matched script, with only what it changes. */
export function RepeatUpdateRow({ row, isSubmitted, onAnswer, onEdit }: RepeatUpdateRowProps) {
  const { t } = useTranslation(['importing', 'review', 'scripts']);
  const { item, imported, details, otherBrand, isSelected, notice, mode, modeOptions } = row;
  const { medication } = row.summary;
  const { answers } = item;
  const name = formatMedicationName(medication);

  function answerPickup(index: number, pickupAnswers: PickupAnswers | undefined) {
    const { pickups = [] } = answers;
    onAnswer({
      ...answers,
      pickups: compact([...pickups.slice(0, index), pickupAnswers, ...pickups.slice(index + 1)]),
    });
  }

  return (
    <View>
      <OptionRow
        role="checkbox"
        leading={<MedicationAvatar medication={medication} size={ROW_AVATAR_SIZE} />}
        title={name}
        subtitle={
          otherBrand ? t('review:target.otherBrand', { brand: otherBrand }) : details.prescriber
        }
        isSelected={isSelected}
        onPress={() => onAnswer({ ...answers, isSelected: !isSelected })}
      />
      <RowFooter>
        <WrapRow style={styles.changes}>
          <RepeatChanges row={row} />
          <Button
            isSmall
            variant="plain"
            label={t('repeats.edit')}
            accessibleName={t('repeats.editLabel', { name })}
            onPress={() => onEdit(imported)}
            style={styles.textButton}
          />
        </WrapRow>
        {notice && (
          <Banner
            tone={mode === 'keepBoth' ? 'accent' : 'warning'}
            message={t(getNoticeKey(notice))}
          />
        )}
        {isSelected && modeOptions.length > 0 && (
          <FieldFrame hint={mode === 'replace' ? undefined : t(`scripts:saveMode.${mode}.detail`)}>
            <ChipGroup
              label={t('repeats.modes.label')}
              options={modeOptions.map(value => ({ value, label: t(`repeats.modes.${value}`) }))}
              value={mode}
              onChange={saveMode => onAnswer({ ...answers, saveMode })}
            />
          </FieldFrame>
        )}
        {isSelected &&
          row.pickups.map((pickup, index) => (
            <RepeatPickupQuestion
              key={pickup.unrecordedCount}
              summary={row.summary}
              pickup={pickup}
              isFirst={index === 0}
              isSubmitted={isSubmitted}
              onAnswer={pickupAnswers => answerPickup(index, pickupAnswers)}
            />
          ))}
        {answers.medicationId !== undefined && (
          <Button
            isSmall
            variant="neutral"
            label={t('repeats.notThis')}
            onPress={() => onAnswer({})}
          />
        )}
        {!isSelected && imported.source === 'link' && (
          <RemoveLinkButton isLabelled scriptLink={item.request} />
        )}
      </RowFooter>
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin absorbs the part of the button's touch target that exceeds one line of text.
  changes: {
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    rowGap: 0,
    marginTop: -spacing.sm,
    marginBottom: -spacing.sm,
  },
  textButton: { paddingHorizontal: 0, borderRadius: 0 },
});

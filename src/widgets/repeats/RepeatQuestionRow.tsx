import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowButton } from './RowButton';
import type { ImportedScript } from '../../domain/importing/importedScript';
import type { Medication } from '../../domain/medications/medication';
import { useOwnerLabel } from '../../features/profiles/useOwnerLabel';
import type { RepeatAnswers, UnmatchedRow } from '../../features/repeats/repeatRow';
import { formatMedicationName, joinDetails } from '../../shared/format/formatText';
import { AppText } from '../../shared/ui/AppText';
import { ListRow } from '../../shared/ui/ListRow';
import { WrapRow } from '../../shared/ui/WrapRow';
import { formatScriptTitle } from '../importing/formatScriptTitle';
import { RemoveLinkButton } from '../importing/RemoveLinkButton';
import { RowFooter } from '../pharmacyRun/RowFooter';

type RepeatQuestionRowProps = {
  row: UnmatchedRow;
  onAnswer: (answers: RepeatAnswers) => void;
  onEdit: (imported: ImportedScript) => void;
};

/** Asks which medication a script is for, with nothing preselected. */
export function RepeatQuestionRow({ row, onAnswer, onEdit }: RepeatQuestionRowProps) {
  const { t } = useTranslation(['importing', 'review']);
  const { item, imported, candidates, difference } = row;

  return (
    <View>
      <ListRow
        icon={CircleQuestionMark}
        tone="warning"
        title={formatScriptTitle(item.request, imported.fields)}
        subtitle={joinDetails(
          imported.fields.prescriber,
          difference && t(`review:target.differences.${difference}.title`),
        )}
        actions={<RemoveLinkButton scriptLink={item.request} />}
      />
      <RowFooter>
        <AppText variant="secondary">
          {t(candidates.length > 0 ? 'repeats.which' : 'repeats.noMatch')}
        </AppText>
        <WrapRow>
          {candidates.map(({ summary: { medication } }) => (
            <CandidateButton
              key={medication.id}
              medication={medication}
              onPress={() => onAnswer({ medicationId: medication.id })}
            />
          ))}
          <RowButton
            label={t(candidates.length > 0 ? 'repeats.newOne' : 'repeats.add')}
            onPress={() => onEdit(imported)}
          />
        </WrapRow>
      </RowFooter>
    </View>
  );
}

type CandidateButtonProps = { medication: Medication; onPress: () => void };

function CandidateButton({ medication, onPress }: CandidateButtonProps) {
  const label = joinDetails(formatMedicationName(medication), useOwnerLabel(medication.profileId));
  return <RowButton label={label} onPress={onPress} />;
}

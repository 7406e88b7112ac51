import Archive from 'lucide-react-native/icons/archive';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import SquarePen from 'lucide-react-native/icons/square-pen';
import TicketX from 'lucide-react-native/icons/ticket-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { View } from 'react-native';

import { RowButton } from './RowButton';
import type { ImportedFields, ImportedScript } from '../../domain/importing/importedScript';
import { MAX_PAGE_MEGABYTES } from '../../domain/limits';
import type { ProblemRow } from '../../features/repeats/repeatRow';
import { i18n } from '../../shared/i18n/i18n';
import { ListRow, type ListRowProps } from '../../shared/ui/ListRow';
import { WrapRow } from '../../shared/ui/WrapRow';
import { formatScriptTitle } from '../importing/formatScriptTitle';
import { RemoveLinkButton } from '../importing/RemoveLinkButton';
import { RowFooter } from '../pharmacyRun/RowFooter';

const t = i18n.getFixedT(null, ['importing', 'common', 'review']);

type RepeatProblemRowProps = {
  row: ProblemRow;
  onRetry: () => void;
  onEdit: (imported: ImportedScript) => void;
};

type ProblemDescription = Pick<ListRowProps, 'icon' | 'tone' | 'subtitle'> & {
  fields?: ImportedFields;
  /** The label of the button that opens Review. */
  editLabel?: string;
};

function describeProblem(row: ProblemRow): ProblemDescription {
  switch (row.kind) {
    case 'alreadySaved': {
      const { medication, state } = row.savedCode;
      const fields = { name: medication.name, strength: medication.strength };
      return { icon: CircleCheck, tone: 'neutral', subtitle: t(`saved.${state}.title`), fields };
    }
    case 'unusable':
      return {
        icon: TicketX,
        tone: 'neutral',
        subtitle: t(`unusable.${row.status}.message`),
        fields: row.fields,
        editLabel: t('unusable.addWithoutCode'),
      };
    case 'fetchFailed':
      return {
        icon: row.errorCode === 'network' ? WifiOff : CloudAlert,
        tone: 'warning',
        subtitle:
          row.errorCode === 'httpStatus'
            ? t('repeats.refused')
            : t(`fetchFailed.titles.${row.errorCode}`, { max: MAX_PAGE_MEGABYTES }),
        editLabel: t('repeats.typeDetails'),
      };
    case 'rejected':
      return { icon: CloudAlert, tone: 'warning', subtitle: t('repeats.rejected') };
    case 'incomplete':
      return {
        icon: row.missingInput === 'count' ? Archive : SquarePen,
        tone: 'warning',
        subtitle: row.imported.hasParseFailed
          ? t('review:parseFailed')
          : t(`repeats.missing.${row.missingInput}`),
        fields: row.imported.fields,
        editLabel: t(row.missingInput === 'count' ? 'repeats.enterCount' : 'repeats.typeDetails'),
      };
  }
}

/** A script that cannot be saved with the others, and the ways on. */
export function RepeatProblemRow({ row, onRetry, onEdit }: RepeatProblemRowProps) {
  const { fields, editLabel, ...rowProps } = describeProblem(row);
  const { request } = row.item;
  const name = formatScriptTitle(request, fields);
  const imported = 'imported' in row ? row.imported : null;
  const isRetryable = row.kind === 'fetchFailed' || row.kind === 'rejected';
  const isRemovable = row.kind === 'fetchFailed' || row.kind === 'incomplete';

  return (
    <View>
      <ListRow
        title={name}
        actions={isRemovable && <RemoveLinkButton scriptLink={request} />}
        {...rowProps}
      />
      {(isRetryable || imported) && (
        <RowFooter>
          <WrapRow>
            {isRetryable && <RowButton label={t('common:actions.retry')} onPress={onRetry} />}
            {imported && editLabel ? (
              <RowButton label={editLabel} onPress={() => onEdit(imported)} />
            ) : null}
          </WrapRow>
        </RowFooter>
      )}
    </View>
  );
}

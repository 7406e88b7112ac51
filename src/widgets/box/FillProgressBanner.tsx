import { useNavigation } from '@react-navigation/native';
import { uniq } from 'es-toolkit/array';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useTranslation } from 'react-i18next';

import type { BoxModel } from '../../domain/box/boxModel';
import { findFillInProgress } from '../../domain/box/fillSession';
import { listFillSteps } from '../../domain/box/listFillSteps';
import { selectIsActiveProfileReadOnly } from '../../features/profiles/profileSelectors';
import { formatList } from '../../shared/format/formatText';
import { Banner, type NoticeProps } from '../../shared/ui/Banner';
import { useAppSelector } from '../../store/hooks';

type FillProgressBannerProps = NoticeProps & { model: BoxModel };

/** Leads to the unfinished session, and names the medications that it has not reached. */
export function FillProgressBanner({ model, as: Notice = Banner }: FillProgressBannerProps) {
  const { t } = useTranslation('box', { keyPrefix: 'nextFill' });
  const navigation = useNavigation();
  const isReadOnly = useAppSelector(selectIsActiveProfileReadOnly);
  const fill = findFillInProgress(model);
  if (!fill) {
    return null;
  }

  const steps = listFillSteps(model, fill);
  const pendingNames = steps
    .filter(step => !step.isConfirmed)
    .map(step => step.entry.medication.name);
  const counts = { confirmedCount: steps.length - pendingNames.length, stepCount: steps.length };
  return (
    <Notice
      tone="accent"
      icon={LayoutGrid}
      title={t(`inProgress.${fill.session.kind}`)}
      message={
        pendingNames.length > 0
          ? t('pending', { ...counts, names: formatList(uniq(pendingNames)) })
          : t('progress', counts)
      }
      onPress={
        isReadOnly ? undefined : () => navigation.navigate('GuidedFill', { action: 'continue' })
      }
    />
  );
}

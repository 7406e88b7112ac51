import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import type { Fill } from '../../../domain/box/box';
import { useOwnerLabel } from '../../../features/profiles/useOwnerLabel';
import { Screen } from '../../../shared/ui/Screen';

type FillFrameProps = Omit<ComponentProps<typeof Screen>, 'subtitle'> & { fill: Fill };

/** The screen around each page of Guided Fill, which says whose box it is. */
export function FillFrame({ fill, ...screenProps }: FillFrameProps) {
  const { t } = useTranslation('box');
  const ownerLabel = useOwnerLabel(fill.profileId);
  return (
    <Screen title={t(`fill.title.${fill.session.kind}`)} subtitle={ownerLabel} {...screenProps} />
  );
}

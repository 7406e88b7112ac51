import { useTranslation } from 'react-i18next';

import { useImportTarget } from '../../features/importing/useImportTarget';
import type { StackScreenProps } from '../../shared/navigation/routes';
import { useIsLargeText } from '../../shared/theme/useIsLargeText';
import { Banner } from '../../shared/ui/Banner';
import { Card } from '../../shared/ui/Card';
import { MedicationHeading } from '../../shared/ui/MedicationHeading';
import { Screen } from '../../shared/ui/Screen';
import { AddIntroduction } from '../../widgets/importing/AddIntroduction';
import { AddOptions } from '../../widgets/importing/AddOptions';
import { ReadOnlyBanner } from '../../widgets/profiles/ReadOnlyBanner';

export function AddScreen({ route }: StackScreenProps<'Add'>) {
  const { t } = useTranslation('importing', { keyPrefix: 'add' });
  const { medication, ownerLabel } = useImportTarget(route.params?.medicationId);
  const isLargeText = useIsLargeText();

  return (
    <Screen title={t(medication ? 'scriptTitle' : 'title')} subtitle={ownerLabel}>
      <ReadOnlyBanner profileId={medication?.profileId} />
      {medication && (
        <Card>
          <MedicationHeading medication={medication} />
        </Card>
      )}
      {!medication && !isLargeText && <AddIntroduction />}
      <AddOptions medicationId={medication?.id} earlierStepCount={1} />
      <Banner tone="neutral" message={t('noCodeHint')} />
    </Screen>
  );
}

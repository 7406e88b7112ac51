import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';

import type { PharmacyRunItem } from '../../domain/pharmacyRun/planPharmacyRun';
import type { Profile } from '../../domain/profiles/profile';
import { formatOrderMessage } from '../../features/pharmacyRun/formatOrderMessage';
import { selectOrderLinks } from '../../features/pharmacyRun/pharmacyRunSelectors';
import { radius, spacing } from '../../shared/theme/scales';
import { createThemedStyles } from '../../shared/theme/useTheme';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { SwitchRow } from '../../shared/ui/SwitchRow';
import { useAppSelector } from '../../store/hooks';

type OrderPreviewProps = {
  profile: Profile;
  items: readonly PharmacyRunItem[];
  onSend: (message: string) => void;
};

/** The links are off each time, since whoever has one can have the script dispensed. */
export function OrderPreview({ profile, items, onSend }: OrderPreviewProps) {
  const { t } = useTranslation('pharmacyRun', { keyPrefix: 'order' });
  const styles = useStyles();
  const links = useAppSelector(state => selectOrderLinks(state, items), shallowEqual);
  const [shouldIncludeLinks, setShouldIncludeLinks] = useState(false);
  const message = formatOrderMessage(profile, items, shouldIncludeLinks ? links : {});

  return (
    <>
      <View style={styles.bubble}>
        <AppText selectable>{message}</AppText>
      </View>
      {Object.keys(links).length > 0 && (
        <SwitchRow
          title={t('includeLinks')}
          subtitle={t('includeLinksHint')}
          isOn={shouldIncludeLinks}
          onChange={setShouldIncludeLinks}
        />
      )}
      <Button label={t('send')} onPress={() => onSend(message)} />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bubble: {
    padding: spacing.lg,
    borderRadius: radius.inset,
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.inputBackground,
  },
}));

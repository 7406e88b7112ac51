import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { minHeight, spacing } from '../../shared/theme/scales';
import { AppText } from '../../shared/ui/AppText';
import { BrandMark } from '../../shared/ui/BrandMark';
import { WrapRow } from '../../shared/ui/WrapRow';

type HomeTitleBarProps = { children?: ReactNode };

export function HomeTitleBar({ children }: HomeTitleBarProps) {
  const { t } = useTranslation();
  return (
    <WrapRow style={styles.bar}>
      <View style={styles.brand}>
        <BrandMark size={28} />
        <AppText role="heading" variant="heading" color="onBrand">
          {t('appName')}
        </AppText>
      </View>
      {children}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: 'space-between', marginBottom: spacing.xs },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: minHeight.touchTarget,
  },
});

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { WrapRow } from '../../shared/ui/WrapRow';

type PaywallLinksProps = {
  isRestoring: boolean;
  isRestoreDisabled: boolean;
  onRestore: () => void;
};

export function PaywallLinks({ isRestoring, isRestoreDisabled, onRestore }: PaywallLinksProps) {
  const { t } = useTranslation('billing', { keyPrefix: 'paywall' });
  const navigation = useNavigation();

  return (
    <View>
      <AppText variant="caption" color="textSecondary" align="center">
        {t('renewalTerms')}
      </AppText>
      <WrapRow style={styles.links}>
        <Button
          label={t('restore')}
          variant="plain"
          isSmall
          isLoading={isRestoring}
          isDisabled={isRestoreDisabled}
          onPress={onRestore}
        />
        <Button
          label={t('terms')}
          variant="plain"
          isSmall
          onPress={() => navigation.navigate('Terms')}
        />
        <Button
          label={t('privacy')}
          variant="plain"
          isSmall
          onPress={() => navigation.navigate('Privacy')}
        />
      </WrapRow>
    </View>
  );
}

const styles = StyleSheet.create({ links: { justifyContent: 'center', gap: 0 } });

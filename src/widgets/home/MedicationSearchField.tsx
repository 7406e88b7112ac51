import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { createThemedStyles } from '../../shared/theme/useTheme';
import { IconButton } from '../../shared/ui/IconButton';
import { PillInput } from '../../shared/ui/PillInput';
import { useHardwareBack } from '../../shared/ui/useHardwareBack';

type MedicationSearchFieldProps = {
  query: string;
  onChange: (query: string) => void;
  onClose: () => void;
};

export function MedicationSearchField({ query, onChange, onClose }: MedicationSearchFieldProps) {
  const { t } = useTranslation('home');
  const styles = useStyles();
  useHardwareBack(useIsFocused(), onClose);
  return (
    <PillInput
      autoFocus
      aria-label={t('search.label')}
      placeholder={t('search.open')}
      returnKeyType="search"
      value={query}
      onChangeText={onChange}
      containerStyle={styles.container}
      trailing={<IconButton icon={X} label={t('search.close')} onPress={onClose} />}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { backgroundColor: colors.surface },
}));

import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { spacing } from '../../shared/theme/scales';
import { createThemedStyles } from '../../shared/theme/useTheme';
import { Icon } from '../../shared/ui/Icon';
import { IconButton } from '../../shared/ui/IconButton';
import { PillInput } from '../../shared/ui/PillInput';

type MedicationSearchFieldProps = { query: string; onChange: (query: string) => void };

export function MedicationSearchField({ query, onChange }: MedicationSearchFieldProps) {
  const { t } = useTranslation('home');
  const styles = useStyles();
  return (
    <PillInput
      aria-label={t('search.label')}
      placeholder={t('search.label')}
      returnKeyType="search"
      value={query}
      onChangeText={onChange}
      containerStyle={styles.container}
      trailing={
        query ? (
          <IconButton icon={X} label={t('search.clear')} onPress={() => onChange('')} />
        ) : (
          <View style={styles.icon}>
            <Icon icon={Search} color="textSecondary" size={20} />
          </View>
        )
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { backgroundColor: colors.surface },
  icon: { paddingHorizontal: spacing.lg },
}));

import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import { type Hue, HUES } from '../../domain/records/fieldSchemas';
import { minHeight, radius } from '../../shared/theme/scales';
import { createThemedStyles, useTheme } from '../../shared/theme/useTheme';
import { FieldFrame } from '../../shared/ui/FieldFrame';
import { Icon } from '../../shared/ui/Icon';
import { PressableScale } from '../../shared/ui/PressableScale';
import { WrapRow } from '../../shared/ui/WrapRow';

type HuePickerProps = { value: Hue; onChange: (hue: Hue) => void };

export function HuePicker({ value, onChange }: HuePickerProps) {
  const { t } = useTranslation('profiles');
  const styles = useStyles();
  const { hues } = useTheme();

  return (
    <FieldFrame label={t('form.hue')}>
      <WrapRow role="radiogroup" aria-label={t('form.hue')}>
        {HUES.map(hue => (
          <PressableScale
            key={hue}
            role="radio"
            aria-label={t(`hues.${hue}`)}
            aria-checked={hue === value}
            onPress={() => onChange(hue)}
            style={[
              styles.swatch,
              { backgroundColor: hues[hue].shade },
              hue === value && styles.selected,
            ]}
          >
            {hue === value && <Icon icon={Check} />}
          </PressableScale>
        ))}
      </WrapRow>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  swatch: {
    // Four to a row at any width.
    flexBasis: '20%',
    flexGrow: 1,
    minHeight: minHeight.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  selected: { borderWidth: 2, borderColor: colors.text },
}));

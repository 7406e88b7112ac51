import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from './Button';
import { Headline } from './Headline';
import { Overlay } from './Overlay';
import { radius, spacing } from '../theme/scales';
import { useIsLargeText } from '../theme/useIsLargeText';
import { createThemedStyles } from '../theme/useTheme';

type DialogProps = {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isPending?: boolean;
  onConfirm: () => void;
  onClose: () => void;
  children?: ReactNode;
};

/** A question with two answers. It hides while another screen covers its own. */
export function Dialog({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isPending,
  onConfirm,
  onClose,
  children,
}: DialogProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const isFocused = useIsFocused();
  if (!isOpen || !isFocused) {
    return null;
  }

  return (
    <Overlay role="alertdialog" label={title} isOpen onClose={onClose}>
      <Animated.View
        entering={FadeIn.duration(150)}
        style={[styles.scrim, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <KeyboardAvoidingView behavior="padding" style={styles.keyboardArea}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.scrollContent}
          >
            <View style={[styles.dialog, isLargeText && styles.largeTextDialog]}>
              <Headline title={title} message={message} />
              {children}
              <View style={styles.buttons}>
                <Button
                  label={confirmLabel}
                  variant={isDestructive ? 'danger' : 'primary'}
                  isLoading={isPending}
                  onPress={onConfirm}
                />
                <Button
                  label={cancelLabel ?? t('actions.cancel')}
                  variant="neutral"
                  onPress={onClose}
                />
              </View>
            </View>
          </ScrollView>
        </KeyboardAvoidingView>
      </Animated.View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  keyboardArea: { flex: 1 },
  scrollContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.md,
  },
  dialog: {
    width: '100%',
    maxWidth: 344,
    gap: spacing.md,
    padding: spacing.xxl,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  largeTextDialog: { paddingHorizontal: spacing.md },
  buttons: { gap: spacing.sm, marginTop: spacing.sm },
}));

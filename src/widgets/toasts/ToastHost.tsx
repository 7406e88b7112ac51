import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAction } from '../../features/actions/useAction';
import { selectIsLocked } from '../../features/lock/lockSelectors';
import { undoChanges } from '../../features/records/undoChanges';
import { getMaxFontScale, minHeight, radius, spacing } from '../../shared/theme/scales';
import { useIsLargeText } from '../../shared/theme/useIsLargeText';
import { createThemedStyles } from '../../shared/theme/useTheme';
import { AppText } from '../../shared/ui/AppText';
import { FooterHeightContext } from '../../shared/ui/FooterHeightContext';
import { Icon } from '../../shared/ui/Icon';
import { useIsOverlayOpen } from '../../shared/ui/Overlay';
import { PressableScale } from '../../shared/ui/PressableScale';
import { useAnnouncement } from '../../shared/ui/useAnnouncement';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { type Toast, toastDismissed } from '../../store/toastSlice';

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 9000;

type ToastHostProps = { children: ReactNode };

export function ToastHost({ children }: ToastHostProps) {
  const toast = useAppSelector(state => state.toast);
  const isLocked = useAppSelector(selectIsLocked);
  const isOverlayOpen = useIsOverlayOpen();
  const [footerHeight, setFooterHeight] = useState(0);
  // A confirmation would put Undo over an overlay's controls. An error may be about the overlay's form.
  const isDeferred = isLocked || (isOverlayOpen && !toast?.isError);
  return (
    <FooterHeightContext value={setFooterHeight}>
      {children}
      {toast && !isDeferred && (
        <ToastView key={toast.id} toast={toast} footerHeight={footerHeight} />
      )}
    </FooterHeightContext>
  );
}

type ToastViewProps = { toast: Toast; footerHeight: number };

function ToastView({ toast: { message, isError, undoableChanges }, footerHeight }: ToastViewProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const dispatch = useAppDispatch();
  const { runAction } = useAction();
  const dismissToast = () => dispatch(toastDismissed());
  const durationMs = isError || undoableChanges ? LONG_DURATION_MS : SHORT_DURATION_MS;

  useAnnouncement(message);
  useEffect(() => {
    const timer = setTimeout(() => dispatch(toastDismissed()), durationMs);
    return () => clearTimeout(timer);
  }, [dispatch, durationMs]);

  // The top offset clears the header's Back button, and the bottom one the footer or the tab bar.
  const position =
    isError || Keyboard.isVisible()
      ? { top: insets.top + minHeight.row * Math.min(fontScale, getMaxFontScale('heading')) }
      : { bottom: Math.max(footerHeight, insets.bottom + minHeight.button + spacing.xxl) };

  return (
    <Animated.View
      entering={FadeIn.duration(150)}
      role={isError ? 'alert' : 'status'}
      style={[styles.toast, !isLargeText && styles.row, isError && styles.errorToast, position]}
    >
      {!isLargeText && (
        <Icon icon={isError ? CircleAlert : CircleCheck} color="textInverse" size={20} />
      )}
      <AppText
        variant="secondary"
        color="textInverse"
        style={isLargeText ? styles.stackedMessage : styles.message}
      >
        {message}
      </AppText>
      <View style={[styles.row, styles.actions]}>
        {undoableChanges && (
          <PressableScale
            onPress={() => runAction(undoChanges(undoableChanges), { onSuccess: dismissToast })}
            style={styles.action}
          >
            <AppText variant="secondaryStrong" color="toastAction">
              {t('actions.undo')}
            </AppText>
          </PressableScale>
        )}
        <PressableScale
          aria-label={t('actions.dismiss')}
          onPress={dismissToast}
          style={styles.action}
        >
          <Icon icon={X} color="textInverse" size={18} />
        </PressableScale>
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  toast: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    minHeight: minHeight.button,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  errorToast: { backgroundColor: colors.danger },
  message: { flex: 1, padding: spacing.sm },
  stackedMessage: { paddingTop: spacing.md, paddingRight: spacing.md },
  actions: { justifyContent: 'flex-end', gap: spacing.xs },
  action: {
    minWidth: minHeight.touchTarget,
    minHeight: minHeight.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));

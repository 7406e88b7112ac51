import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Subtitle } from './Subtitle';
import { radius, spacing } from '../theme/scales';
import { createThemedStyles } from '../theme/useTheme';

const ANIMATION_CONFIG = { duration: 240 };

type SheetProps = {
  isOpen: boolean;
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Remounted on each opening, outside the screen's contexts. Keep a form's state inside it. */
  children: ReactNode;
};

/** A bottom sheet as tall as its content. It hides, and keeps its state, while its screen is covered. */
export function Sheet(sheetProps: SheetProps) {
  const props = { ...sheetProps, isCovered: !useIsFocused() };
  const { isOpen } = props;
  const [opening, setOpening] = useState({ index: 0, wasOpen: false, isMounted: false });
  if (isOpen !== opening.wasOpen) {
    setOpening({ index: opening.index + (isOpen ? 1 : 0), wasOpen: isOpen, isMounted: true });
  }

  // The sheet keeps its last content while it animates out, when the caller's data may be gone.
  const lastOpenProps = useRef(props);
  useEffect(() => {
    if (isOpen) {
      lastOpenProps.current = props;
    }
  });

  const isClosing = opening.isMounted && !isOpen;
  useEffect(() => {
    if (isClosing) {
      const unmountSheet = () => setOpening(current => ({ ...current, isMounted: false }));
      const timer = setTimeout(unmountSheet, ANIMATION_CONFIG.duration);
      return () => clearTimeout(timer);
    }
  }, [isClosing]);

  return opening.isMounted ? (
    <MountedSheet
      key={opening.index}
      {...(isOpen ? props : lastOpenProps.current)}
      isOpen={isOpen}
    />
  ) : null;
}

type MountedSheetProps = SheetProps & { isCovered: boolean };

function MountedSheet({
  isOpen,
  isCovered,
  title,
  subtitle,
  onClose,
  children,
}: MountedSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);

  // The library also reports the close that the caller asked for, through a stale callback.
  const isOpenRef = useRef(isOpen);

  useEffect(() => {
    isOpenRef.current = isOpen;
    if (!isOpen) {
      sheetRef.current?.forceClose();
    }
  }, [isOpen]);

  return (
    <Overlay
      role="dialog"
      label={title}
      isOpen={isOpen && !isCovered}
      isHidden={isCovered}
      onClose={onClose}
    >
      <BottomSheet
        ref={sheetRef}
        // By default the library makes the whole sheet one accessibility element.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={ANIMATION_CONFIG}
        backdropComponent={SheetBackdrop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        enablePanDownToClose
        keyboardBlurBehavior="restore"
        topInset={insets.top + spacing.md}
        onClose={() => isOpenRef.current && onClose()}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
            <View style={styles.header}>
              <View style={styles.titles}>
                <AppText role="heading" variant="heading">
                  {title}
                </AppText>
                <Subtitle text={subtitle} />
              </View>
              <View style={styles.closeButton}>
                <IconButton
                  icon={X}
                  variant="surface"
                  label={t('actions.close')}
                  onPress={onClose}
                />
              </View>
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Overlay>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps) {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[props.style, styles.backdrop]}
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle() {
  return <View style={useStyles().handle} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginVertical: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.controlTrack,
  },
  content: { gap: spacing.lg, paddingHorizontal: spacing.xl },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.sm,
    marginBottom: -spacing.xs,
  },
  titles: { flex: 1 },
  closeButton: { alignSelf: 'flex-start' },
}));

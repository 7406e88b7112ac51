import { Portal, PortalProvider } from '@gorhom/portal';
import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  useContext,
  useEffect,
  useId,
  useState,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useAnnouncement } from './useAnnouncement';
import { useHardwareBack } from './useHardwareBack';

const OpenOverlayIdsContext = createContext<readonly string[]>([]);
const SetOpenOverlayIdsContext = createContext<Dispatch<SetStateAction<string[]>> | null>(null);

type OverlayProviderProps = { children: ReactNode };

/** Tracks the sheets and dialogs that are open in the `OverlayHost` beneath it. */
export function OverlayProvider({ children }: OverlayProviderProps) {
  const [openOverlayIds, setOpenOverlayIds] = useState<string[]>([]);
  return (
    <SetOpenOverlayIdsContext value={setOpenOverlayIds}>
      <OpenOverlayIdsContext value={openOverlayIds}>{children}</OpenOverlayIdsContext>
    </SetOpenOverlayIdsContext>
  );
}

export function useIsOverlayOpen(): boolean {
  return useContext(OpenOverlayIdsContext).length > 0;
}

type OverlayHostProps = { children: ReactNode };

/**
 * Hosts sheets and dialogs above `children`, which it hides from screen readers meanwhile. They are
 * not native modals, because a native modal would also appear above the lock screen.
 */
export function OverlayHost({ children }: OverlayHostProps) {
  const isOverlayOpen = useIsOverlayOpen();
  return (
    <PortalProvider>
      <View aria-hidden={isOverlayOpen} collapsable={false} style={styles.content}>
        {children}
      </View>
    </PortalProvider>
  );
}

type OverlayProps = {
  role: 'dialog' | 'alertdialog';
  label: string;
  /** False while it animates out, when it no longer takes touches or the back button. */
  isOpen: boolean;
  /** Keeps it laid out, but invisible and behind the screens. */
  isHidden?: boolean;
  onClose: () => void;
  children: ReactNode;
};

/** The modal layer of a sheet or dialog. Android's back button and the escape gesture close it. */
export function Overlay({ role, label, isOpen, isHidden, onClose, children }: OverlayProps) {
  const overlayId = useId();
  const setOpenOverlayIds = useContext(SetOpenOverlayIdsContext);
  const isTopmost = useContext(OpenOverlayIdsContext).at(-1) === overlayId;
  useHardwareBack(isOpen, onClose);
  useAnnouncement(isTopmost ? label : undefined);

  useEffect(() => {
    if (!isOpen) {
      return;
    }
    Keyboard.dismiss();
    setOpenOverlayIds?.(ids => [...ids, overlayId]);
    return () => {
      Keyboard.dismiss();
      setOpenOverlayIds?.(ids => ids.filter(id => id !== overlayId));
    };
  }, [isOpen, overlayId, setOpenOverlayIds]);

  return (
    <Portal>
      <View
        key={overlayId}
        role={role}
        aria-label={label}
        aria-modal={isTopmost}
        aria-hidden={!isTopmost}
        collapsable={false}
        onAccessibilityEscape={onClose}
        pointerEvents={isOpen ? 'auto' : 'none'}
        style={[styles.overlay, isHidden && styles.hidden]}
      >
        {children}
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden' },
  hidden: { opacity: 0, zIndex: -1 },
});

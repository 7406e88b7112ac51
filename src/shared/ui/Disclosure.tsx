import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { minHeight, spacing } from '../theme/scales';

type DisclosureProps = {
  label: string;
  isInitiallyOpen?: boolean;
  /** Opens the section, so that a field's error is never hidden. */
  hasError?: boolean;
  children: ReactNode;
};

/** Folds rarely used options away. Its children are laid out by the parent. */
export function Disclosure({
  label,
  isInitiallyOpen = false,
  hasError,
  children,
}: DisclosureProps) {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  if (hasError && !isOpen) {
    setIsOpen(true);
  }

  return (
    <>
      <PressableScale
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.toggle}
      >
        <AppText variant="secondaryStrong" color="accent" style={styles.label}>
          {label}
        </AppText>
        <Icon icon={isOpen ? ChevronUp : ChevronDown} color="accent" size={20} />
      </PressableScale>
      {isOpen && children}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: minHeight.touchTarget,
    marginVertical: -spacing.sm,
  },
  label: { flex: 1 },
});

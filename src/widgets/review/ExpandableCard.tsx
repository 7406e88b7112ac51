import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../shared/theme/scales';
import { Card } from '../../shared/ui/Card';
import { Icon } from '../../shared/ui/Icon';
import { ListRow } from '../../shared/ui/ListRow';

type ExpandableCardProps = {
  label: string;
  summary: string;
  isInitiallyOpen: boolean;
  /** Opens the card, so that a field's error is never hidden. */
  hasError: boolean;
  /** Stays visible while the card is collapsed. */
  footer?: ReactNode;
  children: ReactNode;
};

/** A section of Review that is one row until it is opened. */
export function ExpandableCard({
  label,
  summary,
  isInitiallyOpen,
  hasError,
  footer,
  children,
}: ExpandableCardProps) {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  if (hasError && !isOpen) {
    setIsOpen(true);
  }

  return (
    <Card>
      <View style={styles.header}>
        <ListRow
          label={isOpen ? undefined : label}
          title={isOpen ? label : summary}
          aria-expanded={isOpen}
          trailing={
            <Icon icon={isOpen ? ChevronUp : ChevronDown} color="textSecondary" size={20} />
          }
          onPress={() => setIsOpen(!isOpen)}
        />
      </View>
      {isOpen && children}
      {footer}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The row has its own padding, which replaces the card's.
  header: { marginVertical: -spacing.xl },
});

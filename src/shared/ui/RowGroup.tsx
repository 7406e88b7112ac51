import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { Divider } from './Divider';
import { spacing } from '../theme/scales';

type RowGroupProps = {
  children: ReactNode;
  /** Omits the card, for rows that are already on a surface such as a sheet. */
  isPlain?: boolean;
};

/** Rows with a divider between each pair. */
export function RowGroup({ children, isPlain }: RowGroupProps) {
  const rows = Children.toArray(children)
    .filter(isValidElement)
    .map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Divider />}
        {row}
      </Fragment>
    ));
  return isPlain ? <View>{rows}</View> : <Card style={styles.card}>{rows}</Card>;
}

const styles = StyleSheet.create({ card: { gap: 0, paddingVertical: spacing.xs } });

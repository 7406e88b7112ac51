import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../shared/ui/Button';

/** A small button that shares out the spare width of a `WrapRow`. */
export function RowButton({ style, ...buttonProps }: ComponentProps<typeof Button>) {
  return <Button isSmall variant="secondary" style={[styles.button, style]} {...buttonProps} />;
}

const styles = StyleSheet.create({ button: { flexGrow: 1, maxWidth: '100%' } });

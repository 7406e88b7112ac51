import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { minHeight, spacing } from '../../shared/theme/scales';
import { useTheme } from '../../shared/theme/useTheme';
import { GradientFill } from '../../shared/ui/GradientFill';
import { LightStatusBar } from '../../shared/ui/LightStatusBar';

type HomeScrollViewProps = { children: ReactNode };

/** Scrolls Home under the status bar, which keeps a strip of the gradient behind it once the header leaves. */
export function HomeScrollView({ children }: HomeScrollViewProps) {
  const { gradients } = useTheme();
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);

  return (
    <>
      <LightStatusBar />
      <KeyboardAwareScrollView
        bottomOffset={minHeight.row * 2}
        bounces={false}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.y > spacing.sm)}
      >
        {children}
      </KeyboardAwareScrollView>
      {isScrolled && (
        <View style={[styles.statusBarBackground, { height: insets.top }]}>
          <GradientFill colors={gradients.brand.slice(0, 2)} direction="horizontal" />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  statusBarBackground: { position: 'absolute', top: 0, left: 0, right: 0 },
});

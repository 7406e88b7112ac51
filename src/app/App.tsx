import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider } from 'react-redux';

import { createStore } from './createStore';
import { ErrorBoundary } from './ErrorBoundary';
import { LockGate } from './LockGate';
import { RootNavigator } from './RootNavigator';
import type { Services } from '../services/Services';
import { ServicesContext } from '../services/useServices';
import { darkTheme, lightTheme, type Theme } from '../shared/theme/themes';
import { ThemeContext } from '../shared/theme/useTheme';
import { OverlayProvider } from '../shared/ui/Overlay';
import { ToastHost } from '../widgets/toasts/ToastHost';

function createNavigationTheme({ isDark, colors }: Theme) {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
}

type AppProps = { services: Services };

/** The entry point supplies the services and the safe-area insets. */
export function App({ services }: AppProps) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const [{ store, startApp }] = useState(() => createStore(services));
  useEffect(() => startApp(), [startApp]);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ServicesContext value={services}>
          <Provider store={store}>
            <ThemeContext value={theme}>
              <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
              <NavigationContainer theme={createNavigationTheme(theme)}>
                <ErrorBoundary>
                  <LockGate>
                    <OverlayProvider>
                      <RootNavigator />
                    </OverlayProvider>
                    <ToastHost />
                  </LockGate>
                </ErrorBoundary>
              </NavigationContainer>
            </ThemeContext>
          </Provider>
        </ServicesContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

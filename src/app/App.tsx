import { useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider } from 'react-redux';

import { AppContent } from './AppContent';
import { createStore } from './createStore';
import type { Services } from '../services/Services';
import { ServicesContext } from '../services/useServices';
import { darkTheme, lightTheme } from '../shared/theme/themes';
import { ThemeContext } from '../shared/theme/useTheme';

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
              <AppContent />
            </ThemeContext>
          </Provider>
        </ServicesContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

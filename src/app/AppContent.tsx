import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'react-native';

import { ErrorBoundary } from './ErrorBoundary';
import { LockGate } from './LockGate';
import { RootNavigator } from './RootNavigator';
import { logError } from '../features/errorLog/errorLogThunks';
import { selectToday } from '../features/runtime/runtimeSelectors';
import type { Theme } from '../shared/theme/themes';
import { useTheme } from '../shared/theme/useTheme';
import { OverlayHost, OverlayProvider } from '../shared/ui/Overlay';
import { TodayContext } from '../shared/ui/TodayContext';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { ToastHost } from '../widgets/toasts/ToastHost';

function createNavigationTheme({ isDark, colors }: Theme) {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
}

/** From back to front: the screens, sheets and dialogs, the toast, the lock. */
export function AppContent() {
  const theme = useTheme();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  return (
    <TodayContext value={today}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <NavigationContainer theme={createNavigationTheme(theme)}>
        <ErrorBoundary onError={error => dispatch(logError('render', error))}>
          <LockGate>
            <OverlayProvider>
              <ToastHost>
                <OverlayHost>
                  <RootNavigator />
                </OverlayHost>
              </ToastHost>
            </OverlayProvider>
          </LockGate>
        </ErrorBoundary>
      </NavigationContainer>
    </TodayContext>
  );
}

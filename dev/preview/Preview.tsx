import { useWindowDimensions } from 'react-native';
import {
  SafeAreaInsetsContext,
  SafeAreaProvider,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { App } from '../../src/app/App';
import type { FakeServices } from '../createFakeServices';
import { Panel } from './Panel';

const MIN_FRAMED_WINDOW_WIDTH = 800;
const FRAME_SIZE = { width: 390, height: 844 };
const FRAME_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

const isFramed = () => window.innerWidth >= MIN_FRAMED_WINDOW_WIDTH;

export function getScreenSize() {
  return isFramed() ? FRAME_SIZE : { width: window.innerWidth, height: window.innerHeight };
}

type PreviewProps = { services: FakeServices };

/** The app alone at phone width; in a wide window, a phone frame beside the control panel. */
export function Preview({ services }: PreviewProps) {
  // Renders again on resize.
  useWindowDimensions();
  return (
    <>
      <main className={isFramed() ? 'phone framed' : 'phone'}>
        <SafeAreaProvider>
          <InsetApp services={services} />
        </SafeAreaProvider>
      </main>
      {isFramed() && <Panel services={services} />}
    </>
  );
}

function InsetApp({ services }: PreviewProps) {
  const browserInsets = useSafeAreaInsets();
  return (
    <SafeAreaInsetsContext value={isFramed() ? FRAME_INSETS : browserInsets}>
      <App services={services} />
    </SafeAreaInsetsContext>
  );
}

/// <reference types="vite/client" />
import { createRoot } from 'react-dom/client';
import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm.wasm?url';

import { createFakeServices, type FakeServices } from './createFakeServices';
import { emulateDevice, setFontScale } from './preview/emulateDevice';
import { applyFakeOption } from './preview/fakeOptions';
import { getScreenSize, Preview } from './preview/Preview';
import { isScenarioName, loadScenario } from './scenarios/loadScenario';
import { toCalendarDate } from '../src/domain/calendar/calendarDate';

declare global {
  interface Window {
    /** The handle that Playwright drives the fakes through. */
    preview: { services: FakeServices; setFontScale: typeof setFontScale };
  }
}

async function startPreview() {
  const url = new URL(window.location.href);
  const services = createFakeServices(
    await initSqlJs({ locateFile: () => sqlWasmUrl }),
    localStorage,
  );

  const today = url.searchParams.get('today');
  if (today) {
    services.clock.setDate(toCalendarDate(today));
  }
  const scenario = url.searchParams.get('scenario');
  if (isScenarioName(scenario)) {
    localStorage.clear();
    await loadScenario(scenario, services);
    // Without the parameter, a reload keeps the data.
    url.searchParams.delete('scenario');
    window.history.replaceState(null, '', url);
  }
  url.searchParams.forEach((value, name) => applyFakeOption(services, name, value));

  emulateDevice(getScreenSize);
  setFontScale(Number(url.searchParams.get('fontScale') ?? 1));
  document.addEventListener('visibilitychange', () =>
    services.lifecycle.setState(document.hidden ? 'background' : 'active'),
  );
  window.preview = { services, setFontScale };
  createRoot(document.getElementById('root')!).render(<Preview services={services} />);
}

void startPreview();

import { useEffect, useReducer } from 'react';

import { getLocalDate } from '../../src/domain/calendar/calendarDate';
import type { FakeServices } from '../createFakeServices';
import { applyFakeOption, readFakeOption } from './fakeOptions';
import { PANEL_OPTIONS } from './panelOptions';
import { SAMPLE_TEXTS } from '../samples/sampleLinks';
import { SCENARIO_NAMES } from '../scenarios/loadScenario';

const REFRESH_INTERVAL_MS = 1000;
const AWAY_DURATION_MS = 120_000;

function reloadWithDate(date: string): void {
  const url = new URL(window.location.href);
  url.searchParams.set('today', date);
  window.location.assign(url);
}

type PanelProps = { services: FakeServices };

export function Panel({ services }: PanelProps) {
  const { billing, clipboard, clock, incomingShares, lifecycle, reminders } = services;
  // The fakes are plain objects, so the panel polls them.
  const [, refreshPanel] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(refreshPanel, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  function simulateTimeAway() {
    lifecycle.setState('background');
    clock.advanceTime(AWAY_DURATION_MS);
    lifecycle.setState('active');
  }

  return (
    <aside className="panel">
      <h2>Scenario</h2>
      <nav>
        {SCENARIO_NAMES.map(name => (
          <a key={name} href={`?scenario=${name}`}>
            {name}
          </a>
        ))}
      </nav>
      <label>
        today
        <input
          type="date"
          defaultValue={getLocalDate(clock.getNow())}
          onChange={event => reloadWithDate(event.target.value)}
        />
      </label>
      <nav>
        <button onClick={simulateTimeAway}>Background for 2 minutes</button>
        <button onClick={() => billing.emitEntitlement('free')}>Lapse</button>
      </nav>

      <h2>Fakes</h2>
      {Object.entries(PANEL_OPTIONS).map(([name, values]) => (
        <label key={name}>
          {name}
          <select
            value={readFakeOption(services, name)}
            onChange={event => {
              applyFakeOption(services, name, event.target.value);
              refreshPanel();
            }}
          >
            {values.map(value => (
              <option key={value}>{value}</option>
            ))}
          </select>
        </label>
      ))}

      <h2>Sample messages</h2>
      {Object.entries(SAMPLE_TEXTS).map(([name, text]) => (
        <nav key={name}>
          <button onClick={() => Object.assign(clipboard, { text })}>Copy</button>
          <button onClick={() => incomingShares.shareText(text)}>Send to app</button>
          {name}
        </nav>
      ))}

      <h2>Scheduled reminders: {reminders.scheduledItems.length}</h2>
      {reminders.scheduledItems.map(item => (
        <button key={item.id} onClick={() => reminders.tapNotification(item)}>
          {new Date(item.fireAt).toLocaleString('en-AU', {
            dateStyle: 'medium',
            timeStyle: 'short',
          })}
          : {item.title}
        </button>
      ))}
    </aside>
  );
}

import { useEffect, useReducer } from 'react';

import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE, getLocalDateTime } from '../../src/lib/calendar';
import type { PermissionStatus } from '../../src/ports/permission-manager';
import type { FakePorts } from '../fakes/create-fake-ports';
import { isFakePermissionManager } from '../fakes/fake-permission-manager';
import { CodeControls } from './code-controls';
import { NotificationTray } from './notification-tray';
import { SCENARIOS } from './preview-options';
import { WidgetPanel } from './widget-panel';

const CLOCK_STEPS = {
  '+1 min': MS_PER_MINUTE,
  '+10 min': 10 * MS_PER_MINUTE,
  '+1 h': MS_PER_HOUR,
  '+1 day': MS_PER_DAY,
};
const PERMISSION_STATUSES: PermissionStatus[] = ['undetermined', 'granted', 'denied'];
const REFRESH_INTERVAL_MS = 200;

function reloadWithParameter(name: string, value: string): void {
  const url = new URL(window.parent.location.href);
  url.searchParams.set(name, value);
  window.parent.location.assign(url);
}

function PermissionControls({ ports }: { ports: FakePorts }) {
  return (
    <fieldset>
      <legend>Permissions</legend>
      {Object.entries(ports).map(
        ([name, port]) =>
          isFakePermissionManager(port) && (
            <label key={name}>
              {name}
              <select
                value={port.status}
                onChange={({ target }) => {
                  port.status = target.value as PermissionStatus;
                  ports.appLifecycle.enterForeground();
                }}
              >
                {PERMISSION_STATUSES.map((status) => (
                  <option key={status}>{status}</option>
                ))}
              </select>
            </label>
          ),
      )}
    </fieldset>
  );
}

export function PreviewControls({ ports }: { ports: FakePorts }) {
  const { clock, networkStatus } = ports;
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(rerender, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <>
      <fieldset>
        <legend>
          Clock: {getLocalDateTime(clock.getNowMs(), clock.getTimeZone()).replace('T', ' ')}
        </legend>
        {Object.entries(CLOCK_STEPS).map(([label, stepMs]) => (
          <button key={label} onClick={() => clock.advanceTime(stepMs)}>
            {label}
          </button>
        ))}
      </fieldset>
      <NotificationTray ports={ports} />
      <WidgetPanel ports={ports} />
      <PermissionControls ports={ports} />
      <CodeControls ports={ports} />
      <fieldset>
        <legend>Device</legend>
        <label>
          <input
            type="checkbox"
            checked={!networkStatus.getValue()}
            onChange={({ target }) => networkStatus.setValue(!target.checked)}
          />
          Offline
        </label>
        <button onClick={() => reloadWithParameter('platform', 'android')}>Android</button>
        <button onClick={() => reloadWithParameter('platform', 'ios')}>iOS</button>
      </fieldset>
      <fieldset>
        <legend>Load data</legend>
        {SCENARIOS.map((scenario) => (
          <button key={scenario} onClick={() => reloadWithParameter('scenario', scenario)}>
            {scenario}
          </button>
        ))}
      </fieldset>
    </>
  );
}

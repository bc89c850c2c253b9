import type { FakeDeviceOptions } from '../../dev/fakes/create-fake-core-ports';
import { createFakePorts } from '../../dev/fakes/create-fake-ports';
import { createServices } from '../../src/bootstrap/create-services';

export type TestApp = ReturnType<typeof createTestApp>;

/** The real services over fake ports, with notifications allowed. `now` is an ISO 8601 instant. */
export function createTestApp({ now, ...options }: FakeDeviceOptions & { now?: string } = {}) {
  const ports = createFakePorts({ ...options, ...(now && { nowMs: Date.parse(now) }) });
  ports.notificationPermission.status = 'granted';
  return { ports, services: createServices(ports) };
}

/** Moves the clock to the ISO 8601 instant `until`, delivering each notification on the way. */
export async function advanceClockTo({ ports, services }: TestApp, until: string) {
  const untilMs = Date.parse(until);
  await services.scheduling.reconcile();
  while (ports.clock.getNowMs() < untilMs) {
    const nextFireMs = ports.notificationScheduler.getNextFireMs() ?? untilMs;
    ports.clock.setNowMs(Math.min(Math.max(nextFireMs, ports.clock.getNowMs() + 1), untilMs));
    await services.scheduling.reconcile();
  }
}

export function listDeliveryTimes({ ports }: TestApp) {
  return ports.notificationScheduler.deliveries.map(({ deliveredAtMs }) => new Date(deliveredAtMs));
}

/** Presses a button of the newest displayed notification. */
export async function pressNotification({ ports }: TestApp, action: 'done' | 'snooze' | 'open') {
  const { id } = ports.notificationScheduler.getDisplayed().at(-1);
  await ports.notificationScheduler.pressNotification(id, action);
}

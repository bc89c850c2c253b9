import type { FakeDeviceOptions } from '../../dev/fakes/create-fake-core-ports';
import { createFakePorts } from '../../dev/fakes/create-fake-ports';
import { createServices, type Services } from '../../src/bootstrap/create-services';

export type SimulatedPhone = ReturnType<typeof createSimulatedPhone>;

/**
 * A phone on which the app runs only when the OS starts it or a test opens it. Unlike with
 * `advanceClockTo`, nothing reconciles unless the real event handlers do. It is also a `TestApp`.
 */
export function createSimulatedPhone({ now, ...options }: FakeDeviceOptions & { now: string }) {
  const ports = createFakePorts({ ...options, nowMs: Date.parse(now) });
  const { clock, notificationScheduler: scheduler } = ports;
  ports.notificationPermission.status = 'granted';
  // No simulation reads the widget, whose full timeline would take a quarter of the run time.
  ports.widgetUpdater.maxEntryCount = 1;
  let services: Services;

  function startProcess(): void {
    // A process without a screen gets no minute ticks.
    services = createServices({ ...ports, clock: { ...clock, subscribe: () => () => {} } });
  }
  scheduler.background.startProcess = startProcess;
  startProcess();

  return {
    ports,
    scheduler,
    get services() {
      return services;
    },

    /** Lets the running reconciliation finish, and ends the process. */
    async closeApp(): Promise<void> {
      await services.scheduling.reconcile();
      scheduler.stopProcess();
    },

    async openApp(): Promise<void> {
      startProcess();
      await services.scheduling.reconcile();
    },

    /** Moves the clock from alarm to alarm, up to an ISO 8601 instant or epoch milliseconds. */
    async runUntil(until: string | number): Promise<void> {
      const untilMs = new Date(until).getTime();
      await scheduler.waitUntilIdle();
      while (clock.getNowMs() < untilMs) {
        const nextMs = Math.min(
          scheduler.getNextFireMs() ?? untilMs,
          scheduler.getRecoveryAlarmMs(),
        );
        clock.setNowMs(Math.min(Math.max(nextMs, clock.getNowMs()), untilMs));
        await scheduler.waitUntilIdle();
      }
    },

    /** Returns the instants at which notifications titled `title` were delivered. */
    listDeliveryTimes(title: string): Date[] {
      return scheduler.deliveries
        .filter(({ request }) => request.content.title === title)
        .map(({ deliveredAtMs }) => new Date(deliveredAtMs));
    },
  };
}

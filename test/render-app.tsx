import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { createFakeViewPorts } from '../dev/fakes/create-fake-view-ports';
import { AppProviders } from '../src/bootstrap/app-providers';
import type { PlatformName } from '../src/ports/core-ports';
import { createTestApp, type TestApp } from './builders/create-test-app';

/** Like `createTestApp`, on the platform of the running Jest preset. */
export function createPlatformApp(options: Parameters<typeof createTestApp>[0] = {}) {
  return createTestApp({ platform: Platform.OS as PlatformName, ...options });
}

/** Renders the real routes over `app`, starting at `route`. */
export async function renderApp(app: TestApp, route = '/') {
  const ports = { ...app.ports, ...createFakeViewPorts(app.ports) };
  await app.services.scheduling.reconcile();
  await renderRouter('src/app', {
    initialUrl: route,
    wrapper: ({ children }) => (
      <AppProviders ports={ports} services={app.services}>
        {children}
      </AppProviders>
    ),
  });
}

/** Presses the control with this role and accessible name, once it is on the screen. */
export async function pressControl(role: string, name: string | RegExp) {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

export async function pressButton(name: string | RegExp) {
  await pressControl('button', name);
}

export async function enterText(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function advanceTimers(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { Fragment, type ComponentType, type PropsWithChildren } from 'react';
import { AppRegistry } from 'react-native';

import { AlertScreen } from '../features/scheduling/screens/alert-screen';
import { ALERT_COMPONENT_NAME } from '../ports/alert-window';
import type { AppPorts } from '../ports/app-ports';
import { AppProviders } from './app-providers';
import { createServices, type Services } from './create-services';
import { StartupFailureScreen } from './startup-failure-screen';

const routeContext = require.context('../app', true, /\.tsx$/);

/** `Wrapper` is rendered between the providers and the router. */
export function registerRootComponents(
  ports: AppPorts,
  services: Services,
  Wrapper: ComponentType<PropsWithChildren> = Fragment,
): void {
  registerRootComponent(function App() {
    return (
      <AppProviders ports={ports} services={services}>
        <ExpoRoot context={routeContext} wrapper={Wrapper} />
      </AppProviders>
    );
  });
  // Android's lock-screen activity renders the alert alone, without the router.
  function AlertRoot() {
    return (
      <AppProviders ports={ports} services={services}>
        <AlertScreen />
      </AppProviders>
    );
  }
  AppRegistry.registerComponent(ALERT_COMPONENT_NAME, () => AlertRoot);
}

/** Builds the services at once, because a background event runs without any component. */
export function registerApp(ports: AppPorts): void {
  try {
    registerRootComponents(ports, createServices(ports));
  } catch (error) {
    const FailureRoot = () => (
      <StartupFailureScreen error={error} deviceLocale={ports.deviceLocale} />
    );
    registerRootComponent(FailureRoot);
    // An alarm that was scheduled earlier still opens the lock-screen activity.
    AppRegistry.registerComponent(ALERT_COMPONENT_NAME, () => FailureRoot);
  }
}

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { Fragment, type ComponentType, type PropsWithChildren } from 'react';

import type { AppPorts } from '../ports/app-ports';
import { AppProviders } from './app-providers';
import { createServices, type Services } from './create-services';

const routeContext = require.context('../app', true, /\.tsx$/);

/**
 * Builds the services at once, because a background event runs without any component, and registers
 * the root component. `Wrapper` is rendered between the providers and the router.
 */
export function registerApp(
  ports: AppPorts,
  Wrapper: ComponentType<PropsWithChildren> = Fragment,
): Services {
  const services = createServices(ports);
  registerRootComponent(function App() {
    return (
      <AppProviders ports={ports} services={services}>
        <ExpoRoot context={routeContext} wrapper={Wrapper} />
      </AppProviders>
    );
  });
  return services;
}

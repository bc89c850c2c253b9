import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import type { AppPorts } from '../ports/app-ports';
import { LocalizerContext, UiPortsContext } from '../ui';
import { AppearanceProvider } from './appearance-provider';
import type { Services } from './create-services';
import { ServiceProviders } from './service-providers';

interface AppProvidersProps {
  ports: AppPorts;
  services: Services;
  children: ReactNode;
}

export function AppProviders({ ports, services, children }: AppProvidersProps) {
  return (
    <UiPortsContext value={ports}>
      <I18nextProvider i18n={services.localizer.i18n}>
        <LocalizerContext value={services.localizer}>
          <ServiceProviders services={services}>
            <AppearanceProvider systemAppearance={ports.systemAppearance}>
              <KeyboardProvider>{children}</KeyboardProvider>
            </AppearanceProvider>
          </ServiceProviders>
        </LocalizerContext>
      </I18nextProvider>
    </UiPortsContext>
  );
}

import { createContext } from 'react';

import type { CorePorts } from '../../ports/core-ports';
import type { ViewPorts } from '../../ports/view-ports';
import { useRequiredContext } from './use-required-context';

/** The ports that any screen may use. A feature reaches the others through its service. */
export type UiPorts = Pick<
  CorePorts,
  'appLifecycle' | 'appVersion' | 'clipboard' | 'clock' | 'haptics' | 'platform'
> &
  ViewPorts;

export const UiPortsContext = createContext<UiPorts | null>(null);

export function useUiPorts(): UiPorts {
  return useRequiredContext(UiPortsContext, 'UiPortsContext');
}

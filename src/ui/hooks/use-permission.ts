import { useEffect, useState } from 'react';

import type { PermissionManager, PermissionStatus } from '../../ports/permission-manager';
import { useUiPorts } from './use-ui-ports';

/** `status` is null until first read, and is read again when the user returns from settings. */
export function usePermission(manager: PermissionManager) {
  const { appLifecycle } = useUiPorts();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    const readStatus = () => void manager.getStatus().then(setStatus);
    readStatus();
    return appLifecycle.subscribeToForeground(readStatus);
  }, [appLifecycle, manager]);

  async function requestPermission(): Promise<PermissionStatus> {
    const newStatus = await manager.requestPermission();
    setStatus(newStatus);
    return newStatus;
  }

  return { status, requestPermission, openSettings: manager.openSettings };
}

import { useEffect, useState } from 'react';

import type { NotificationRequest } from '../../../lib/notifications/request';
import { useSchedulingService } from './use-scheduling-service';

/**
 * Returns the newest displayed full-screen reminder, or null while it loads. When that one has
 * been handled, the next is one that fired with it or later; without any, the window closes.
 */
export function useFullScreenAlert(): NotificationRequest | null {
  const scheduling = useSchedulingService();
  const [alert, setAlert] = useState<NotificationRequest | null>(null);

  useEffect(() => {
    let firstAlertMs: number | null = null;

    async function loadAlert(): Promise<void> {
      const [newest] = await scheduling.listFullScreenAlerts().catch(() => []);
      if (newest === undefined || newest.trigger.instantMs < (firstAlertMs ?? -Infinity)) {
        await scheduling.closeAlertWindow();
        return;
      }
      firstAlertMs ??= newest.trigger.instantMs;
      setAlert(newest);
    }

    void loadAlert();
    return scheduling.deliveryStatus.subscribe(() => void loadAlert());
  }, [scheduling]);

  return alert;
}

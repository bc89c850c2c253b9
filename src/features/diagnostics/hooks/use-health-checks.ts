import { useEffect, useState } from 'react';

import { useSchedulingService } from '../../scheduling';
import type { HealthCheck } from '../domain/health-check';
import { useDiagnosticsService } from './use-diagnostics-service';

/**
 * Returns null until the first result. The checks run again after every reconciliation, which
 * includes each return from the system settings.
 */
export function useHealthChecks(): HealthCheck[] | null {
  const diagnostics = useDiagnosticsService();
  const { deliveryStatus } = useSchedulingService();
  const [checks, setChecks] = useState<HealthCheck[] | null>(null);

  useEffect(() => {
    const updateChecks = () => void diagnostics.runHealthChecks().then(setChecks);
    updateChecks();
    return deliveryStatus.subscribe(updateChecks);
  }, [deliveryStatus, diagnostics]);

  return checks;
}

import { ar } from './messages/ar';
import { en } from './messages/en';

export { isDeliveryBlocked, listProblems } from './domain/health-check';
export * from './hooks/use-diagnostics-service';
export { useHealthChecks } from './hooks/use-health-checks';
export { createDiagnosticsService } from './services/diagnostics-service';

export const diagnosticsMessages = { en, ar };

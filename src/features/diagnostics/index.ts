import { ar } from './messages/ar';
import { en } from './messages/en';

export * from './hooks/use-diagnostics-service';
export { createDiagnosticsService, diagnosticsStorage } from './services/diagnostics-service';

export const diagnosticsMessages = { en, ar };

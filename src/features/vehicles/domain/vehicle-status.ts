import type { UpcomingService } from './upcoming-service.ts';
import type { VehicleDocument } from './vehicle-document.ts';
import type { Vehicle } from './vehicle.ts';
import type { ServiceRecord } from './service-record.ts';

export interface VehicleStatus {
  vehicle: Vehicle;
  upcomingServices: UpcomingService[];
  documents: VehicleDocument[];
}

export type VehicleWarning =
  | { kind: 'serviceDue'; record: ServiceRecord }
  | { kind: 'expired' | 'expiring'; documents: VehicleDocument[] };

/** Returns what needs attention: expired documents, then due services, then expiring documents. */
export function listWarnings({ upcomingServices, documents }: VehicleStatus): VehicleWarning[] {
  function groupDocuments(kind: 'expired' | 'expiring'): VehicleWarning[] {
    const group = documents.filter(({ state }) => state === kind);
    return group.length === 0 ? [] : [{ kind, documents: group }];
  }
  const serviceWarnings = upcomingServices
    .filter(({ isDue }) => isDue)
    .map(({ record }): VehicleWarning => ({ kind: 'serviceDue', record }));
  return [...groupDocuments('expired'), ...serviceWarnings, ...groupDocuments('expiring')];
}

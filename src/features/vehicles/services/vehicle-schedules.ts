import type { Localizer } from '../../../i18n';
import { addDays, type LocalDate } from '../../../lib/calendar';
import { createStandardContent } from '../../../lib/notifications/standard-content';
import { findNextFireTime } from '../../../lib/recurrence';
import type { Database } from '../../../storage';
import type { NotificationSchedule, NotificationSource } from '../../scheduling';
import { getVehicleRoute, type Vehicle } from '../domain/vehicle';
import { DOCUMENT_TYPES, getExpiryField } from '../domain/vehicle-document';
import { describeServiceDue } from './describe-vehicle';
import type { MaintenanceService } from './maintenance-service';
import { vehiclesDefinition } from './vehicles-storage';

const NOTICE_TIME = '09:00';

interface Notice {
  id: string;
  date: LocalDate;
  getTitle(): string;
}

export function createVehicleNotificationSource(
  { database, localizer }: { database: Database; localizer: Localizer },
  maintenance: MaintenanceService,
): NotificationSource {
  const vehicles = database.getCollection(vehiclesDefinition);
  const t = localizer.i18n.getFixedT(null, 'vehicles');

  function listDocumentNotices(vehicle: Vehicle): Notice[] {
    return DOCUMENT_TYPES.flatMap((type) => {
      const expiryDate = vehicle[getExpiryField(type)];
      if (expiryDate === null) {
        return [];
      }
      const formatExpiry = () =>
        localizer.getFormatter().formatDate(expiryDate, { hasLongMonth: true });
      return [
        {
          id: `${vehicle.id}:${type}:lead`,
          date: addDays(expiryDate, -vehicle.leadDays),
          getTitle: () => t(`notification.expiresOn.${type}`, { date: formatExpiry() }),
        },
        {
          id: `${vehicle.id}:${type}:expiry`,
          date: expiryDate,
          getTitle: () => t(`notification.expiresToday.${type}`),
        },
      ];
    });
  }

  function listServiceNotices(vehicle: Vehicle): Notice[] {
    return maintenance.listLatestServiceRecords(vehicle).flatMap((record) => {
      const { id, nextDueDate: date } = record;
      return date === null ? [] : [{ id, date, getTitle: () => describeServiceDue(record, t) }];
    });
  }

  function describeVehicle({ name, plate }: Vehicle): string {
    return localizer.getFormatter().joinDetails(name, plate && t('plate', { plate }));
  }

  function createSchedule(
    vehicle: Vehicle,
    notice: Notice,
    timeZone: string,
  ): NotificationSchedule {
    const rule = { repeat: 'once', startAt: `${notice.date}T${NOTICE_TIME}` } as const;
    return {
      id: notice.id,
      revision: rule.startAt,
      rule,
      findNextFireTime: (afterMs) => findNextFireTime(rule, afterMs, timeZone),
      getContent: () =>
        createStandardContent({
          title: notice.getTitle(),
          body: describeVehicle(vehicle),
          route: getVehicleRoute(vehicle.id),
        }),
    };
  }

  return {
    // Every change of a service record also rewrites its vehicle.
    subscribe: vehicles.subscribe,
    listSchedules: ({ timeZone }) =>
      vehicles.listRecords().flatMap((vehicle) => {
        const notices = [...listDocumentNotices(vehicle), ...listServiceNotices(vehicle)];
        return notices.map((notice) => createSchedule(vehicle, notice, timeZone));
      }),
  };
}

import { EMPTY_VEHICLE_DETAILS, type ServiceDraft } from '../../src/features/vehicles';
import { addDays, getLocalDate, type LocalDate } from '../../src/lib/calendar';
import { selectText, type SampleContext } from './sample-context';

const LARGE_YEAR_COUNT = 10;
const SERVICES_PER_YEAR = 12;
const BLANK_SERVICE = { notes: '', nextDueDate: null, nextDueKm: null };

function listRecentServices(context: SampleContext, today: LocalDate): ServiceDraft[] {
  const brakePads = selectText(context, { en: 'Brake pads', ar: 'فحمات الفرامل' });
  const oilNotes = selectText(context, {
    en: 'Synthetic, with filter',
    ar: 'زيت اصطناعي مع الفلتر',
  });
  const services = [
    { type: 'service', daysAgo: 301, odometerKm: 40_000, cost: 1450, nextDueKm: 60_000 },
    { type: 'other', daysAgo: 191, odometerKm: 45_200, cost: 850, notes: brakePads },
    { type: 'oil', daysAgo: 90, odometerKm: 50_000, cost: 320, notes: oilNotes, nextDueKm: 55_000 },
  ] as const;
  return services.map(({ daysAgo, ...fields }) => ({
    ...BLANK_SERVICE,
    ...fields,
    date: addDays(today, -daysAgo),
  }));
}

function listOlderServices(today: LocalDate, serviceCount: number): ServiceDraft[] {
  return Array.from({ length: serviceCount }, (_, index) => ({
    ...BLANK_SERVICE,
    type: index % 4 === 3 ? 'service' : 'oil',
    date: addDays(today, -330 - index * 30),
    odometerKm: Math.round(39_000 * (1 - index / serviceCount)),
    cost: index % 4 === 3 ? 1275.5 : 290,
  }));
}

/** `yearCount` adds that many years of monthly services to the first vehicle. */
export function addSampleVehicles(context: SampleContext, yearCount: number): void {
  const { clock } = context.ports;
  const { database, vehicles } = context.services;
  const today = getLocalDate(clock.getNowMs(), clock.getTimeZone());
  const landCruiser = {
    ...EMPTY_VEHICLE_DETAILS,
    name: selectText(context, { en: 'Land Cruiser', ar: 'لاند كروزر' }),
    plate: '482617',
    inspectionExpiry: addDays(today, 18),
    registrationExpiry: addDays(today, 23),
    insuranceExpiry: addDays(today, 63),
  };
  const patrol = {
    ...EMPTY_VEHICLE_DETAILS,
    name: selectText(context, { en: 'Family Patrol', ar: 'باترول العائلة' }),
    plate: '207351',
    registrationExpiry: addDays(today, 214),
  };
  const drafts = [
    ...listOlderServices(today, yearCount * SERVICES_PER_YEAR),
    ...listRecentServices(context, today),
  ];
  database.runTransaction(() => {
    const vehicleId = vehicles.addVehicle(landCruiser, 54_600);
    drafts.forEach((draft) => vehicles.saveServiceRecord(vehicleId, null, draft));
    vehicles.addVehicle(patrol, 18_240);
  });
}

export async function loadSampleVehicles(context: SampleContext): Promise<void> {
  addSampleVehicles(context, context.size === 'large' ? LARGE_YEAR_COUNT : 0);
}

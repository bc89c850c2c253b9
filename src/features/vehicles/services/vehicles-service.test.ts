import {
  advanceClockTo,
  createTestApp,
  listDeliveryTimes,
  type TestApp,
} from '../../../../test/builders/create-test-app';
import { addServiceRecord, addVehicle } from '../../../../test/builders/trackers';
import { createServices } from '../../../bootstrap/create-services';
import { addDays } from '../../../lib/calendar';
import { needsJumpConfirmation } from '../domain/odometer';
import { serviceRecordSchema, sumCosts } from '../domain/service-record';
import { vehicleSchema } from '../domain/vehicle';
import { getRenewedExpiry } from '../domain/vehicle-document';

function getStatus({ services }: TestApp, today = '2027-01-10') {
  return services.vehicles.listStatuses(today)[0];
}

function createAppWithVehicle(fields = {}) {
  const app = createTestApp();
  return { app, vehicles: app.services.vehicles, vehicleId: addVehicle(app, fields) };
}

function listDeliveredTitles({ ports }: TestApp) {
  return ports.notificationScheduler.deliveries.map(({ request }) => request.content.title);
}

describe('odometer', () => {
  it('refuses a lower reading', () => {
    const { vehicles, vehicleId } = createAppWithVehicle();

    expect(() => vehicles.updateOdometer(vehicleId, 49_999)).toThrow(RangeError);
  });

  it.each([
    [60_000, false],
    [60_001, true],
  ])('from 50,000 to %i km needs confirmation: %p', (odometerKm, isExpected) => {
    const { app } = createAppWithVehicle();

    expect(needsJumpConfirmation(getStatus(app).vehicle, odometerKm)).toBe(isExpected);
  });

  it('accepts the right reading after a mistyped one is deleted', () => {
    const { app, vehicles, vehicleId } = createAppWithVehicle({ odometerKm: 54_600 });
    addServiceRecord(app, vehicleId, { nextDueKm: 60_000 });
    vehicles.updateOdometer(vehicleId, 546_000);

    vehicles.deleteLatestReading(vehicleId);
    vehicles.updateOdometer(vehicleId, 54_700);

    expect(getStatus(app)).toMatchObject({
      vehicle: { odometerKm: 54_700 },
      upcomingServices: [{ isDue: false, remaining: { unit: 'km', amount: 5300 } }],
    });
  });

  it('needs no confirmation after the only reading is deleted', () => {
    const { app, vehicles, vehicleId } = createAppWithVehicle({ odometerKm: 546_000 });

    vehicles.deleteLatestReading(vehicleId);

    expect(needsJumpConfirmation(getStatus(app).vehicle, 54_600)).toBe(false);
  });

  it('rises to the reading of a service', () => {
    const { app, vehicleId } = createAppWithVehicle();

    addServiceRecord(app, vehicleId, { odometerKm: 52_000 });

    expect(getStatus(app).vehicle.odometerKm).toBe(52_000);
  });

  it('follows the correction of a mistyped service', () => {
    const { app, vehicles, vehicleId } = createAppWithVehicle();
    const recordId = addServiceRecord(app, vehicleId, { odometerKm: 520_000 });

    const record = vehicles.serviceRecords.getRecord(recordId);
    vehicles.saveServiceRecord(vehicleId, recordId, { ...record, odometerKm: 52_000 });

    expect(getStatus(app).vehicle.odometerKm).toBe(52_000);
  });
});

describe('upcoming service', () => {
  it.each([
    [54_499, '2027-04-11', false],
    [54_500, '2027-01-10', true],
    [50_000, '2027-04-12', true],
  ])('for 55,000 km or 12 April, at %i km on %s, is due: %p', (odometerKm, today, isExpected) => {
    const { app, vehicleId } = createAppWithVehicle({ odometerKm });
    addServiceRecord(app, vehicleId, { nextDueKm: 55_000, nextDueDate: '2027-04-12' });

    expect(getStatus(app, today).upcomingServices[0].isDue).toBe(isExpected);
  });

  it('is unchanged by an older service that is added later', () => {
    const { app, vehicleId } = createAppWithVehicle();
    addServiceRecord(app, vehicleId, { nextDueKm: 55_000 });

    addServiceRecord(app, vehicleId, { date: '2026-01-10', odometerKm: 40_000, nextDueKm: 45_000 });

    expect(getStatus(app)).toMatchObject({
      vehicle: { odometerKm: 50_000 },
      upcomingServices: [{ record: { nextDueKm: 55_000 } }],
    });
  });

  it('falls back to the previous service when the latest is deleted', () => {
    const { app, vehicles, vehicleId } = createAppWithVehicle();
    addServiceRecord(app, vehicleId, { date: '2026-01-10', odometerKm: 40_000, nextDueKm: 45_000 });
    const recordId = addServiceRecord(app, vehicleId, { nextDueKm: 55_000 });

    vehicles.deleteServiceRecord(vehicles.serviceRecords.getRecord(recordId));

    expect(getStatus(app).upcomingServices).toMatchObject([{ record: { nextDueKm: 45_000 } }]);
  });
});

describe('document', () => {
  it.each([
    ['2027-02-10', 'valid'],
    ['2027-02-09', 'expiring'],
    ['2027-01-10', 'expiring'],
    ['2027-01-09', 'expired'],
  ])('that expires on %s is %s on 10 January', (insuranceExpiry, expectedState) => {
    const { app } = createAppWithVehicle({ insuranceExpiry });

    expect(getStatus(app).documents).toMatchObject([{ type: 'insurance', state: expectedState }]);
  });

  it.each([
    ['2027-02-02', '2028-02-02'],
    ['2028-02-29', '2029-02-28'],
    ['2026-11-01', '2028-01-10'],
  ])('that expires on %s renews until %s on 10 January', (expiryDate, expectedDate) => {
    expect(getRenewedExpiry(expiryDate, '2027-01-10')).toBe(expectedDate);
  });
});

describe('vehicle notification', () => {
  it('fires at the lead time and on the expiry day', async () => {
    const { app } = createAppWithVehicle({ registrationExpiry: '2027-01-20', leadDays: 7 });

    await advanceClockTo(app, '2027-01-25T00:00+03:00');

    expect(listDeliveryTimes(app)).toEqual([
      new Date('2027-01-13T09:00+03:00'),
      new Date('2027-01-20T09:00+03:00'),
    ]);
    expect(listDeliveredTitles(app)).toEqual([
      'Registration (Istimara) expires on 20 January',
      'Registration (Istimara) expires today',
    ]);
  });

  it('does not fire for the old expiry after a renewal', async () => {
    const { app, vehicles, vehicleId } = createAppWithVehicle({ insuranceExpiry: '2027-01-20' });
    await app.services.scheduling.reconcile();

    vehicles.updateVehicle(vehicleId, { insuranceExpiry: '2028-01-20' });
    await advanceClockTo(app, '2027-01-25T00:00+03:00');

    expect(listDeliveryTimes(app)).toEqual([]);
  });

  it('fires only for the due date of the latest service', async () => {
    const { app, vehicleId } = createAppWithVehicle();
    addServiceRecord(app, vehicleId, { date: '2026-07-12', nextDueDate: '2027-01-12' });
    addServiceRecord(app, vehicleId, { nextDueDate: '2027-01-15' });

    await advanceClockTo(app, '2027-01-20T00:00+03:00');

    expect(listDeliveryTimes(app)).toEqual([new Date('2027-01-15T09:00+03:00')]);
    expect(listDeliveredTitles(app)).toEqual(['Oil change due']);
  });

  it('is cancelled when the vehicle is deleted', async () => {
    const { app, vehicles, vehicleId } = createAppWithVehicle({ insuranceExpiry: '2027-06-01' });
    await app.services.scheduling.reconcile();

    vehicles.deleteVehicle(vehicleId);
    await app.services.scheduling.reconcile();

    expect(app.ports.notificationScheduler.getPending()).toEqual([]);
  });

  it('does not fire while all reminders are paused', async () => {
    const { app } = createAppWithVehicle({ inspectionExpiry: '2027-01-12' });

    app.services.scheduling.pauseAll();
    await advanceClockTo(app, '2027-01-13T00:00+03:00');

    expect(listDeliveryTimes(app)).toEqual([]);
  });
});

describe('service log', () => {
  it('totals costs without floating-point residue', () => {
    const { app, vehicles, vehicleId } = createAppWithVehicle();
    [0.1, 0.2].forEach((cost) => addServiceRecord(app, vehicleId, { cost }));

    expect(sumCosts(vehicles.listServiceRecords(vehicleId))).toBe(0.3);
  });

  it('returns with its vehicle when the deletion is undone', () => {
    const { app, vehicles, vehicleId } = createAppWithVehicle();
    addServiceRecord(app, vehicleId);

    const undoDeletion = vehicles.deleteVehicle(vehicleId);
    expect(vehicles.serviceRecords.listRecords()).toEqual([]);
    undoDeletion();

    expect(vehicles.listServiceRecords(vehicleId)).toHaveLength(1);
  });

  it('stores rows that pass the backup schemas', () => {
    const { app, vehicles, vehicleId } = createAppWithVehicle({ name: ' Patrol ', plate: ' 12 ' });

    const record = vehicles.serviceRecords.getRecord(addServiceRecord(app, vehicleId));

    expect(vehicleSchema.isValidSync(getStatus(app).vehicle, { strict: true })).toBe(true);
    expect(serviceRecordSchema.isValidSync(record, { strict: true })).toBe(true);
  });

  it('reads as many keys at startup and for the tile with 60 services as with 2', async () => {
    async function countReads(recordCount: number) {
      const { app, vehicleId } = createAppWithVehicle();
      for (let index = 0; index < recordCount; index += 1) {
        const date = addDays('2027-01-01', -index * 30);
        addServiceRecord(app, vehicleId, { date, nextDueDate: addDays(date, 180) });
      }
      await app.services.scheduling.reconcile();
      app.ports.keyValueStore.readCount = 0;

      const restartedServices = createServices(app.ports);
      restartedServices.vehicles.listStatuses('2027-01-10');
      await restartedServices.scheduling.reconcile();
      return app.ports.keyValueStore.readCount;
    }

    expect(await countReads(60)).toBe(await countReads(2));
  });
});

describe('restored latestServiceIds', () => {
  it('ignores a repeated id, an unknown id and another vehicle’s record', () => {
    const { app, vehicles, vehicleId } = createAppWithVehicle();
    const ownId = addServiceRecord(app, vehicleId, { nextDueKm: 55_000 });
    const foreignId = addServiceRecord(app, addVehicle(app), { nextDueKm: 60_000 });
    const latestServiceIds = [ownId, ownId, 'unknown', foreignId];

    vehicles.vehicles.putRecord({ ...vehicles.getVehicle(vehicleId), latestServiceIds });

    expect(getStatus(app).upcomingServices.map(({ record }) => record.id)).toEqual([ownId]);
  });
});

describe('restored expiry date', () => {
  it.each(['1000-01-01', '9999-12-31'])('of %s does not stop other reminders', async (date) => {
    const { app } = createAppWithVehicle({
      insuranceExpiry: date,
      registrationExpiry: '2027-01-11',
    });

    await advanceClockTo(app, '2027-01-11T10:00+03:00');

    expect(listDeliveredTitles(app)).toEqual(['Registration (Istimara) expires today']);
  });
});

describe('notification of other work', () => {
  it('truncates long notes in its title', async () => {
    const { app, vehicleId } = createAppWithVehicle();
    const notes = 'Replaced the front brake pads and both discs and flushed the brake fluid';
    addServiceRecord(app, vehicleId, { type: 'other', notes, nextDueDate: '2027-01-11' });

    await advanceClockTo(app, '2027-01-11T10:00+03:00');

    expect(listDeliveredTitles(app)).toEqual(['Due: Replaced the front brake pads…']);
  });
});

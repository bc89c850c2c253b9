import { act, screen } from 'expo-router/testing-library';

import { addTask, buildTimeRule } from '../builders/reminders';
import { addVehicle } from '../builders/trackers';
import { createPlatformApp, pressButton, renderApp } from '../render-app';

describe('backup and restore', () => {
  it('returns deleted tasks and a car, and schedules their alerts again', async () => {
    const app = createPlatformApp();
    const { database, reminders, scheduling, vehicles } = app.services;
    const taskIds = ['A', 'B', 'C'].map((title) =>
      addTask(app, { title, rules: [buildTimeRule('once', '2027-02-01T09:00')] }),
    );
    const vehicleId = addVehicle(app, { registrationExpiry: '2027-06-01' });
    await renderApp(app, '/settings');
    const originalData = database.exportDataset();
    const originalRequests = app.ports.notificationScheduler.getPending();
    await pressButton(/^Back up to a file/);
    await pressButton('Save file');
    await screen.findByText('Backup saved');
    await act(async () => {
      taskIds.forEach(reminders.deleteTask);
      vehicles.deleteVehicle(vehicleId);
      await scheduling.reconcile();
    });
    expect(app.ports.notificationScheduler.getPending()).toEqual([]);

    await pressButton('Restore from a file');
    await pressButton('Replace data');
    await screen.findByText('Backup restored');

    expect(database.exportDataset()).toEqual(originalData);
    expect(app.ports.notificationScheduler.getPending()).toEqual(originalRequests);
    expect(originalRequests).toHaveLength(5);
  });
});

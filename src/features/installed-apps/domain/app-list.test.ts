import { buildInstalledApp } from '../../../../dev/fakes/build-installed-app';
import { indexApps, searchApps, sortApps } from './app-list';

const buildApkFiles = (...sizes: number[]) => sizes.map((sizeBytes) => ({ path: '', sizeBytes }));

const apps = indexApps([
  buildInstalledApp({ name: 'إجازة', packageName: 'com.example.leave', updatedAtMs: 3 }),
  buildInstalledApp({
    name: 'Maps',
    packageName: 'com.example.Navigator',
    updatedAtMs: 4,
    apkFiles: buildApkFiles(5000),
  }),
  buildInstalledApp({
    name: 'bank',
    packageName: 'com.example.mybank',
    updatedAtMs: 2,
    apkFiles: buildApkFiles(3000, 2000, 1000),
  }),
  buildInstalledApp({ name: 'Écoles', packageName: 'com.example.school', updatedAtMs: 1 }),
]);

describe('indexApps', () => {
  it('orders the numbers in names by value', () => {
    const numberedApps = ['Game 10', 'Game 2'].map((name) => buildInstalledApp({ name }));

    expect(indexApps(numberedApps).map(({ name }) => name)).toEqual(['Game 2', 'Game 10']);
  });

  it('sums the sizes of the base and split APKs', () => {
    expect(apps.find(({ name }) => name === 'bank').sizeBytes).toBe(6000);
  });
});

describe('sortApps', () => {
  it.each([
    ['name', ['bank', 'Écoles', 'Maps', 'إجازة']],
    ['size', ['bank', 'Maps', 'Écoles', 'إجازة']],
    ['updated', ['Maps', 'إجازة', 'bank', 'Écoles']],
  ] as const)('sorts by %s', (order, expectedNames) => {
    expect(sortApps(apps, order).map(({ name }) => name)).toEqual(expectedNames);
  });
});

describe('searchApps', () => {
  it.each([
    ['MAP', ['Maps']],
    ['example.navigator', ['Maps']],
    ['اجازه', ['إجازة']],
    [' ecoles ', ['Écoles']],
    ['(', []],
  ])('finds the apps that match %j', (query, expectedNames) => {
    expect(searchApps(apps, query).map(({ name }) => name)).toEqual(expectedNames);
  });
});

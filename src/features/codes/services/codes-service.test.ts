import { SAMPLE_SCANS } from '../../../../dev/fakes/codes/sample-scans';
import { createTestApp } from '../../../../test/builders/create-test-app';
import { createServices } from '../../../bootstrap/create-services';
import { MS_PER_DAY } from '../../../lib/calendar';
import { codeRecordSchema } from '../domain/code-record';
import { filterRecords, groupRecords } from '../domain/history-list';
import { scanImage } from './scan-image';

const PNG_BYTES = Uint8Array.of(1, 2, 3);

function createCodesApp(options = {}) {
  const { ports, services } = createTestApp(options);
  const { codes } = services;
  const listContents = () => codes.history.listRecords().map(({ content }) => content);
  return { ports, codes, history: codes.history, listContents };
}

describe('the code history', () => {
  it('lists the newest record first, across days', () => {
    const { ports, history, listContents } = createCodesApp();

    history.addCreatedCode('first');
    ports.clock.advanceTime(MS_PER_DAY);
    history.addCreatedCode('second');
    history.addCreatedCode('third');

    expect(listContents()).toEqual(['third', 'second', 'first']);
  });

  it('never writes an authenticator secret to storage', () => {
    const { ports, history } = createCodesApp();
    const setString = jest.spyOn(ports.keyValueStore, 'setString');

    history.addScannedCode(SAMPLE_SCANS.authenticator, 'camera');

    const writtenText = JSON.stringify(setString.mock.calls);
    expect(writtenText).toContain('otpauth://totp/Example:test?issuer=Example');
    expect(writtenText).not.toContain('JBSWY3DPEHPK3PXP');
  });

  it('stores only records that a restore accepts', () => {
    const { history } = createCodesApp();
    Object.values(SAMPLE_SCANS).forEach((code) => history.addScannedCode(code, 'image'));
    history.addCreatedCode('1'.repeat(7089));
    history.addScannedCode({ format: 'code128', content: ' ' }, 'camera');

    const invalidRecords = history
      .listRecords()
      .filter((record) => !codeRecordSchema.isValidSync(record, { strict: true }));

    expect(invalidRecords).toEqual([]);
  });

  it('puts a deleted record back at its index', () => {
    const { history, listContents } = createCodesApp();
    const [, record] = ['a', 'b', 'c'].map(history.addCreatedCode);

    const restoreRecord = history.deleteRecord(record);
    restoreRecord();

    expect(listContents()).toEqual(['c', 'b', 'a']);
  });

  it('can keep the favorites when it is cleared', () => {
    const { history, listContents } = createCodesApp();
    const [record] = ['a', 'b'].map(history.addCreatedCode);
    history.setFavorite(record, true);

    history.clearHistory({ keepsFavorites: true });

    expect(listContents()).toEqual(['a']);
  });

  it('is not read at startup', () => {
    const { ports, history } = createCodesApp();
    history.addCreatedCode('a');
    const getString = jest.spyOn(ports.keyValueStore, 'getString');

    createServices(ports);

    expect(getString.mock.calls.filter(([key]) => key.includes('codeRecords'))).toEqual([]);
  });

  it('groups records by day, then by week, then by month', () => {
    const dates = [
      '2027-01-10',
      '2027-01-09',
      '2027-01-08',
      '2027-01-03',
      '2027-01-02',
      '2026-12-31',
    ];

    const groups = groupRecords(
      dates.map((date) => ({ date })),
      '2027-01-10',
    );

    expect(groups.map(({ period, records }) => [period, records.length])).toEqual([
      ['today', 1],
      ['yesterday', 1],
      ['lastWeek', 2],
      ['2027-01', 1],
      ['2026-12', 1],
    ]);
  });

  it('searches only the favorites when both filters are set', () => {
    const { history } = createCodesApp();
    history.setFavorite(history.addCreatedCode('Doha north'), true);
    history.setFavorite(history.addCreatedCode('Lusail'), true);
    history.addCreatedCode('Doha south');

    const records = filterRecords(history.listRecords(), { isFavoritesOnly: true, query: 'doha' });

    expect(records).toMatchObject([{ content: 'Doha north' }]);
  });

  it.each([
    ['MAJLIS', ['wifi']],
    ['ahlan2027', []],
    ['vcard', []],
    ['الإستقبال مكتب', ['contact']],
    ['٦٢٩١٢', ['product']],
    ['sealine camp', ['location']],
  ])('finds for the query %s the kinds %j', (query, expectedKinds) => {
    const { history } = createCodesApp();
    Object.values(SAMPLE_SCANS).forEach((code) => history.addScannedCode(code, 'camera'));

    const records = filterRecords(history.listRecords(), { isFavoritesOnly: false, query });

    expect(records.map(({ kind }) => kind)).toEqual(expectedKinds);
  });
});

describe('exporting a PNG', () => {
  const listTemporaryFiles = ({ fileSystem }) =>
    fileSystem.listDirectory(`${fileSystem.cacheDirectory}/qr-codes`);

  it('adds the bytes to the photo library and leaves no temporary file', async () => {
    const { ports, codes } = createCodesApp();

    await codes.savePng(PNG_BYTES);

    expect(ports.photoLibrary.photos.at(-1).readPng()).toEqual(PNG_BYTES);
    expect(await listTemporaryFiles(ports)).toEqual([]);
  });

  it('reports a refused permission', async () => {
    const { ports, codes } = createCodesApp({ platform: 'ios' });
    ports.photoSavePermission.dialogResult = 'denied';

    expect(await codes.savePng(PNG_BYTES)).toBe('denied');
  });

  it('keeps only the latest shared file', async () => {
    const { ports, codes } = createCodesApp();

    await codes.sharePng(PNG_BYTES);
    ports.clock.advanceTime(MS_PER_DAY);
    await codes.sharePng(PNG_BYTES);

    expect(await listTemporaryFiles(ports)).toMatchObject([{ name: 'QR-2027-01-11-1520.png' }]);
  });
});

describe('scanImage', () => {
  it('prefers the result of the native decoder', async () => {
    const { ports } = createCodesApp();
    ports.imageScanner.result = SAMPLE_SCANS.product;

    const code = await scanImage(await ports.photoLibrary.pickImage(), ports.imageScanner);

    expect(code).toEqual(SAMPLE_SCANS.product);
  });

  it('uses the JavaScript decoder when the phone has no native one', async () => {
    const { ports } = createCodesApp();
    const missingScanner = { scanImage: () => Promise.reject(new Error('ML Kit is unavailable')) };

    const code = await scanImage(await ports.photoLibrary.pickImage(), missingScanner);

    expect(code).toEqual(SAMPLE_SCANS.link);
  });

  it('deletes the picked copy of an unreadable image', async () => {
    const { ports } = createCodesApp();
    ports.photoLibrary.selectedName = 'damagedFile';

    const scan = scanImage(await ports.photoLibrary.pickImage(), ports.imageScanner);

    await expect(scan).rejects.toThrow();
    expect(ports.photoLibrary.temporaryCopyCount).toBe(0);
  });
});

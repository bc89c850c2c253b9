import type { CodeRecord } from '../../src/features/codes/domain/code-record';
import { parsePayload } from '../../src/features/codes/domain/parse-payload';
import { CODE_RECORDS } from '../../src/features/codes/services/code-history';
import { MS_PER_DAY, MS_PER_MINUTE, getLocalDate } from '../../src/lib/calendar';
import type { ScannedCode } from '../../src/lib/codes';
import { SAMPLE_SCANS } from '../fakes/codes/sample-scans';
import { selectText, type SampleContext } from './sample-context';

const LARGE_RECORD_COUNT = 10_000;
const GENERATED_INTERVAL_MS = 144 * MS_PER_MINUTE;

interface SampleRecord extends ScannedCode, Pick<CodeRecord, 'scanInput' | 'favorite'> {
  ageMs: number;
}

/** Ten codes a day from eight days ago backwards, of mixed kinds. */
export function generateSampleRecords(recordCount: number): SampleRecord[] {
  return Array.from({ length: recordCount }, (_, index) => {
    const codes: ScannedCode[] = [
      { format: 'qr', content: `https://shop${index % 97}.example.com/orders/${index}` },
      { format: 'ean13', content: String(6291000000000 + index) },
      { format: 'qr', content: `فاتورة رقم ${index} من مطعم الدوحة` },
      { format: 'qr', content: `WIFI:T:WPA;S:Office-${index};P:secret-${index};;` },
      {
        format: 'qr',
        content: SAMPLE_SCANS.contact.content.replace('الاستقبال', `الاستقبال ${index}`),
      },
    ];
    return {
      ...(codes[index % codes.length] ?? SAMPLE_SCANS.link),
      scanInput: 'camera',
      favorite: index % 50 === 0,
      ageMs: 8 * MS_PER_DAY + index * GENERATED_INTERVAL_MS,
    };
  });
}

/** Writes `samples`, which are newest first, to the history log. */
export function storeSampleRecords(
  { ports, services }: Pick<SampleContext, 'ports' | 'services'>,
  samples: SampleRecord[],
): void {
  const log = services.database.getLog(CODE_RECORDS);
  services.database.runTransaction(() => {
    for (const { ageMs, ...sample } of samples) {
      const createdAtMs = ports.clock.getNowMs() - ageMs;
      const record: CodeRecord = {
        ...sample,
        id: ports.idGenerator.createId(),
        date: getLocalDate(createdAtMs, ports.clock.getTimeZone()),
        createdAt: new Date(createdAtMs).toISOString(),
        source: sample.scanInput === null ? 'create' : 'scan',
        kind: parsePayload(sample.content, sample.format).kind,
      };
      log.setEntries(record.date, [record, ...log.getEntries(record.date)]);
    }
  });
}

export async function loadSampleCodes(context: SampleContext): Promise<void> {
  const { link, wifi, contact, product, phone } = SAMPLE_SCANS;
  const name = selectText(context, { en: 'Reception Office', ar: 'مكتب الاستقبال' });
  const place = encodeURIComponent(selectText(context, { en: 'Sealine camp', ar: 'مخيم سيلين' }));
  const card = { ...contact, content: contact.content.replace('مكتب الاستقبال', name) };
  const location: ScannedCode = { format: 'qr', content: `geo:24.8575,51.5136?q=${place}` };
  storeSampleRecords(context, [
    { ...link, scanInput: 'camera', favorite: false, ageMs: 0 },
    { ...wifi, scanInput: null, favorite: true, ageMs: 135 * MS_PER_MINUTE },
    { ...card, scanInput: 'image', favorite: true, ageMs: 3 * MS_PER_DAY },
    { ...product, scanInput: 'camera', favorite: false, ageMs: 4 * MS_PER_DAY },
    { ...location, scanInput: null, favorite: false, ageMs: 5 * MS_PER_DAY },
    { ...phone, scanInput: 'camera', favorite: false, ageMs: 6 * MS_PER_DAY },
    ...generateSampleRecords(context.size === 'large' ? LARGE_RECORD_COUNT : 0),
  ]);
}

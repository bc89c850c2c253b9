import { encode as encodePng } from 'fast-png';
import { strToU8, zipSync } from 'fflate';

import { deleteTree, joinPath } from '../../src/lib/files';
import { DOWNLOAD_DIRECTORY } from '../fakes/fake-file-system';
import { selectText, type SampleContext } from './sample-context';

const SAMPLE_ARCHIVE_PASSWORD = 'doha2027';
const LARGE_ENTRY_COUNT = 20_000;
const PHOTO_SIZE = { width: 240, height: 180 };

/** A sunset over two dunes. */
function drawPhoto(): Uint8Array {
  const { width, height } = PHOTO_SIZE;
  function getColor(x: number, y: number): number[] {
    if (y > 140 + 12 * Math.sin(x / 45 + 2)) {
      return [150, 84, 48];
    }
    if (y > 118 + 9 * Math.sin(x / 38)) {
      return [201, 128, 70];
    }
    return Math.hypot(x - 160, y - 92) < 22 ? [255, 236, 186] : [150 + y * 0.8, 70 + y, 96];
  }
  const data = new Uint8Array(width * height * 3);
  for (let index = 0; index < width * height; index += 1) {
    data.set(getColor(index % width, Math.floor(index / width)), index * 3);
  }
  return encodePng({ width, height, data, channels: 3 });
}

async function createProtectedArchive(context: SampleContext): Promise<void> {
  const { fileSystem } = context.ports;
  const sourceDirectory = joinPath(fileSystem.cacheDirectory, 'sample-archive');
  const putFile = (en: string, ar: string, contents: string | Uint8Array, sizeBytes?: number) =>
    fileSystem.putFile(joinPath(sourceDirectory, selectText(context, { en, ar })), contents, {
      sizeBytes,
    });
  putFile('Passports/Photo page.pdf', 'الجوازات/صفحة البيانات.pdf', '%PDF-1.7', 41_000);
  putFile('Passports/Residence permit.pdf', 'الجوازات/الإقامة.pdf', '%PDF-1.7', 38_000);
  putFile('Passports/Visa.pdf', 'الجوازات/التأشيرة.pdf', '%PDF-1.7', 39_000);
  putFile('Birth certificate.pdf', 'شهادة الميلاد.pdf', '%PDF-1.7', 18_000);
  putFile('Family photo.png', 'صورة العائلة.png', drawPhoto());
  const notes = selectText(context, {
    en: 'Renewals for 2027\n\nPassport: 14 March\nID card: 2 June\n\nBring two photos and the old card.\n',
    ar: 'تجديدات 2027\n\nجواز السفر: 14 مارس\nالبطاقة الشخصية: 2 يونيو\n\nأحضر صورتين والبطاقة القديمة.\n',
  });
  putFile('Notes.txt', 'ملاحظات.txt', notes);
  await context.services.archives.createZip({
    sources: await fileSystem.listDirectory(sourceDirectory),
    outputDirectory: DOWNLOAD_DIRECTORY,
    fileName: 'Family papers.zip',
    password: SAMPLE_ARCHIVE_PASSWORD,
  });
  await deleteTree(fileSystem, sourceDirectory);
}

/** Has an entry that leaves its directory, and the name تقرير.txt in code page 720. */
function createOldArchive(): Uint8Array {
  const bytes = zipSync({
    '#####.txt': strToU8('2019'),
    'Minutes of the annual general meeting of the owners association, final signed copy.txt':
      strToU8('Agreed.'),
    '../startup.sh': strToU8('exit'),
  });
  const cp720Name = [0xa2, 0xe7, 0xa9, 0xef, 0xa9];
  for (let offset = 0; offset < bytes.length; offset += 1) {
    if (cp720Name.every((_, index) => bytes[offset + index] === '#'.charCodeAt(0))) {
      bytes.set(cp720Name, offset);
    }
  }
  return bytes;
}

export async function loadSampleArchives(context: SampleContext): Promise<void> {
  const putDownload = (name: string, bytes: Uint8Array) =>
    context.ports.fileSystem.putFile(joinPath(DOWNLOAD_DIRECTORY, name), bytes);
  putDownload('Old office files.zip', createOldArchive());
  if (context.size === 'large') {
    const names = Array.from({ length: LARGE_ENTRY_COUNT }, (_, index) => `Log ${index + 1}.txt`);
    const files = Object.fromEntries(names.map((name) => [name, strToU8(name)]));
    putDownload('Logs.zip', zipSync(files, { level: 0 }));
  }
  await createProtectedArchive(context);
}

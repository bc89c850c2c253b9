import { PRIMARY_VOLUME_PATH } from '../fakes/fake-file-system';
import { selectText, type SampleContext } from './sample-context';

const DAY_MS = 24 * 60 * 60 * 1000;
const SD_CARD_PATH = '/storage/3A41-9F2C';
const SKY_COLORS = ['#F6CF82', '#84C9FE', '#EFA6B2', '#BDB7FE'];

/** A drawing of dunes, which stands for the thumbnail that Android makes of a photo. */
function createThumbnailUri(index: number): string {
  const sky = `<rect width="40" height="40" fill="${SKY_COLORS[index % SKY_COLORS.length]}"/>`;
  const sun = `<circle cx="${10 + (index % 3) * 10}" cy="13" r="5" fill="#FFF8F0"/>`;
  const dunes =
    '<path d="M0 28Q14 18 40 30V40H0Z" fill="#D19B6B"/><path d="M0 38Q26 24 40 31V40H0Z" fill="#A77140"/>';
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 40 40">${sky}${sun}${dunes}</svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}

function createSampleWriter({ ports }: SampleContext) {
  const { clock, fileSystem, sharedStorage } = ports;
  const getPath = (relativePath: string) => `${PRIMARY_VOLUME_PATH}/${relativePath}`;
  const getTime = (ageDays: number) => ({
    modifiedAtMs: clock.getNowMs() - (ageDays + 0.05) * DAY_MS,
  });

  /** Files with equal `sizeBytes` and `contents` are duplicates. */
  function putFile(
    relativePath: string,
    sizeBytes: number,
    ageDays: number,
    contents = relativePath,
  ) {
    fileSystem.putFile(getPath(relativePath), contents, { sizeBytes, ...getTime(ageDays) });
  }

  return {
    putFile,
    putDirectory: (relativePath: string, ageDays: number) =>
      fileSystem.putDirectory(getPath(relativePath), getTime(ageDays)),
    putPhotos(directory: string, photoCount: number, ageDays: number) {
      for (let index = 0; index < photoCount; index += 1) {
        const relativePath = `${directory}/IMG_${1000 + index}.jpg`;
        putFile(
          relativePath,
          2_100_000 + ((index * 379_123) % 2_000_000),
          ageDays + (index % 90) / 3,
        );
        sharedStorage.thumbnailUriByPath.set(getPath(relativePath), createThumbnailUri(index));
      }
    },
  };
}

export async function loadSampleFiles(context: SampleContext): Promise<void> {
  const { allFilesPermission, fileSystem } = context.ports;
  const { putFile, putDirectory, putPhotos } = createSampleWriter(context);
  const getDocumentPath = (en: string, ar: string) =>
    `Documents/${selectText(context, { en, ar })}`;
  allFilesPermission.status = 'granted';
  fileSystem.addVolume(SD_CARD_PATH, { totalBytes: 64e9, freeBytes: 51e9 });
  fileSystem.putDirectory(`${SD_CARD_PATH}/Videos`);

  const school = getDocumentPath('School', 'المدرسة');
  const umrah = getDocumentPath('Umrah 2026', 'عمرة 2026');
  for (let index = 1; index <= 14; index += 1) {
    const name = selectText(context, { en: `Worksheet ${index}.pdf`, ar: `ورقة عمل ${index}.pdf` });
    putFile(`${school}/${name}`, 180_000 + index * 7_000, 3 + index);
  }
  putPhotos(umrah, 38, 20);
  putDirectory(school, 3);
  putDirectory(umrah, 20);
  putFile(getDocumentPath('Tenancy contract.pdf', 'عقد الإيجار.pdf'), 2_400_000, 0);
  putFile(getDocumentPath('Istimara front.jpg', 'وجه الاستمارة.jpg'), 3_100_000, 1);
  putFile(getDocumentPath('Car insurance.pdf', 'تأمين السيارة.pdf'), 1_400_000, 4);
  putFile(getDocumentPath('Ramadan budget.xlsx', 'ميزانية رمضان.xlsx'), 86_000, 6);

  putPhotos('DCIM/Camera', context.size === 'large' ? 20_000 : 24, 1);
  putFile('DCIM/Camera/VID_0412.mp4', 400e6, 40, 'video 412');
  putFile('Download/VID_0412 (1).mp4', 400e6, 12, 'video 412');
  putFile('Download/old-phone.img', 1_200e6, 200);
  putFile('Movies/Sealine-camp.mp4', 940e6, 35);
  putDirectory('Music', 90);
  for (let index = 0; index < 311; index += 1) {
    putFile(`Pictures/.thumbnails/${4000 + index}.jpg`, 48_000, 30);
  }
  putFile('Download/lecture.mp4.crdownload', 785e6, 9);
}

import type { ArabicCatalog } from '../../../i18n';
import type { en } from './en';

export const ar: ArabicCatalog<typeof en> = {
  names: {
    default: 'الافتراضية',
    pearl: 'لؤلؤة',
    oasis: 'واحة',
    dune: 'كثبان',
    oud: 'عود',
    lantern: 'فانوس',
    sunrise: 'شروق',
    beacon: 'منارة',
    silent: 'صامت',
  },
  descriptions: {
    default: 'صوت الإشعارات في هاتفك',
    pearl: 'رنّة قصيرة صافية',
    oasis: 'قطرات خفيفة متتابعة',
    dune: 'نقرات خشبية دافئة',
    oud: 'عزف قصير على الأوتار',
    lantern: 'رنّتان هادئتان',
    sunrise: 'نغمة ناعمة متصاعدة',
    beacon: 'نبضات سريعة لا تفوتك',
    silent: 'بلا صوت',
  },
  previewFailed: 'تعذّر تشغيلها. اضغط للمحاولة مجددًا.',
};

import type { ArabicCatalog } from '../../../i18n';
import type { en } from './en';

export const ar: ArabicCatalog<typeof en> = {
  snooze: 'مدة الغفوة',
  snoozeMinutes: 'الدقائق',
  hijri: {
    title: 'التاريخ الهجري',
    unadjusted: 'أم القرى',
    today: 'اليوم {{date}}',
    ahead_zero: 'تقديم {{count}} يوم',
    ahead_one: 'تقديم يوم',
    ahead_two: 'تقديم يومين',
    ahead_few: 'تقديم {{count}} أيام',
    ahead_many: 'تقديم {{count}} يومًا',
    ahead_other: 'تقديم {{count}} يوم',
    behind_zero: 'تأخير {{count}} يوم',
    behind_one: 'تأخير يوم',
    behind_two: 'تأخير يومين',
    behind_few: 'تأخير {{count}} أيام',
    behind_many: 'تأخير {{count}} يومًا',
    behind_other: 'تأخير {{count}} يوم',
  },
  appearance: 'العرض',
  language: 'اللغة',
  theme: 'المظهر',
  themes: { system: 'حسب الهاتف', light: 'فاتح', dark: 'داكن' },
  promise: 'بلا حساب ولا إعلانات ولا تتبّع.',
  quarantine: {
    title_zero: 'لا عناصر تالفة',
    title_one: 'تعذّرت قراءة عنصر محفوظ',
    title_two: 'تعذّرت قراءة عنصرين محفوظين',
    title_few: 'تعذّرت قراءة {{count}} عناصر محفوظة',
    title_many: 'تعذّرت قراءة {{count}} عنصرًا محفوظًا',
    title_other: 'تعذّرت قراءة {{count}} عنصر محفوظ',
    message: 'بقية بياناتك سليمة. استعد نسخة احتياطية لاسترجاع ما فُقد.',
  },
  about: {
    title: 'عن التطبيق والخصوصية',
    version: 'الإصدار {{version}}',
    privacyTitle: 'الخصوصية',
    privacy: {
      storage: {
        title: 'بياناتك تبقى على هذا الهاتف',
        text: 'لا تُرفع أبدًا، ولا تدخل في النسخ الاحتياطي السحابي.',
      },
      tracking: { title: 'بلا حساب أو تتبّع', text: 'لا إعلانات ولا تحليلات.' },
      network: {
        title: 'الإنترنت للأسعار فقط',
        text: 'ينزّل التطبيق أسعار العملات والمعادن العامة، ولا يرسل أي شيء عنك.',
      },
      permissions: {
        title: 'الأذونات عند الحاجة',
        text: 'يُطلب كل إذن عند أول استخدام للميزة التي تحتاجه.',
      },
    },
    creditsTitle: 'المصادر',
    credits: {
      cities: { title: 'إحداثيات المدن', text: 'من GeoNames ‏(geonames.org)، بترخيص CC BY 4.0.' },
      prayer: {
        title: 'المواقيت والتاريخ الهجري',
        text: 'تُحسب على هذا الهاتف بمكتبة Adhan من Batoul Apps وتقويم أم القرى.',
      },
      rates: { title: 'الأسعار', text: 'من Frankfurter وGold API وExchange API.' },
      design: {
        title: 'الخط والأيقونات',
        text: 'خط IBM Plex Sans Arabic بترخيص SIL OFL، وأيقونات Lucide بترخيص ISC.',
      },
    },
  },
};

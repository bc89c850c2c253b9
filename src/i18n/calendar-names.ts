import type { Language } from './catalog';

type NameKind = 'month' | 'shortMonth' | 'hijriMonth' | 'weekday' | 'shortWeekday' | 'bareWeekday';

const ARABIC_MONTHS = 'يناير,فبراير,مارس,أبريل,مايو,يونيو,يوليو,أغسطس,سبتمبر,أكتوبر,نوفمبر,ديسمبر';
const ARABIC_WEEKDAYS = 'الأحد,الاثنين,الثلاثاء,الأربعاء,الخميس,الجمعة,السبت';
const ENGLISH_SHORT_WEEKDAYS = 'Sun,Mon,Tue,Wed,Thu,Fri,Sat';

/**
 * Bundled because `Intl.DateTimeFormat` is slow on Hermes and ignores the numbering system on iOS.
 * Months start at index 0, and weekdays on Sunday. `bareWeekday` has no Arabic definite article.
 */
export const CALENDAR_NAMES: Record<Language, Record<NameKind, string[]>> = {
  en: {
    month:
      'January,February,March,April,May,June,July,August,September,October,November,December'.split(
        ',',
      ),
    shortMonth: 'Jan,Feb,Mar,Apr,May,Jun,Jul,Aug,Sep,Oct,Nov,Dec'.split(','),
    hijriMonth:
      'Muharram,Safar,Rabi’ I,Rabi’ II,Jumada I,Jumada II,Rajab,Sha’ban,Ramadan,Shawwal,Dhu’l-Qa’dah,Dhu’l-Hijjah'.split(
        ',',
      ),
    weekday: 'Sunday,Monday,Tuesday,Wednesday,Thursday,Friday,Saturday'.split(','),
    shortWeekday: ENGLISH_SHORT_WEEKDAYS.split(','),
    bareWeekday: ENGLISH_SHORT_WEEKDAYS.split(','),
  },
  ar: {
    month: ARABIC_MONTHS.split(','),
    shortMonth: ARABIC_MONTHS.split(','),
    hijriMonth:
      'محرم,صفر,ربيع الأول,ربيع الآخر,جمادى الأولى,جمادى الآخرة,رجب,شعبان,رمضان,شوال,ذو القعدة,ذو الحجة'.split(
        ',',
      ),
    weekday: ARABIC_WEEKDAYS.split(','),
    shortWeekday: ARABIC_WEEKDAYS.split(','),
    bareWeekday: 'أحد,اثنين,ثلاثاء,أربعاء,خميس,جمعة,سبت'.split(','),
  },
};

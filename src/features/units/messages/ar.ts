import type { ArabicCatalog } from '../../../i18n';
import type { en } from './en';
import { names, symbols } from './unit-names-ar';

export const ar: ArabicCatalog<typeof en> = {
  title: 'محوّل الوحدات',
  category: 'نوع التحويل',
  otherUnits: 'ويساوي أيضًا',
  belowAbsoluteZero: 'هذه الدرجة أقل من الصفر المطلق',
  categories: {
    length: 'الطول',
    area: 'المساحة',
    volume: 'الحجم',
    weight: 'الوزن',
    temperature: 'الحرارة',
    speed: 'السرعة',
    time: 'الوقت',
    data: 'البيانات',
    energy: 'الطاقة',
    pressure: 'الضغط',
    fuelEconomy: 'استهلاك الوقود',
    angle: 'الزاوية',
    power: 'القدرة',
  },
  tile: {
    label: 'الوحدات',
    pair: '\u200f{{from}} إلى {{to}}',
    lastUsed: 'آخر استخدام',
    unusedValue: 'حوّل',
    unusedDetail: 'الطول والوزن وغيرهما',
  },
  names,
  symbols,
};

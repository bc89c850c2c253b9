import type { ArabicCatalog } from '../../../i18n';
import type { en } from './en';

export const ar: ArabicCatalog<typeof en> = {
  doneAction: 'تم',
  snoozeAction_zero: 'غفوة {{count}} دقيقة',
  snoozeAction_one: 'غفوة دقيقة',
  snoozeAction_two: 'غفوة دقيقتين',
  snoozeAction_few: 'غفوة {{count}} دقائق',
  snoozeAction_many: 'غفوة {{count}} دقيقة',
  snoozeAction_other: 'غفوة {{count}} دقيقة',
  pauseAll: 'إيقاف الكل',
  resume: 'استئناف',
  paused: {
    title: 'جميع التذكيرات متوقفة مؤقتًا',
    message: 'لن يصلك أي تنبيه حتى تستأنفها.',
  },
  denied: {
    title: 'الإشعارات غير مفعّلة',
    message: 'اسمح بها لتصلك التذكيرات.',
  },
  failed: {
    title: 'لم تُجدول بعض التنبيهات',
    message: 'لم يقبلها الهاتف.',
  },
  permission: {
    title: 'لتصلك تذكيراتك في وقتها',
    message: 'تصلك التنبيهات إشعاراتٍ تُنشأ على هذا الهاتف.',
  },
};

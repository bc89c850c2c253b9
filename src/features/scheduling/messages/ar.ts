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
  snooze: {
    title: 'غفوة',
    more: 'خيارات أخرى للغفوة',
    duration: 'لمدة {{duration}}',
    afterPrayer: 'بعد صلاة {{prayer}}',
  },
  pauseAll: 'إيقاف الكل',
  resume: 'استئناف',
  paused: {
    title: 'جميع التذكيرات متوقفة مؤقتًا',
    message: 'لن يصلك أي تنبيه حتى تستأنفها.',
    timedMessage: 'تُستأنف تلقائيًا: {{end}}',
    setEnd: 'تحديد المدة',
    changeEnd: 'تغيير',
  },
  pauseEnd: {
    title: 'استئناف التذكيرات',
    rowTitle: 'موعد الاستئناف',
    inOneHour: 'بعد ساعة',
    tomorrow: 'غدًا',
    onDate: 'في تاريخ محدد',
    manually: 'عندما أختار',
  },
  followUp: {
    title: 'التكرار حتى الإنجاز',
    off: 'متوقف',
    interval: 'كل {{duration}}',
    limit: 'حتى {{repeatCount}} مرات خلال {{duration}}',
    iosHint: 'على iPhone يُجهَّز التكرار لبضعة تنبيهات قادمة كلما فتحت التطبيق.',
  },
  denied: {
    title: 'الإشعارات غير مفعّلة',
    message: 'اسمح بها لتصلك التذكيرات.',
  },
  channelBlocked: {
    title: 'بعض التذكيرات محظورة',
    message: 'إشعاراتها معطّلة في إعدادات الهاتف.',
  },
  failed: {
    title: 'لم تُجدول بعض التنبيهات',
    message: 'لم يقبلها الهاتف.',
  },
  inexact: {
    title: 'قد تتأخر التنبيهات',
    message: 'التوقيت الدقيق غير مفعّل لهذا التطبيق.',
  },
  fullScreenOff: {
    title: 'تنبيهات ملء الشاشة غير مفعّلة',
    message: 'سيصلك هذا التذكير إشعارًا.',
  },
  timeSensitiveOff: {
    title: 'التنبيهات العاجلة غير مفعّلة',
    message: 'قد يحجب وضع التركيز هذا التذكير.',
  },
  timeSensitiveHint: 'على iPhone يصلك إشعارًا عاجلًا يتجاوز وضع التركيز.',
  channel: {
    normal: 'التذكيرات',
    important: 'تذكيرات ملء الشاشة',
    noVibration: 'بلا اهتزاز',
  },
  notice: {
    title: 'افتح التطبيق لتستمر تذكيراتك',
    body: 'يحتفظ iPhone بعدد محدود من التنبيهات، وفتح التطبيق يجدول ما بعدها.',
  },
  test: {
    title: 'تذكير تجريبي',
    body: 'كل شيء يعمل. هكذا ستصلك تذكيراتك.',
  },
  permission: {
    title: 'لتصلك تذكيراتك في وقتها',
    message: 'تصلك التنبيهات إشعاراتٍ تُنشأ على هذا الهاتف.',
  },
};

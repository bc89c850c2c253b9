import type { ArabicCatalog } from '../../../i18n';
import type { en } from './en';

export const ar: ArabicCatalog<typeof en> = {
  title: 'القادمة',
  addReminder: 'إضافة تذكير',
  empty: { headline: 'لا تذكيرات قادمة', description: 'اضغط + لإضافة تذكير.' },
  paused: { headline: 'جميع التذكيرات متوقفة مؤقتًا', description: 'افتح التطبيق لاستئنافها.' },
  pausedUntil: 'حتى {{date}}، {{time}}',
  outdated: { headline: 'لديك تذكيرات أخرى', description: 'افتح التطبيق لتحديث القائمة.' },
};

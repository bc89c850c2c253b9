import { ALL_WEEKDAYS, type LocalDate } from '../../../lib/calendar/index.ts';
import type { AlertRule } from './alert.ts';

export const TEMPLATE_IDS = ['adhkar', 'bill', 'medicine'] as const;
export type TemplateId = (typeof TEMPLATE_IDS)[number];

export function createTemplate(
  templateId: TemplateId,
  today: LocalDate,
): { categoryId: string; rule: AlertRule } {
  switch (templateId) {
    case 'adhkar':
      return {
        categoryId: 'worship',
        rule: {
          mode: 'prayer',
          prayer: 'maghrib',
          relation: 'before',
          offsetMin: 15,
          days: ALL_WEEKDAYS,
        },
      };
    case 'bill':
      return {
        categoryId: 'home',
        rule: { mode: 'time', repeat: 'monthly', startAt: `${today}T09:00` },
      };
    case 'medicine':
      return {
        categoryId: 'health',
        rule: { mode: 'time', repeat: 'daily', startAt: `${today}T20:00` },
      };
  }
}

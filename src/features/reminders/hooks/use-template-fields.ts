import { useTranslation } from 'react-i18next';

import type { LocalDate } from '../../../lib/calendar';
import { useCurrentTime, useFormatter } from '../../../ui/hooks';
import type { TaskDraft } from '../domain/task';
import {
  createExpiryRules,
  createTemplate,
  type DocumentId,
  type TemplateId,
} from '../domain/templates';

/** Returns functions that give the task fields of a template, in the app's language. */
export function useTemplateFields() {
  const { t } = useTranslation('reminders');
  const formatter = useFormatter();
  const currentTime = useCurrentTime();
  return {
    getTemplateFields(templateId: TemplateId): Partial<TaskDraft> {
      const { categoryId, rule } = createTemplate(templateId, currentTime.today);
      return { title: t(`templates.${templateId}`), categoryId, alerts: [{ id: null, rule }] };
    },
    getExpiryFields: (documentId: DocumentId, expiryDate: LocalDate): Partial<TaskDraft> => ({
      title: t(`expiry.documents.${documentId}`),
      notes: t('expiry.notes', {
        date: formatter.formatDate(expiryDate, { hasLongMonth: true, hasYear: true }),
      }),
      alerts: createExpiryRules(expiryDate, currentTime).map((rule) => ({ id: null, rule })),
    }),
  };
}

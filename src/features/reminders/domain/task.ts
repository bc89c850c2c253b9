import { boolean, mixed, number, object, string, type InferType } from 'yup';

import { instantSchema } from '../../../lib/calendar/schemas.ts';
import type { AlertRule } from './alert.ts';
import { GENERAL_CATEGORY_ID } from './category.ts';

export const MAX_TITLE_LENGTH = 200;
export const MAX_NOTES_LENGTH = 2000;
export const FOLLOW_UP_INTERVALS_MIN = [5, 15, 30];

const taskFieldsSchema = object({
  title: string().trim().required().max(MAX_TITLE_LENGTH),
  notes: string().defined().max(MAX_NOTES_LENGTH),
  categoryId: string().required(),
  important: boolean().required(),
  tone: string().required(),
  vibrate: boolean().required(),
  /** The minutes between follow-ups. When null or absent, each occurrence alerts once. */
  followUpMin: number().oneOf(FOLLOW_UP_INTERVALS_MIN).nullable(),
});

export const taskSchema = taskFieldsSchema.shape({
  id: string().required(),
  enabled: boolean().required(),
  createdAt: instantSchema,
});

export type Task = InferType<typeof taskSchema>;

export interface AlertDraft {
  /** Null until the alert is first saved. */
  id: string | null;
  rule: AlertRule;
}

/** A task and its alerts as the editor holds them. */
export const taskDraftSchema = taskFieldsSchema.shape({ alerts: mixed<AlertDraft[]>().required() });

export type TaskDraft = InferType<typeof taskDraftSchema>;

export const EMPTY_TASK_DRAFT: TaskDraft = {
  title: '',
  notes: '',
  categoryId: GENERAL_CATEGORY_ID,
  important: false,
  tone: 'default',
  vibrate: true,
  followUpMin: null,
  alerts: [],
};

export function getTaskRoute(taskId: string): string {
  return `/reminder/${encodeURIComponent(taskId)}`;
}

import { string, type InferType } from 'yup';

import {
  clampNumber,
  formatDecimal,
  parseDecimal,
  parseIntegerInRange,
} from '../../../lib/numbers/index.ts';
import {
  DEFAULT_WATER_SETTINGS,
  GOAL_ML_RANGE,
  waterSettingsSchema,
  type WaterSettings,
} from './water.ts';

const GOAL_STEP_ML = 100;

/** The settings as the editor holds them, with the goal as typed. */
export const waterFormSchema = waterSettingsSchema.omit(['goalMl']).shape({
  goalText: string()
    .defined()
    .test((text) => parseIntegerInRange(text, GOAL_ML_RANGE) !== null),
});

export type WaterForm = InferType<typeof waterFormSchema>;

export function toWaterForm({ goalMl, ...fields }: WaterSettings): WaterForm {
  return { ...fields, goalText: formatDecimal(goalMl) };
}

/** `form` must have passed `waterFormSchema`. */
export function toWaterSettings({ goalText, ...fields }: WaterForm): WaterSettings {
  return waterSettingsSchema.validateSync({ ...fields, goalMl: parseDecimal(goalText) });
}

/** Returns the next multiple of the step above or below `goalText`, within the allowed range. */
export function stepGoalText(goalText: string, direction: 'up' | 'down'): string {
  const stepCount = (parseDecimal(goalText) ?? DEFAULT_WATER_SETTINGS.goalMl) / GOAL_STEP_ML;
  const newStepCount = direction === 'up' ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1;
  return formatDecimal(
    clampNumber(newStepCount * GOAL_STEP_ML, GOAL_ML_RANGE.min, GOAL_ML_RANGE.max),
  );
}

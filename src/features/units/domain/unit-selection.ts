import { array, object, string } from 'yup';

import { UNIT_CATEGORIES, listUnitIds, type UnitCategory, type UnitId } from './units.ts';

export interface UnitPair {
  category: UnitCategory;
  fromUnitId: UnitId;
  toUnitId: UnitId;
}

/** The last pair of each category that was used, most recent first. */
export interface UnitSelection {
  recentPairs: UnitPair[];
}

const unitIdSchema = string<UnitId>()
  .required()
  .test('category', '${path} must be a unit of its category', (unitId, { parent }) => {
    const category = UNIT_CATEGORIES.find((candidate) => candidate === parent.category);
    return category !== undefined && listUnitIds(category).includes(unitId);
  });

export const unitSelectionSchema = object({
  recentPairs: array(
    object({
      category: string().required().oneOf(UNIT_CATEGORIES),
      fromUnitId: unitIdSchema,
      toUnitId: unitIdSchema,
    }),
  ).required(),
});

/** Returns the last pair of `category`, which defaults to the last category used. */
export function getUnitPair(
  { recentPairs }: UnitSelection,
  category: UnitCategory = recentPairs[0]?.category ?? 'length',
): UnitPair {
  const [fromUnitId, toUnitId] = listUnitIds(category) as [UnitId, UnitId];
  const recentPair = recentPairs.find((pair) => pair.category === category);
  return recentPair ?? { category, fromUnitId, toUnitId };
}

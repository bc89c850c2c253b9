import { number, object, string, type InferType } from 'yup';

/** Names of theme tints. */
export const CATEGORY_COLORS = [
  'metals',
  'habits',
  'codes',
  'units',
  'water',
  'zakat',
  'deviceInfo',
] as const;
export const GENERAL_CATEGORY_ID = 'general';
export const MAX_CATEGORY_NAME_LENGTH = 40;

export const categorySchema = object({
  id: string().required(),
  /** Empty for a built-in category that has not been renamed, whose name follows the language. */
  name: string().defined().max(MAX_CATEGORY_NAME_LENGTH),
  color: string().required().oneOf(CATEGORY_COLORS),
  order: number().required().integer(),
});

export type Category = InferType<typeof categorySchema>;
export type CategoryColor = Category['color'];

export const BUILT_IN_CATEGORIES = [
  { id: 'home', name: '', color: 'metals', order: 0 },
  { id: 'worship', name: '', color: 'zakat', order: 1 },
  { id: 'health', name: '', color: 'water', order: 2 },
  { id: 'family', name: '', color: 'units', order: 3 },
  { id: GENERAL_CATEGORY_ID, name: '', color: 'deviceInfo', order: 4 },
] as const satisfies Category[];

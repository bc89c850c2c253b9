export const LANGUAGES = ['en', 'ar'] as const;
export type Language = (typeof LANGUAGES)[number];

type ArabicPluralCategory = 'zero' | 'one' | 'two' | 'few' | 'many' | 'other';

type ArabicKey<Key> = Key extends `${infer Stem}_other` ? `${Stem}_${ArabicPluralCategory}` : Key;

/** Requires every key of the English catalog, and all six plural forms of each `_other` key. */
export type ArabicCatalog<English> = {
  [Key in keyof English as ArabicKey<Key>]: English[Key] extends string
    ? string
    : ArabicCatalog<English[Key]>;
};

/** One i18next namespace in both languages. */
export type Messages = Record<Language, object>;

export const en = { names: { default: 'Default', silent: 'Silent' } } as const;

export const en = { money: 'Money', everyday: 'Everyday', codes: 'Codes', phone: 'Phone' } as const;

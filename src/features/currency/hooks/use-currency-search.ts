import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../../ui/hooks';
import { searchCurrencies } from '../domain/currencies';

/** Returns the props that make a `SearchSheet` a picker of the currencies in `codes`. */
export function useCurrencySearch(codes: readonly string[]) {
  const { t } = useTranslation('currency');
  const { language } = useFormatter();
  return {
    searchLabel: t('search'),
    listSections: (query: string) =>
      searchCurrencies(codes, query).map(({ id, currencies }) => ({
        id,
        header: { title: t(`groups.${id}`) },
        items: currencies.map(({ code, name }) => ({
          value: code,
          label: name[language],
          detail: code,
        })),
      })),
  };
}

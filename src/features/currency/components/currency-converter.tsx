import Star from 'lucide-react-native/icons/star';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Column,
  Footnote,
  Icon,
  ListGroup,
  ListRow,
  useFormatter,
  useObservableValue,
  useTrySave,
} from '../../../ui';
import { ConversionPanel, NO_RESULT_TEXT } from '../../../ui/conversion';
import { VALUE_ROW_CODE_WIDTH, ValueRow } from '../../../ui/lists/value-row';
import { SearchSheet } from '../../../ui/overlays/search-sheet';
import { formatCurrencyAmount, getCurrency } from '../domain/currencies';
import { convertCurrency, type Rates } from '../domain/rates';
import { useCurrencySearch } from '../hooks/use-currency-search';
import { useCurrencyService } from '../hooks/use-currency-service';

interface CurrencyConverterProps {
  rates: Rates;
  entry: string;
  amount: number | null;
  /** Shown between the result and the favorites. */
  status: ReactNode;
}

export function CurrencyConverter({ rates, entry, amount, status }: CurrencyConverterProps) {
  const { t } = useTranslation(['currency', 'common']);
  const { language } = useFormatter();
  const currency = useCurrencyService();
  const trySave = useTrySave();
  const { fromCode, toCode, favoriteCodes } = useObservableValue(currency.selection);
  const [openPicker, setOpenPicker] = useState<'from' | 'to' | 'favorites' | null>(null);
  const searchProps = useCurrencySearch([...new Set([...Object.keys(rates), ...favoriteCodes])]);
  const codeWithoutRate = [fromCode, toCode].find((code) => rates[code] === undefined);
  const otherCodes = favoriteCodes.filter((code) => code !== fromCode && code !== toCode);

  function formatConversion(code: string): string | null {
    const result =
      amount === null ? null : convertCurrency(amount, { fromCode, toCode: code, rates });
    return result === null ? null : formatCurrencyAmount(result, code);
  }

  const selectCurrency = (side: 'from' | 'to', code: string) =>
    trySave(() => currency.selectCurrency(side, code));
  const describeChoice = (side: 'from' | 'to', code: string) => ({
    title: code,
    detail: getCurrency(code).name[language],
    onPress: () => setOpenPicker(side),
  });

  return (
    <>
      <ConversionPanel
        tint="currency"
        from={describeChoice('from', fromCode)}
        to={describeChoice('to', toCode)}
        entry={entry}
        resultText={formatConversion(toCode)}
        onSwap={() => selectCurrency('from', toCode)}
      />
      {codeWithoutRate !== undefined && <Banner title={t('noRate', { code: codeWithoutRate })} />}
      {status}
      <ListGroup>
        {otherCodes.map((code) => (
          <ValueRow
            key={code}
            code={code}
            tint="currency"
            title={getCurrency(code).name[language]}
            amountText={formatConversion(code) ?? NO_RESULT_TEXT}
            onPress={() => selectCurrency('to', code)}
          />
        ))}
        <ListRow
          leading={
            <Column style={{ minWidth: VALUE_ROW_CODE_WIDTH }}>
              <Icon icon={Star} tint="accent" />
            </Column>
          }
          tint="accent"
          title={t('editFavorites')}
          onPress={() => setOpenPicker('favorites')}
        />
      </ListGroup>
      <Footnote>{t('disclaimer')}</Footnote>
      {openPicker === 'favorites' && (
        <SearchSheet
          {...searchProps}
          isMultiple
          title={t('favorites')}
          selectedValues={favoriteCodes}
          onSelect={(code) => trySave(() => currency.toggleFavorite(code))}
          onClose={() => setOpenPicker(null)}
        />
      )}
      {(openPicker === 'from' || openPicker === 'to') && (
        <SearchSheet
          {...searchProps}
          title={t(`common:conversion.${openPicker}`)}
          selectedValues={[openPicker === 'from' ? fromCode : toCode]}
          onSelect={(code) => selectCurrency(openPicker, code)}
          onClose={() => setOpenPicker(null)}
        />
      )}
    </>
  );
}

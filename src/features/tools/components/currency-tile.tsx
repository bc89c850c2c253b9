import Banknote from 'lucide-react-native/icons/banknote';
import { useTranslation } from 'react-i18next';

import { useFormatter, useObservableValue } from '../../../ui';
import {
  convertCurrency,
  formatCurrencyAmount,
  getCurrency,
  useCurrencyService,
} from '../../currency';
import { ValueTile } from './tool-tiles';

export function CurrencyTile() {
  const { t } = useTranslation('currency');
  const { language } = useFormatter();
  const currency = useCurrencyService();
  const rates = useObservableValue(currency.rateCache)?.rates ?? {};
  const { fromCode, toCode } = useObservableValue(currency.selection);
  const rate = convertCurrency(1, { fromCode, toCode, rates });
  const unit = toCode === 'QAR' ? t('qar') : toCode;
  const texts =
    rate === null
      ? { value: t('tile.unusedValue'), detail: t('tile.unusedDetail') }
      : {
          value: `${formatCurrencyAmount(rate, toCode)} ${unit}`,
          detail: t('tile.perUnit', { name: getCurrency(fromCode).name[language] }),
        };
  return (
    <ValueTile
      icon={Banknote}
      tint="currency"
      route="/currency"
      label={t('tile.label')}
      {...texts}
    />
  );
}

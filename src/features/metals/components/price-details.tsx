import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDecimal } from '../../../lib/numbers';
import { Footnote, ListGroup, Section } from '../../../ui';
import { ValueRow } from '../../../ui/lists/value-row';
import { formatCurrencyAmount } from '../../currency';
import { NISAB_GRAMS, type Karat, type MetalPrice } from '../domain/metal-price';
import { KaratCards } from './karat-cards';
import { PriceHeadline } from './price-headline';

export function PriceDetails({ price }: { price: MetalPrice }) {
  const { t } = useTranslation(['metals', 'currency']);
  const [karat, setKarat] = useState<Karat>('k24');

  const renderNisabRow = (metal: 'gold' | 'silver', qarPerGram: number) => (
    <ValueRow
      title={t(`nisab.${metal}`)}
      subtitle={t(`nisabWeight.${metal}`, { grams: NISAB_GRAMS[metal] })}
      amountText={formatDecimal(NISAB_GRAMS[metal] * qarPerGram)}
      unit={t('currency:qar')}
    />
  );

  return (
    <>
      <PriceHeadline price={price} karat={karat} />
      <KaratCards qarPerGram={price.goldQarPerGram} selectedKarat={karat} onSelect={setKarat} />
      <ListGroup>
        <ValueRow
          title={t('silver')}
          amountText={formatCurrencyAmount(price.silverQarPerGram, 'QAR')}
          unit={t('currency:qar')}
        />
      </ListGroup>
      <Section title={t('nisabToday')}>
        <ListGroup>
          {renderNisabRow('gold', price.goldQarPerGram.k24)}
          {renderNisabRow('silver', price.silverQarPerGram)}
        </ListGroup>
        <Footnote>{t('disclaimer')}</Footnote>
      </Section>
    </>
  );
}

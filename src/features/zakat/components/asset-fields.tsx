import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, OptionSheet, Section } from '../../../ui';
import { KARATS } from '../../metals';
import type { AssetPrices } from '../domain/asset-prices';
import { getLineId, hasLine, putLine, type WorksheetLine } from '../domain/worksheet';
import type { WorksheetEditor } from '../hooks/use-worksheet';
import { useZakatLabels } from '../hooks/use-zakat-labels';
import { LineField } from './line-field';

export function AssetFields({ prices, ...editor }: WorksheetEditor & { prices: AssetPrices }) {
  const { t } = useTranslation('zakat');
  const { getLineLabel } = useZakatLabels();
  const { worksheet, updateWorksheet } = editor;
  const [isKaratSheetOpen, setIsKaratSheetOpen] = useState(false);
  const unusedKarats = KARATS.filter(
    (assetCode) => !hasLine(worksheet, { kind: 'gold', assetCode }),
  );

  const addGoldLine = (assetCode: string) =>
    updateWorksheet((current) => putLine(current, { kind: 'gold', assetCode, amountText: '' }));
  const renderFields = (...kinds: WorksheetLine['kind'][]) =>
    worksheet.lines
      .filter(({ kind }) => kinds.includes(kind))
      .map((line) => <LineField key={getLineId(line)} line={line} prices={prices} {...editor} />);

  return (
    <>
      <Section title={t('assets')}>
        <ListGroup>
          {renderFields('cash', 'gold')}
          {unusedKarats.length > 0 && (
            <ListRow
              icon={Plus}
              tint="accent"
              title={t('addKarat')}
              onPress={() => setIsKaratSheetOpen(true)}
            />
          )}
          {renderFields('silver', 'tradeGoods', 'receivables')}
        </ListGroup>
      </Section>
      <ListGroup>{renderFields('debts')}</ListGroup>
      {isKaratSheetOpen && (
        <OptionSheet<string>
          title={t('addKarat')}
          options={unusedKarats.map((assetCode) => ({
            value: assetCode,
            label: getLineLabel({ kind: 'gold', assetCode }),
          }))}
          value=""
          onSelect={addGoldLine}
          onClose={() => setIsKaratSheetOpen(false)}
        />
      )}
    </>
  );
}

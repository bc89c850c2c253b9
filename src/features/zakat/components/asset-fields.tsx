import CloudOff from 'lucide-react-native/icons/cloud-off';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, OptionSheet, Section, useShowToast } from '../../../ui';
import { SearchSheet } from '../../../ui/overlays/search-sheet';
import { useCurrencySearch } from '../../currency';
import { KARATS } from '../../metals';
import type { AssetPrices } from '../domain/asset-prices';
import { getLineId, hasLine, putLine, type WorksheetLine } from '../domain/worksheet';
import type { WorksheetEditor } from '../hooks/use-worksheet';
import { useZakatLabels } from '../hooks/use-zakat-labels';
import { JewelleryChoice } from './jewellery-choice';
import { LineField } from './line-field';

const ADD_LABEL_KEYS = {
  cash: 'addCurrency',
  gold: 'addKarat',
  jewellery: 'addJewellery',
} as const;
type AddableKind = keyof typeof ADD_LABEL_KEYS;

interface AssetFieldsProps extends WorksheetEditor {
  prices: AssetPrices;
  /** The currencies that have a rate. */
  currencyCodes: readonly string[];
}

export function AssetFields({ prices, currencyCodes, ...editor }: AssetFieldsProps) {
  const { t } = useTranslation('zakat');
  const { getAssetName } = useZakatLabels();
  const showToast = useShowToast();
  const { worksheet, updateWorksheet } = editor;
  const [addedKind, setAddedKind] = useState<AddableKind | null>(null);

  function listUnusedCodes(kind: AddableKind): string[] {
    const codes = { cash: currencyCodes, gold: KARATS, jewellery: [...KARATS, 'silver'] }[kind];
    return codes.filter((assetCode) => !hasLine(worksheet, { kind, assetCode }));
  }

  const currencySearch = useCurrencySearch(listUnusedCodes('cash'));

  function openPicker(kind: AddableKind): void {
    if (kind === 'cash' && currencyCodes.length === 0) {
      showToast({ icon: CloudOff, message: t('noRates') });
    } else {
      setAddedKind(kind);
    }
  }

  const addLine = (kind: AddableKind, assetCode: string) =>
    updateWorksheet((current) => putLine(current, { kind, assetCode, amountText: '' }));
  const renderFields = (...kinds: WorksheetLine['kind'][]) =>
    worksheet.lines
      .filter(({ kind }) => kinds.includes(kind))
      .map((line) => <LineField key={getLineId(line)} line={line} prices={prices} {...editor} />);
  const renderAddRow = (kind: AddableKind) =>
    (kind === 'cash' || listUnusedCodes(kind).length > 0) && (
      <ListRow
        icon={Plus}
        tint="accent"
        title={t(ADD_LABEL_KEYS[kind])}
        onPress={() => openPicker(kind)}
      />
    );

  return (
    <>
      <Section title={t('assets')}>
        <ListGroup>
          {renderFields('cash')}
          {renderAddRow('cash')}
          {renderFields('gold')}
          {renderAddRow('gold')}
          {renderFields('silver', 'tradeGoods', 'receivables', 'jewellery')}
          {renderAddRow('jewellery')}
        </ListGroup>
      </Section>
      {worksheet.lines.some(({ kind }) => kind === 'jewellery') && <JewelleryChoice {...editor} />}
      <ListGroup>{renderFields('debts')}</ListGroup>
      {addedKind === 'cash' && (
        <SearchSheet
          {...currencySearch}
          title={t('addCurrency')}
          selectedValues={[]}
          onSelect={(code) => addLine('cash', code)}
          onClose={() => setAddedKind(null)}
        />
      )}
      {(addedKind === 'gold' || addedKind === 'jewellery') && (
        <OptionSheet
          title={t(ADD_LABEL_KEYS[addedKind])}
          options={listUnusedCodes(addedKind).map((value) => ({
            value,
            label: getAssetName(value),
          }))}
          value=""
          onSelect={(assetCode) => addLine(addedKind, assetCode)}
          onClose={() => setAddedKind(null)}
        />
      )}
    </>
  );
}

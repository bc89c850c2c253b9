import CircleMinus from 'lucide-react-native/icons/circle-minus';
import { useTranslation } from 'react-i18next';

import { IconButton, useShowToast } from '../../../ui';
import { AmountField } from '../../../ui/fields/amount-field';
import type { AssetPrices } from '../domain/asset-prices';
import { getLineValueQar } from '../domain/calculate-zakat';
import {
  MAX_AMOUNT_TEXT_LENGTH,
  findAmountProblem,
  isLineRemovable,
  putLine,
  removeLine,
  type WorksheetLine,
} from '../domain/worksheet';
import type { WorksheetEditor } from '../hooks/use-worksheet';
import { useZakatLabels } from '../hooks/use-zakat-labels';

interface LineFieldProps extends WorksheetEditor {
  line: WorksheetLine;
  prices: AssetPrices;
}

export function LineField({ line, prices, worksheet, updateWorksheet }: LineFieldProps) {
  const { t } = useTranslation('zakat');
  const { getLineLabel, getLineUnit, formatQar } = useZakatLabels();
  const showToast = useShowToast();
  const label = getLineLabel(line);
  const problem = findAmountProblem(line.amountText);

  function describeValue(): string | undefined {
    if (line.kind === 'jewellery' && worksheet.includesJewellery === false) {
      return t('jewellery.notCounted');
    }
    const valueQar = line.assetCode === 'QAR' ? null : getLineValueQar(line, prices);
    return valueQar === null ? undefined : formatQar(Math.round(valueQar));
  }

  function handleRemove(): void {
    updateWorksheet((current) => removeLine(current, line));
    showToast({
      message: t('lineRemoved', { label }),
      onUndo: () => updateWorksheet((current) => putLine(current, line)),
    });
  }

  return (
    <AmountField
      label={label}
      subtitle={describeValue()}
      unit={getLineUnit(line)}
      text={line.amountText}
      maxLength={MAX_AMOUNT_TEXT_LENGTH}
      onChangeText={(amountText) =>
        updateWorksheet((current) => putLine(current, { ...line, amountText }))
      }
      error={problem === null ? null : t(`amountProblems.${problem}`)}
      accessory={
        isLineRemovable(worksheet, line) && (
          <IconButton
            variant="plain"
            tint="neutral"
            icon={CircleMinus}
            label={t('removeLine', { label })}
            onPress={handleRemove}
            style={{ marginHorizontal: -4 }}
          />
        )
      }
    />
  );
}

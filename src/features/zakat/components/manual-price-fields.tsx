import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { Footnote, ListGroup, ListRow, Section } from '../../../ui';
import { AmountField } from '../../../ui/fields/amount-field';
import {
  MAX_AMOUNT_TEXT_LENGTH,
  NISAB_METALS,
  findAmountProblem,
  type NisabMetal,
} from '../domain/worksheet';
import type { WorksheetEditor } from '../hooks/use-worksheet';

interface ManualPriceFieldsProps extends WorksheetEditor {
  isDownloading: boolean;
  hasDownloadFailed: boolean;
  onDownload: () => unknown;
}

export function ManualPriceFields({
  worksheet,
  updateWorksheet,
  ...props
}: ManualPriceFieldsProps) {
  const { t } = useTranslation(['zakat', 'currency', 'metals']);

  function setPriceText(metal: NisabMetal, priceText: string): void {
    updateWorksheet((current) => ({
      ...current,
      manualPriceTexts: { ...current.manualPriceTexts, [metal]: priceText },
    }));
  }

  return (
    <Section title={t('manualPrices.title')}>
      <ListGroup>
        {NISAB_METALS.map((metal) => {
          const problem = findAmountProblem(worksheet.manualPriceTexts[metal]);
          return (
            <AmountField
              key={metal}
              label={t(`manualPrices.${metal}`)}
              unit={t('currency:qar')}
              text={worksheet.manualPriceTexts[metal]}
              maxLength={MAX_AMOUNT_TEXT_LENGTH}
              onChangeText={(priceText) => setPriceText(metal, priceText)}
              error={problem === null ? null : t(`amountProblems.${problem}`)}
            />
          );
        })}
        <ListRow
          icon={RefreshCw}
          tint={props.isDownloading ? 'neutral' : 'accent'}
          title={t(props.isDownloading ? 'metals:updating' : 'manualPrices.download')}
          subtitle={props.hasDownloadFailed ? t('metals:failed.title') : undefined}
          onPress={props.onDownload}
        />
      </ListGroup>
      <Footnote>{t('manualPrices.hint')}</Footnote>
    </Section>
  );
}

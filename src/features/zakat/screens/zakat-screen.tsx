import { useRouter } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';

import { IconButton, NavigationHeader, Screen, SegmentedControl } from '../../../ui';
import { FreshnessLine } from '../../../ui/feedback/freshness-line';
import { useCurrencyService, useFormatAsOfTime, useRemoteCache } from '../../currency';
import { useMetalsService } from '../../metals';
import { AssetFields } from '../components/asset-fields';
import { BreakdownSection } from '../components/breakdown-section';
import { HawlRow } from '../components/hawl-row';
import { ManualPriceFields } from '../components/manual-price-fields';
import { ResultCard } from '../components/result-card';
import { getAssetPrices } from '../domain/asset-prices';
import { calculateZakat } from '../domain/calculate-zakat';
import { NISAB_METALS, isForeignCash } from '../domain/worksheet';
import { useWorksheet } from '../hooks/use-worksheet';

export function ZakatScreen() {
  const { t } = useTranslation(['zakat', 'metals']);
  const router = useRouter();
  const formatAsOfTime = useFormatAsOfTime();
  const { priceCache } = useMetalsService();
  const metalState = useRemoteCache(priceCache);
  const rateState = useRemoteCache(useCurrencyService().rateCache);
  const metalPrice = metalState.value;
  const rates = rateState.value?.rates ?? null;
  const editor = useWorksheet();
  const { worksheet, updateWorksheet } = editor;
  const prices = getAssetPrices({
    rates,
    metalPrice,
    manualPriceTexts: worksheet.manualPriceTexts,
  });
  const result = calculateZakat(worksheet, prices);

  const hasForeignCash = worksheet.lines.some(isForeignCash);
  const stalePublicationTimes = (hasForeignCash ? [metalState, rateState] : [metalState]).flatMap(
    ({ value, isStale }) => (isStale && value !== null ? Date.parse(value.publishedAt) : []),
  );

  const historyButton = (
    <IconButton
      icon={History}
      label={t('history.title')}
      onPress={() => router.push('/zakat/history')}
    />
  );
  return (
    <Screen header={<NavigationHeader title={t('title')} actions={historyButton} />}>
      <ResultCard result={result} />
      {stalePublicationTimes.length > 0 && (
        <FreshnessLine
          isStale
          staleLabel={t('metals:stale')}
          text={t('pricesAsOf', { time: formatAsOfTime(Math.min(...stalePublicationTimes)) })}
        />
      )}
      <SegmentedControl
        label={t('nisabMetal')}
        options={NISAB_METALS.map((value) => ({ value, label: t(`metals:nisab.${value}`) }))}
        value={worksheet.nisabMetal}
        onChange={(nisabMetal) => updateWorksheet((current) => ({ ...current, nisabMetal }))}
      />
      {metalPrice === null && (
        <ManualPriceFields
          {...editor}
          isDownloading={metalState.isRefreshing}
          hasDownloadFailed={metalState.hasFailed}
          onDownload={priceCache.refresh}
        />
      )}
      <AssetFields {...editor} prices={prices} currencyCodes={Object.keys(rates ?? {})} />
      <HawlRow />
      {result.status === 'complete' && result.assetsQar > 0 && (
        <BreakdownSection assessment={result} />
      )}
    </Screen>
  );
}

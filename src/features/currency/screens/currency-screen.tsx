import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  ErrorState,
  IconButton,
  NavigationHeader,
  RADIUS,
  Screen,
  Skeleton,
  SkeletonRows,
} from '../../../ui';
import { NumericKeypad, useKeypadEntry } from '../../../ui/conversion';
import { FreshnessLine } from '../../../ui/feedback/freshness-line';
import { CurrencyConverter } from '../components/currency-converter';
import { getAsOfMs } from '../domain/cache-age';
import { useCurrencyService } from '../hooks/use-currency-service';
import { useFormatAsOfTime } from '../hooks/use-format-as-of-time';
import { useRemoteCache } from '../hooks/use-remote-cache';

export function CurrencyScreen() {
  const { t } = useTranslation(['currency', 'common']);
  const formatAsOfTime = useFormatAsOfTime();
  const { rateCache } = useCurrencyService();
  const { value: cache, hasFailed, isRefreshing, isStale } = useRemoteCache(rateCache);
  const { entry, amount, pressKey } = useKeypadEntry();

  if (cache === null) {
    return (
      <Screen header={<NavigationHeader title={t('title')} />}>
        {isRefreshing ? (
          <>
            <Skeleton width="100%" height={208} radius={RADIUS.group} />
            <SkeletonRows rowCount={4} />
          </>
        ) : (
          <EmptyState
            icon={CloudDownload}
            tint="currency"
            title={t('neverFetched.title')}
            message={t(hasFailed ? 'failed.title' : 'neverFetched.message')}
            action={{ label: t('common:retry'), icon: RefreshCw, onPress: rateCache.refresh }}
          />
        )}
      </Screen>
    );
  }

  const time = formatAsOfTime(getAsOfMs(cache));
  const refreshButton = (
    <IconButton
      icon={RefreshCw}
      label={t('refresh')}
      isDisabled={isRefreshing}
      onPress={rateCache.refresh}
    />
  );
  const status = (
    <>
      <FreshnessLine
        text={isRefreshing ? t('updating') : t('ratesAsOf', { time })}
        staleLabel={t('stale')}
        isStale={isStale}
      />
      {hasFailed && (
        <ErrorState
          icon={CloudOff}
          title={t('failed.title')}
          message={t('failed.message')}
          onRetry={rateCache.refresh}
        />
      )}
    </>
  );
  return (
    <Screen
      header={<NavigationHeader title={t('title')} actions={refreshButton} />}
      footer={<NumericKeypad onPressKey={pressKey} />}
    >
      <CurrencyConverter rates={cache.rates} entry={entry} amount={amount} status={status} />
    </Screen>
  );
}

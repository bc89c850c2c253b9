import { useRouter } from 'expo-router';
import Calculator from 'lucide-react-native/icons/calculator';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  ErrorState,
  IconButton,
  NavigationHeader,
  RADIUS,
  Screen,
  Skeleton,
  SkeletonRows,
  useIsCompact,
} from '../../../ui';
import { FreshnessLine } from '../../../ui/feedback/freshness-line';
import { useFormatAsOfTime, useRemoteCache } from '../../currency';
import { PriceDetails } from '../components/price-details';
import { useMetalsService } from '../hooks/use-metals-service';

function PriceSkeleton() {
  return (
    <>
      <Skeleton width="55%" height={64} radius={RADIUS.control} />
      <Skeleton width="100%" height={160} radius={RADIUS.group} />
      <Skeleton width="100%" height={66} radius={RADIUS.banner} />
      <SkeletonRows rowCount={3} />
    </>
  );
}

export function GoldScreen() {
  const { t } = useTranslation(['metals', 'common']);
  const router = useRouter();
  const formatAsOfTime = useFormatAsOfTime();
  const { priceCache } = useMetalsService();
  const { value: price, hasFailed, isRefreshing, isStale } = useRemoteCache(priceCache);
  // The header's subtitle has one line, which large text would truncate.
  const isStatusInHeader = !useIsCompact() && !isStale;

  if (price === null) {
    return (
      <Screen header={<NavigationHeader title={t('title')} />}>
        {isRefreshing ? (
          <PriceSkeleton />
        ) : (
          <EmptyState
            icon={CloudOff}
            tint="metals"
            title={t('unavailable.title')}
            message={t(hasFailed ? 'failed.title' : 'unavailable.message')}
            action={{ label: t('common:retry'), icon: RefreshCw, onPress: priceCache.refresh }}
          />
        )}
      </Screen>
    );
  }

  const time = formatAsOfTime(Date.parse(price.publishedAt));
  const statusText = isRefreshing ? t('updating') : t('updated', { time });
  const refreshButton = (
    <IconButton
      icon={RefreshCw}
      label={t('refresh')}
      isDisabled={isRefreshing}
      onPress={priceCache.refresh}
    />
  );
  return (
    <Screen
      header={
        <NavigationHeader
          title={t('title')}
          subtitle={isStatusInHeader ? statusText : undefined}
          actions={refreshButton}
        />
      }
      footer={
        <Button
          icon={Calculator}
          label={t('calculateZakat')}
          onPress={() => router.push('/zakat')}
        />
      }
    >
      {!isStatusInHeader && (
        <FreshnessLine isStale={isStale} text={statusText} staleLabel={t('stale')} />
      )}
      {hasFailed && (
        <ErrorState
          icon={CloudOff}
          title={t('failed.title')}
          message={t('failed.message')}
          onRetry={priceCache.refresh}
        />
      )}
      <PriceDetails price={price} />
    </Screen>
  );
}

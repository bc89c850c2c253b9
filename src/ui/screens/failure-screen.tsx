import type { ErrorBoundaryProps } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../feedback/empty-state';
import { Screen } from './screen';
import { useGoBack } from './use-go-back';

/** Replaces a screen that threw. The services live above the router, so the data is untouched. */
export function FailureScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        tint="danger"
        title={t('failure.title')}
        message={t('failure.message')}
        action={{ label: t('retry'), icon: RefreshCw, onPress: retry }}
      />
    </Screen>
  );
}

export function NotFoundScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <Screen>
      <EmptyState
        icon={Compass}
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{ label: t('back'), onPress: goBack }}
      />
    </Screen>
  );
}

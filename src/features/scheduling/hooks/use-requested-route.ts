import { useRouter } from 'expo-router';
import { useEffect } from 'react';

import { useObservableValue } from '../../../ui/hooks';
import { useSchedulingService } from './use-scheduling-service';

/** Opens the route of a tapped notification, also when the tap started the app. */
export function useRequestedRoute(): void {
  const { requestedRoute } = useSchedulingService();
  const route = useObservableValue(requestedRoute);
  const router = useRouter();

  useEffect(() => {
    if (route !== null) {
      requestedRoute.setValue(null);
      // `push` would stack a second editor on one that already shows the task.
      router.navigate(route);
    }
  }, [requestedRoute, route, router]);
}

import { Accuracy, getCurrentPositionAsync, getLastKnownPositionAsync } from 'expo-location';

import { MS_PER_HOUR } from '../../lib/calendar';
import type { LocationProvider } from '../../ports/location-provider';

const FIX_TIMEOUT_MS = 20_000;

async function readPosition() {
  const recentPosition = await getLastKnownPositionAsync({ maxAge: MS_PER_HOUR / 4 });
  return recentPosition ?? getCurrentPositionAsync({ accuracy: Accuracy.Low });
}

export const expoLocationProvider: LocationProvider = {
  getApproximateLocation: () =>
    new Promise((resolve) => {
      // getCurrentPositionAsync has no timeout, and rejects when location services are off.
      const timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
      readPosition()
        .then(({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }))
        .catch(() => resolve(null))
        .finally(() => clearTimeout(timer));
    }),
};

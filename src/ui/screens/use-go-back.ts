import { useRouter } from 'expo-router';

/** Returns a function that pops the screen, or opens the first tab when nothing is beneath it. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace('/'));
}

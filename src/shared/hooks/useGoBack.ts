import { useRouter } from 'expo-router';

/** Returns a function that closes the screen, or opens Gallery if a link opened the screen first. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace('/'));
}

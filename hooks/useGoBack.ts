import { type Href, router } from 'expo-router';

/** A screen opened by a link or a reload has nothing behind it, and goes to `home` instead. */
export default function useGoBack(home: Href = '/'): () => void {
  return () => (router.canGoBack() ? router.back() : router.replace(home));
}

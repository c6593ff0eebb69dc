import { useRootNavigation } from '@/navigation/root-stack';

/** Returns a function that shows the Uploads tab from a screen of the root stack. */
export function useOpenUploads() {
  const navigation = useRootNavigation();
  return () => navigation.navigate('Tabs', { screen: 'Uploads' }, { pop: true });
}

import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';
import { measure } from '@/theme';

function watch(onChange: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
}

const read = (): boolean => Dimensions.get('window').width >= measure.wide;

/** Whether the window has room for the desk layout. */
export function useIsWide(): boolean {
  return useSyncExternalStore(watch, read);
}

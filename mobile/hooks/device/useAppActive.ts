import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function onAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** False while the app, or its browser tab, is in the background. */
export function useAppActive(): boolean {
  return useSyncExternalStore(onAppState, () => AppState.currentState !== 'background');
}

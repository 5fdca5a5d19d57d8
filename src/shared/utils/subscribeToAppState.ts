import { AppState, type AppStateStatus } from 'react-native';

/** Returns a function that removes the listener. */
export function subscribeToAppState(listener: (appState: AppStateStatus) => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

import { AppState } from 'react-native';

/** Calls `listener` now and on each return to the app. Returns a function that removes it. */
export function addForegroundListener(listener: () => void): () => void {
  listener();
  const subscription = AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      listener();
    }
  });
  return () => subscription.remove();
}

import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

const listeners = new Set<(status: AppStateStatus) => void>();

beforeEach(() => {
  jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

/** Sends the app to the background, or brings it back. */
export function changeAppState(status: AppStateStatus) {
  return act(async () => [...listeners].forEach(listener => listener(status)));
}

import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { RecoilRoot } from 'recoil';

import { LaunchTasks } from './features/launch/LaunchTasks';
import { RootNavigator } from './navigation/RootNavigator';
import { ErrorScreen } from './screens/ErrorScreen';
import type { Capabilities } from './services/capabilities';
import { createServices } from './services/createServices';
import { servicesState } from './state/services';

interface AppProps {
  /** Read once, at the first render. */
  readonly capabilities: Capabilities;
}

export function App({ capabilities }: AppProps): ReactElement {
  const [services] = useState(() => createServices(capabilities));
  const isDark = useColorScheme() === 'dark';

  // Android can destroy the activity and keep the JavaScript runtime. The next
  // activity gets new services, which must be the only ones that write results.
  useEffect(() => () => void services.abortAnalyses(), [services]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
        <ErrorBoundary FallbackComponent={ErrorScreen}>
          <RecoilRoot
            initializeState={({ set }) => set(servicesState, services)}
          >
            <LaunchTasks />
            <RootNavigator />
          </RecoilRoot>
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

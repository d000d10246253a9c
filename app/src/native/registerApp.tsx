import { useMemo, type ReactElement } from 'react';
import { AppRegistry } from 'react-native';

import { name as appName } from '../../app.json';
import { App } from '../App';
import type { BuildSettings, NativeAdapters } from './nativeAdapters';
import { deleteTemporaryFiles } from './temporaryFiles';

export function registerApp(adapters: NativeAdapters): void {
  /** MainActivity.kt and AppDelegate.swift pass the props. */
  function Root({ apiBaseUrl }: BuildSettings): ReactElement {
    const capabilities = useMemo(
      () => ({ ...adapters, apiBaseUrl }),
      [apiBaseUrl],
    );
    return <App capabilities={capabilities} />;
  }

  deleteTemporaryFiles().catch(console.warn);
  AppRegistry.registerComponent(appName, () => Root);
}

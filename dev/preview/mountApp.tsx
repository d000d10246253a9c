import './app.css';

import type { Capabilities } from '@akin/app/src/services/capabilities';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import { createRoot } from 'react-dom/client';

export async function mountApp(capabilities: Capabilities): Promise<void> {
  // Skia reads CanvasKit when it is imported, so the app is imported afterwards.
  await LoadSkiaWeb({ locateFile: () => canvasKitUrl });
  const { App } = await import('@akin/app/src/App');
  await Promise.all([...document.fonts].map(font => font.load()));
  createRoot(document.getElementById('root') as HTMLElement).render(
    <App capabilities={capabilities} />,
  );
}

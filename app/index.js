import { nativeAdapters } from './src/native/nativeAdapters';
import { registerApp } from './src/native/registerApp';

registerApp(nativeAdapters);

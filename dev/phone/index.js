import { nativeAdapters } from '@akin/app/src/native/nativeAdapters';
import { registerApp } from '@akin/app/src/native/registerApp';

import { createFakeBilling } from '../billing/fakeBilling';

registerApp({ ...nativeAdapters, billing: createFakeBilling() });

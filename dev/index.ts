import { deviceServices } from '@/deviceServices';
import { bundledCatalog } from '@/lib/content/bundledCatalog';
import { startApp } from '@/startApp';
import { Platform } from 'react-native';

import { configureBrowserPreview } from './browserPreview';
import { parseDevOptions } from './devOptions';
import { createFakeBilling } from './fakeBilling';
import { createMemoryStorage, serializeProfile } from './memoryStorage';
import { createSampleProfile } from './sampleProfiles';

const isBrowser = Platform.OS === 'web';
const queryStrings = [process.env.EXPO_PUBLIC_DEV_OPTIONS, isBrowser && location.search.slice(1)];
const options = parseDevOptions(queryStrings.filter(Boolean).join('&'));
const sampleProfile =
  options.profile && createSampleProfile(options.profile, bundledCatalog, new Date());

if (isBrowser) configureBrowserPreview(options.fontScale);

startApp({
  ...deviceServices,
  // A sample profile lives in memory, so it never replaces the device's own data.
  keyValueStorage: sampleProfile
    ? createMemoryStorage(serializeProfile(sampleProfile))
    : deviceServices.keyValueStorage,
  billing: createFakeBilling({
    displayPrice: options.price === 'none' ? null : options.price,
    buyResult: options.buy,
    restoreResult: options.restore,
    ownership: options.ownership,
    delayMilliseconds: options.delay,
  }),
});

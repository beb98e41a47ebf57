import { createPlatformBilling } from '@/lib/billing/platformBilling';

import { deviceServices } from './deviceServices';
import { startApp } from './startApp';

startApp({ ...deviceServices, billing: createPlatformBilling() });

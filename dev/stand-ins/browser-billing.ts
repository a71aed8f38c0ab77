import { createBrowserStorage } from './browser-storage';
import { createFakeBilling } from './fake-billing';

export const browserBilling = createFakeBilling(createBrowserStorage('billing'));

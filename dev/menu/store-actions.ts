import { browserBilling } from '../stand-ins/browser-billing';
import type { MenuAction } from './menu-actions';

export const STORE_ACTIONS: MenuAction[] = [
  { label: 'Accept purchases', run: () => browserBilling.setAnswer('pro') },
  { label: 'Refuse purchases', run: () => browserBilling.setAnswer('refused') },
  { label: 'Leave purchases pending', run: () => browserBilling.setAnswer('pending') },
  {
    label: 'End subscription',
    async run({ services }) {
      await browserBilling.setAnswer('free');
      await services.subscription.refreshEntitlement();
    },
  },
];

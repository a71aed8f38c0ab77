import { Linking, Platform } from 'react-native';
import { z } from 'zod';
import type { Spec } from '../../../specs/NativeBilling';
import type { Billing } from '../billing';

const SUBSCRIPTION_SETTINGS_URLS = {
  appStore: 'https://apps.apple.com/account/subscriptions',
  googlePlay: 'https://play.google.com/store/account/subscriptions',
};

const outcomeSchema = z.enum(['purchased', 'pending', 'cancelled', 'refused']);

export function createDeviceBilling(nativeBilling: Spec, productId: string): Billing {
  const store = Platform.OS === 'ios' ? 'appStore' : 'googlePlay';
  return {
    purchase: async (userId) =>
      outcomeSchema.parse(await nativeBilling.purchase(productId, userId)),
    restore: () => nativeBilling.restore(),
    async getReceipt() {
      const receipt = await nativeBilling.getReceipt(productId);
      return receipt ? { store, receipt } : null;
    },
    getLocalizedPrice: () => nativeBilling.getLocalizedPrice(productId),
    openSubscriptionSettings: () => Linking.openURL(SUBSCRIPTION_SETTINGS_URLS[store]),
  };
}

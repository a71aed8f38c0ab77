import type { Billing } from '../../src/platform/billing';
import type { KeyValueStorage } from '../../src/platform/storage';
import { createId } from '../../src/utils/create-id';

/** `free` is a subscription that has lapsed. `refused` and `pending` answer the next purchases. */
export type StoreAnswer = 'pro' | 'free' | 'refused' | 'pending';

export interface FakeBilling extends Billing {
  setAnswer(answer: StoreAnswer): Promise<void>;
}

/** Issues the receipts that the server's dev entry accepts: `pro:ID` and `free:ID`. */
export function createFakeBilling(storage: KeyValueStorage): FakeBilling {
  return {
    setAnswer: (answer) => storage.setItem('answer', answer),
    async purchase() {
      const answer = await storage.getItem('answer');
      if (answer === 'refused' || answer === 'pending') {
        return answer;
      }
      await storage.setItem('purchaseId', createId());
      return 'purchased';
    },
    restore: async () => undefined,
    async getReceipt() {
      const purchaseId = await storage.getItem('purchaseId');
      const tier = (await storage.getItem('answer')) === 'free' ? 'free' : 'pro';
      return purchaseId ? { store: 'appStore', receipt: `${tier}:${purchaseId}` } : null;
    },
    getLocalizedPrice: async () => '$14.99',
    openSubscriptionSettings: async () => console.info('A device opens its store here.'),
  };
}

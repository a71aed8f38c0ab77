import { Platform } from 'react-native';
import { createDeviceBilling } from '../device-billing';

function createBilling({ outcome = 'purchased', receipt = null as string | null } = {}) {
  const nativeBilling = {
    purchase: jest.fn(async () => outcome),
    restore: async () => undefined,
    getReceipt: async () => receipt,
    getLocalizedPrice: async () => '9,99 €',
  };
  return { nativeBilling, billing: createDeviceBilling(nativeBilling, 'pro.monthly') };
}

afterEach(() => jest.restoreAllMocks());

it('buys the configured product for the user', async () => {
  const { billing, nativeBilling } = createBilling();
  await billing.purchase('user-id');
  expect(nativeBilling.purchase).toHaveBeenCalledWith('pro.monthly', 'user-id');
});

it('rejects an outcome that the spec does not define', async () => {
  await expect(createBilling({ outcome: 'ok' }).billing.purchase('user-id')).rejects.toThrow();
});

it.each([
  ['ios', 'appStore'],
  ['android', 'googlePlay'],
] as const)('names the store of a receipt on %s', async (system, store) => {
  jest.replaceProperty(Platform, 'OS', system);
  const { billing } = createBilling({ receipt: 'signed' });
  expect(await billing.getReceipt()).toEqual({ store, receipt: 'signed' });
});

it('has no receipt before a purchase', async () => {
  expect(await createBilling().billing.getReceipt()).toBeNull();
});

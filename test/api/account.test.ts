import { createAccountApi } from '../../src/services/api/account-api';
import { hasErrorCode } from '../../src/services/api/api-client';
import { waitUntil } from '../wait-until';
import { getServerUrl, receiveSignInCode } from './support/api-server';
import { createEmail, getBackedUpNames, startDevice, startSignedInDevice } from './support/device';

const DAY_MS = 24 * 60 * 60 * 1000;

function shiftClock(dayCount: number) {
  jest.setSystemTime(Date.now() + dayCount * DAY_MS);
}

function isRevoked(token: string) {
  return createAccountApi(getServerUrl()!, token)
    .getAccount()
    .then(
      () => false,
      (error) => hasErrorCode(error, 'unauthorized'),
    );
}

async function startProDevice() {
  const device = await startSignedInDevice();
  await device.subscription.purchasePro();
  return device;
}

describe('sign-in', () => {
  it('T1: accepts a padded, mixed-case address and a code with a space', async () => {
    const { account, stores } = await startDevice();
    const email = await account.requestCode(' Name@Example.COM ');
    const code = await receiveSignInCode('name@example.com');
    await account.signIn(email, `${code.slice(0, 3)} ${code.slice(3)}`);
    expect(stores.account.getState().session?.email).toBe('name@example.com');
  });

  it('says that a code is wrong', async () => {
    const { account } = await startDevice();
    const email = await account.requestCode(createEmail());
    const wrongCode = (await receiveSignInCode(email)) === '000000' ? '111111' : '000000';
    await expect(account.signIn(email, wrongCode)).rejects.toThrow('That code is wrong');
  });

  it('says how long to wait after too many codes', async () => {
    const { account } = await startDevice();
    const email = createEmail();
    for (let requestIndex = 0; requestIndex < 5; requestIndex++) {
      await account.requestCode(email);
    }
    await expect(account.requestCode(email)).rejects.toThrow(/Try again in 1\d minutes/);
  });

  it.each(['offline', 'captivePortal'] as const)('cannot sign in (%s)', async (linkState) => {
    const device = await startDevice(linkState);
    await expect(device.account.requestCode(createEmail())).rejects.toThrow('Can’t sign in');
    expect(device.getEntitlement()).toBe('free');
  });

  it('keeps the token in secure storage only', async () => {
    const { library, backup, platform, stores } = await startSignedInDevice();
    await library.createShow('Sunday');
    await backup.synchronize();
    const { token } = stores.account.getState().session!;
    expect([...platform.secureStorage.values].join()).toContain(token);
    expect([...platform.keyValueStorage.values, ...platform.fileSystem.files].join()).not.toContain(
      token,
    );
  });

  it('revokes the token on sign-out', async () => {
    const { account, stores } = await startSignedInDevice();
    const { token } = stores.account.getState().session!;
    await account.signOut();
    await waitUntil(() => isRevoked(token));
  });

  it('revokes the token of an offline sign-out at the next launch', async () => {
    const device = await startSignedInDevice();
    const { token } = device.stores.account.getState().session!;
    device.link.state = 'offline';
    await device.account.signOut();
    await device.restart();
    await waitUntil(() => isRevoked(token));
  });

  it('removes the token of an offline sign-out from the device when the network returns', async () => {
    const { account, link, platform } = await startSignedInDevice();
    link.state = 'offline';
    platform.network.setOnline(false);
    await account.signOut();
    link.state = 'online';
    platform.network.setOnline(true);
    await waitUntil(() => platform.secureStorage.values.size === 0);
  });

  it('stays signed out and Free after an offline sign-out and a restart', async () => {
    const device = await startProDevice();
    device.link.state = 'offline';
    await device.account.signOut();
    const { stores } = await device.restart();
    expect(stores.account.getState()).toMatchObject({ session: null, entitlement: 'free' });
  });
});

describe('account deletion', () => {
  it('removes the backups and keeps the local shows', async () => {
    const device = await startSignedInDevice();
    await device.library.createShow('Sunday');
    await device.backup.synchronize();
    await device.account.deleteAccount();
    expect(device.getShowNames()).toEqual(['Sunday']);
    expect(await getBackedUpNames(device.email)).toEqual([]);
  });

  it("signs out the account's other devices", async () => {
    const device = await startSignedInDevice();
    const otherDevice = await startSignedInDevice(device.email);
    await device.account.deleteAccount();
    await otherDevice.backup.synchronize();
    expect(otherDevice.stores.account.getState().session).toBeNull();
  });

  it('fails offline and keeps the session', async () => {
    const device = await startSignedInDevice();
    device.link.state = 'offline';
    await expect(device.account.deleteAccount()).rejects.toThrow('wasn’t deleted');
    expect(device.stores.account.getState().session).not.toBeNull();
  });
});

describe('subscription', () => {
  it('is Pro after a purchase', async () => {
    expect((await startProDevice()).getEntitlement()).toBe('pro');
  });

  it('stays Free after a refused purchase', async () => {
    const device = await startSignedInDevice();
    await device.platform.billing.setAnswer('refused');
    await expect(device.subscription.purchasePro()).rejects.toThrow('refused the purchase');
    expect(device.getEntitlement()).toBe('free');
  });

  it('charges nothing while the server is unreachable', async () => {
    const device = await startSignedInDevice();
    device.link.state = 'offline';
    await expect(device.subscription.purchasePro()).rejects.toThrow('nothing was charged');
    expect(await device.platform.billing.getReceipt()).toBeNull();
  });

  it('confirms a purchase later if the connection drops after payment', async () => {
    const device = await startSignedInDevice();
    const { billing } = device.platform;
    const { purchase } = billing;
    billing.purchase = (userId) => purchase(userId).finally(() => (device.link.state = 'offline'));
    await expect(device.subscription.purchasePro()).rejects.toThrow('Your purchase is safe');

    device.link.state = 'online';
    jest.advanceTimersByTime(2 * 60_000);
    await waitUntil(() => device.getEntitlement() === 'pro');
  });

  it("is Pro on the account's other devices, which have no receipt", async () => {
    const { email } = await startProDevice();
    expect((await startSignedInDevice(email)).getEntitlement()).toBe('pro');
  });

  it('refuses to restore the receipt of another account', async () => {
    const device = await startProDevice();
    await device.account.signOut();
    await device.signIn(createEmail());
    await expect(device.subscription.restorePurchase()).rejects.toThrow('another Takedeck account');
    expect(device.getEntitlement()).toBe('free');
  });

  it('says when there is nothing to restore', async () => {
    const { subscription } = await startSignedInDevice();
    await expect(subscription.restorePurchase()).rejects.toThrow('no active Takedeck subscription');
  });

  it('picks up a refund within an hour', async () => {
    const device = await startProDevice();
    await device.platform.billing.setAnswer('free');
    jest.advanceTimersByTime(62 * 60_000);
    await waitUntil(() => device.getEntitlement() === 'free');
  });

  it('picks up a refund when the app returns to the foreground', async () => {
    const device = await startProDevice();
    await device.platform.billing.setAnswer('free');
    jest.advanceTimersByTime(5 * 60_000);
    device.platform.lifecycle.setForeground(true);
    await waitUntil(() => device.getEntitlement() === 'free');
  });

  it('picks up the approval of a pending purchase within 2 minutes', async () => {
    const device = await startSignedInDevice();
    const { billing } = device.platform;
    await billing.setAnswer('pending');
    await device.subscription.purchasePro();
    await billing.setAnswer('pro');
    await billing.purchase(device.stores.account.getState().session!.userId);
    jest.advanceTimersByTime(2 * 60_000);
    await waitUntil(() => device.getEntitlement() === 'pro');
  });

  it('picks up a renewal at launch', async () => {
    const device = await startProDevice();
    await device.platform.billing.setAnswer('free');
    await device.subscription.refreshEntitlement();
    expect(device.getEntitlement()).toBe('free');

    await device.platform.billing.setAnswer('pro');
    const restarted = await device.restart();
    await waitUntil(() => restarted.getEntitlement() === 'pro');
  });
});

describe('offline', () => {
  it.each([
    [6.9, 'pro'],
    [7, 'free'],
  ])('after %d days it launches as %s', async (dayCount, expectedEntitlement) => {
    const device = await startProDevice();
    shiftClock(dayCount);
    expect((await device.restart('offline')).getEntitlement()).toBe(expectedEntitlement);
  });

  it('falls to Free when the 7 days end while the app runs', async () => {
    const device = await startProDevice();
    device.link.state = 'offline';
    shiftClock(7);
    jest.advanceTimersByTime(2 * 60_000);
    expect(device.getEntitlement()).toBe('free');
  });

  it('stays Free when the clock is set back after the 7 days', async () => {
    const device = await startProDevice();
    shiftClock(8);
    const expired = await device.restart('offline');
    await expired.subscription.refreshEntitlement();
    shiftClock(-8);
    expect((await expired.restart('offline')).getEntitlement()).toBe('free');
  });

  it('is Pro again as soon as the network returns', async () => {
    const device = await startProDevice();
    shiftClock(8);
    const expired = await device.restart('offline');
    expired.platform.network.setOnline(false);
    expired.link.state = 'online';
    expired.platform.network.setOnline(true);
    await waitUntil(() => expired.getEntitlement() === 'pro');
  });
});

import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createFakePlatform } from '../../../../test/fakes/fake-platform';
import { press, renderApp, typeText } from '../../../../test/render-app';
import { startTestRuntime } from '../../../../test/test-runtime';
import { checkVideoSettingsGate, offerSubscription } from '../../../services/account/gate-checks';

async function renderFreeAccount(platform = createFakePlatform()) {
  const runtime = await startTestRuntime(platform);
  runtime.stores.account.setState({ entitlement: 'free' });
  await renderApp(runtime);
  await press('Account', 'tab');
  return runtime;
}

it("shows the store's price", async () => {
  await renderFreeAccount();
  expect(screen.getByText('$14.99 a month')).toBeOnTheScreen();
});

it('says when the store gives no price', async () => {
  const platform = createFakePlatform();
  platform.billing.getLocalizedPrice = () => Promise.reject(new Error('The store is unreachable'));
  await renderFreeAccount(platform);
  expect(screen.getByText('Price unavailable')).toBeOnTheScreen();
});

it('asks for a valid address before it sends a code', async () => {
  await renderFreeAccount();
  typeText('E-mail', 'name.example.com');
  await press('Send code');
  expect(screen.getByRole('alert')).toHaveTextContent(/Type an e-mail address/);
});

it('asks for sign-in before a purchase', async () => {
  await renderFreeAccount();
  await press('Subscribe to Pro');
  expect(screen.getByText('Sign in to subscribe')).toBeOnTheScreen();
});

describe('the subscription sheet', () => {
  async function renderSheet() {
    const runtime = await renderFreeAccount();
    await act(async () => offerSubscription(runtime.stores, 'resolution'));
    return runtime;
  }

  it('says how the subscription renews', async () => {
    await renderSheet();
    expect(screen.getAllByText(/renews automatically each month/).at(-1)).toBeOnTheScreen();
  });

  it.each([
    ['Terms of use', 'terms'],
    ['Privacy policy', 'privacy'],
  ] as const)('links to the %s', async (label, name) => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
    const { platform } = await renderSheet();
    await press(label, 'link');
    expect(openUrl).toHaveBeenLastCalledWith(platform.legalUrls[name]);
  });
});

it("names a phone's frame rate limit", async () => {
  const { stores } = await renderFreeAccount({ ...createFakePlatform(), deviceClass: 'phone' });
  act(() => void checkVideoSettingsGate(stores, { fps: 60 }));
  expect(screen.getByRole('alert')).toHaveTextContent('A phone runs up to 30 fps.');
});

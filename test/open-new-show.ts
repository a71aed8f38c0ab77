import type { AppRuntime } from '../src/services/create-app-runtime';

/** Creates and opens an empty show named Sunday, as a Pro user. */
export async function openNewShow({ services, stores }: AppRuntime): Promise<void> {
  stores.account.setState({ entitlement: 'pro' });
  services.show.openShow(await services.library.createShow('Sunday'));
}

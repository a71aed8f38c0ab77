import { createApiClient, hasErrorCode } from '../../src/services/api/api-client';
import { createShow } from '../factories';
import { openTestShow } from '../test-runtime';
import { waitUntil } from '../wait-until';
import { getServerUrl } from './support/api-server';

async function openShowOnServer() {
  const { platform, services, stores } = await openTestShow(createShow());
  Object.assign(platform, { apiUrl: getServerUrl() });
  await waitUntil(() => stores.cameraSession.getState().isLoaded);
  const getToken = () => stores.cameraSession.getState().operatorToken;
  return { services, stores, getToken };
}

let show: Awaited<ReturnType<typeof openShowOnServer>>;
beforeEach(async () => void (show = await openShowOnServer()));
afterEach(() => show.services.show.closeShow());

it('issues later codes for the same session', async () => {
  await show.services.phones.requestPairingCode();
  const expectedToken = show.getToken();

  expect(await show.services.phones.requestPairingCode()).toMatch(/^\d{6}$/);
  expect(show.getToken()).toBe(expectedToken);
});

it('creates a new session if the stored one has expired', async () => {
  show.stores.cameraSession.setState({ operatorToken: 'expired-token' });

  expect(await show.services.phones.requestPairingCode()).toMatch(/^\d{6}$/);
  expect(show.getToken()).not.toBe('expired-token');
});

it('ends the session when its show is deleted', async () => {
  const { services, stores, getToken } = show;
  await services.phones.requestPairingCode();
  const client = createApiClient(getServerUrl()!, getToken()!);
  const { id } = stores.document.getState().document!;
  await services.show.closeShow();

  await services.library.deleteShow(id);

  await waitUntil(() =>
    client.post('/sessions/current/code').then(
      () => false,
      (error) => hasErrorCode(error, 'unauthorized'),
    ),
  );
});

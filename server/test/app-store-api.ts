import { generateKeyPairSync } from 'node:crypto';
import {
  AppStoreServerAPIClient,
  type Environment,
  type LastTransactionsItem,
} from '@apple/app-store-server-library';

const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const SIGNING_KEY = privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();

/** Answers one call of the App Store Server API in place of the network, behind Apple's client. */
export function createAppStoreApi() {
  const state = { subscriptions: new Map<string, LastTransactionsItem>(), isFailing: false };

  function answerRequest(path: string) {
    const subscription = state.subscriptions.get(path.replace('/inApps/v1/subscriptions/', ''));
    if (state.isFailing || !subscription) {
      return Response.json({}, { status: state.isFailing ? 500 : 404 });
    }
    return Response.json({ data: [{ lastTransactions: [subscription] }] });
  }

  function createClient(environment: Environment) {
    const client = new AppStoreServerAPIClient(SIGNING_KEY, 'key', 'issuer', 'app', environment);
    return Object.assign(client, { makeFetchRequest: answerRequest });
  }

  return { state, createClient };
}

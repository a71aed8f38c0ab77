import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { androidpublisher, auth, type androidpublisher_v3 } from '@googleapis/androidpublisher';
import { serve } from '@hono/node-server';
import { Hono } from 'hono';
import { bearerAuth } from 'hono/bearer-auth';
import { onTestFinished } from 'vitest';

const ACCESS_TOKEN = 'play-access-token';

/** Serves two calls of the Google Play Developer API on loopback, with Google's client for it. */
export async function startGooglePlayServer(packageName: string) {
  const state = {
    subscriptions: new Map<string, androidpublisher_v3.Schema$SubscriptionPurchaseV2>(),
    acknowledgements: [] as string[],
    failingMethod: undefined as 'GET' | 'POST' | undefined,
  };

  const app = new Hono().basePath(`/androidpublisher/v3/applications/${packageName}/purchases`);
  app.use(bearerAuth({ token: ACCESS_TOKEN }), async (context, next) =>
    context.req.method === state.failingMethod ? context.json({}, 500) : next(),
  );
  app.get('/subscriptionsv2/tokens/:token', (context) => {
    const subscription = state.subscriptions.get(context.req.param('token'));
    return subscription ? context.json(subscription) : context.json({}, 400);
  });
  app.post('/subscriptions/:productId/tokens/:action', (context) => {
    state.acknowledgements.push(`${context.req.param('productId')}/${context.req.param('action')}`);
    return context.body(null, 204);
  });

  const server = serve({ fetch: app.fetch, hostname: '127.0.0.1', port: 0 });
  await once(server, 'listening');
  onTestFinished(() => void server.close());

  const credentials = new auth.OAuth2();
  credentials.setCredentials({ access_token: ACCESS_TOKEN });
  const rootUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}/`;
  const client = androidpublisher({
    version: 'v3',
    auth: credentials,
    rootUrl,
    noProxy: ['127.0.0.1'],
  });
  return { state, client };
}

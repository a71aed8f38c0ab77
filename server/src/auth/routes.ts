import { createRoute, OpenAPIHono, z } from '@hono/zod-openapi';
import type { Dependencies } from '../dependencies.js';
import { getClientKey } from '../http/client-key.js';
import { COMMON_ERRORS, describeError, describeJson, describeJsonBody } from '../http/responses.js';
import { codeSchema, getBearerToken } from '../http/secrets.js';
import { sendSignInCode, verifySignInCode } from './sign-in.js';
import { ACCOUNT_ERRORS, ACCOUNT_SECURITY, revokeToken } from './tokens.js';

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email('must be an e-mail address'));

const requestCodeRoute = createRoute({
  method: 'post',
  path: '/auth/request',
  operationId: 'requestSignInCode',
  request: { body: describeJsonBody(z.object({ email: emailSchema }).openapi('SignInRequest')) },
  responses: {
    204: { description: 'The code was mailed, whether or not an account exists' },
    422: describeError('emailRejected: the mail server does not accept the address'),
    ...COMMON_ERRORS,
  },
});

const verifyCodeRoute = createRoute({
  method: 'post',
  path: '/auth/verify',
  operationId: 'verifySignInCode',
  request: {
    body: describeJsonBody(
      z.object({ email: emailSchema, code: codeSchema }).openapi('SignInVerification'),
    ),
  },
  responses: {
    200: describeJson(
      z.object({ token: z.string(), userId: z.uuid() }).openapi('Credentials'),
      'Signed in',
    ),
    401: describeError('invalidCode: the code is wrong, used or expired'),
    ...COMMON_ERRORS,
  },
});

const signOutRoute = createRoute({
  method: 'post',
  path: '/auth/sign-out',
  operationId: 'signOut',
  security: ACCOUNT_SECURITY,
  responses: { 204: { description: 'The token is no longer valid' }, ...ACCOUNT_ERRORS },
});

export function createAuthRoutes(dependencies: Dependencies): OpenAPIHono {
  const { database, trustedProxies } = dependencies;
  const routes = new OpenAPIHono();

  routes.openapi(requestCodeRoute, async (context) => {
    const { email } = context.req.valid('json');
    await sendSignInCode(dependencies, email, getClientKey(context, trustedProxies));
    return context.body(null, 204);
  });

  routes.openapi(verifyCodeRoute, async (context) => {
    const attempt = context.req.valid('json');
    const clientKey = getClientKey(context, trustedProxies);
    return context.json(await verifySignInCode(dependencies, attempt, clientKey), 200);
  });

  routes.openapi(signOutRoute, async (context) => {
    await revokeToken(database, getBearerToken(context));
    return context.body(null, 204);
  });

  return routes;
}

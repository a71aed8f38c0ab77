import { createRoute, OpenAPIHono, z } from '@hono/zod-openapi';
import { eq } from 'drizzle-orm';
import { signInCodes, users } from '../auth/tables.js';
import {
  ACCOUNT_ERRORS,
  ACCOUNT_SECURITY,
  requireAccount,
  type AccountEnvironment,
} from '../auth/tokens.js';
import type { Dependencies } from '../dependencies.js';
import { purgeAccountDocuments } from '../documents/document-store.js';
import { entitlementSchema } from '../entitlement/purchases.js';
import { refreshEntitlement } from '../entitlement/receipts.js';
import { describeJson } from '../http/responses.js';
import { createUnauthorizedError } from '../http/secrets.js';

const accountSchema = z
  .object({ userId: z.uuid(), email: z.string(), ...entitlementSchema.shape })
  .openapi('Account');

const getAccountRoute = createRoute({
  method: 'get',
  path: '/account',
  operationId: 'getAccount',
  security: ACCOUNT_SECURITY,
  responses: {
    200: describeJson(accountSchema, 'The account, with the entitlement of its verified receipts'),
    ...ACCOUNT_ERRORS,
  },
});

const deleteAccountRoute = createRoute({
  method: 'delete',
  path: '/account',
  operationId: 'deleteAccount',
  security: ACCOUNT_SECURITY,
  responses: {
    204: { description: 'The account, its tokens, documents and purchases are deleted' },
    ...ACCOUNT_ERRORS,
  },
});

export function createAccountRoutes(dependencies: Dependencies): OpenAPIHono<AccountEnvironment> {
  const { database } = dependencies;
  const routes = new OpenAPIHono<AccountEnvironment>();
  routes.use('/account', requireAccount(database));

  routes.openapi(getAccountRoute, async (context) => {
    const { userId } = context.var;
    const [user] = await database.select().from(users).where(eq(users.id, userId));
    if (!user) {
      throw createUnauthorizedError();
    }
    const entitlement = await refreshEntitlement(dependencies, userId);
    return context.json({ userId, email: user.email, ...entitlement }, 200);
  });

  routes.openapi(deleteAccountRoute, async (context) => {
    const { userId } = context.var;
    await purgeAccountDocuments(database, userId);
    const hasUserId = eq(users.id, userId);
    const email = database.select({ email: users.email }).from(users).where(hasUserId);
    await database.delete(signInCodes).where(eq(signInCodes.email, email));
    // Foreign keys cascade to the account's other rows.
    await database.delete(users).where(hasUserId);
    return context.body(null, 204);
  });

  return routes;
}

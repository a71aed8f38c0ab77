import { createRoute, OpenAPIHono, z } from '@hono/zod-openapi';
import {
  ACCOUNT_ERRORS,
  ACCOUNT_SECURITY,
  requireAccount,
  type AccountEnvironment,
} from '../auth/tokens.js';
import type { Dependencies } from '../dependencies.js';
import { describeError, describeJson, describeJsonBody } from '../http/responses.js';
import { entitlementSchema } from './purchases.js';
import { STORES } from './receipt-verifier.js';
import { processReceipt, refreshEntitlement } from './receipts.js';

const receiptSchema = z
  .object({
    store: z.enum(STORES),
    receipt: z.string().min(1).max(16_384).openapi({
      description: "StoreKit 2's jwsRepresentation, or Google Play's purchase token",
    }),
  })
  .openapi('Receipt');

const verifyReceiptRoute = createRoute({
  method: 'post',
  path: '/entitlement/verify',
  operationId: 'verifyReceipt',
  security: ACCOUNT_SECURITY,
  request: { body: describeJsonBody(receiptSchema) },
  responses: {
    200: describeJson(entitlementSchema, "The account's entitlement, over all of its receipts"),
    409: describeError('receiptInUse: the receipt belongs to another account'),
    422: describeError('invalidReceipt: the store did not issue it for a Pro product of this app'),
    503: describeError('storeNotConfigured or unavailable'),
    ...ACCOUNT_ERRORS,
  },
});

export function createEntitlementRoutes(
  dependencies: Dependencies,
): OpenAPIHono<AccountEnvironment> {
  const routes = new OpenAPIHono<AccountEnvironment>();
  routes.use('/entitlement/*', requireAccount(dependencies.database));

  routes.openapi(verifyReceiptRoute, async (context) => {
    const { userId } = context.var;
    await processReceipt(dependencies, userId, context.req.valid('json'));
    return context.json(await refreshEntitlement(dependencies, userId), 200);
  });

  return routes;
}

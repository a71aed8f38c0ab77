import { createRoute, OpenAPIHono, z } from '@hono/zod-openapi';
import { sql } from 'drizzle-orm';
import type { Dependencies } from '../dependencies.js';
import { describeError, describeJson } from '../http/responses.js';

const statusSchema = z.object({ status: z.literal('ok') }).openapi('HealthStatus');

const healthRoute = createRoute({
  method: 'get',
  path: '/health',
  operationId: 'getHealth',
  responses: { 200: describeJson(statusSchema, 'The process is running') },
});

const readinessRoute = createRoute({
  method: 'get',
  path: '/ready',
  operationId: 'getReadiness',
  responses: {
    200: describeJson(statusSchema, 'The database answers'),
    503: describeError('The database is unreachable'),
  },
});

export function createHealthRoutes({ database }: Dependencies): OpenAPIHono {
  const routes = new OpenAPIHono();

  routes.openapi(healthRoute, (context) => context.json({ status: 'ok' } as const, 200));

  routes.openapi(readinessRoute, async (context) => {
    await database.execute(sql`select 1`);
    return context.json({ status: 'ok' } as const, 200);
  });

  return routes;
}

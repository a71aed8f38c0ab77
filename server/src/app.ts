import { OpenAPIHono } from '@hono/zod-openapi';
import type { Dependencies } from './dependencies.js';
import { createHealthRoutes } from './health/routes.js';
import { ApiError } from './http/responses.js';

export function createApp(dependencies: Dependencies): OpenAPIHono {
  const app = new OpenAPIHono();

  app.route('/', createHealthRoutes(dependencies));

  app.notFound(() => {
    throw new ApiError(404, 'notFound', 'No such route');
  });
  app.onError((error, context) => {
    if (error instanceof ApiError) {
      return context.json(error.toBody(), error.status);
    }
    dependencies.logger.error({ err: error }, 'Request failed');
    return context.json(new ApiError(500, 'internal', 'Internal server error').toBody(), 500);
  });

  return app;
}

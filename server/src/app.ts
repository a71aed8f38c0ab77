import { OpenAPIHono } from '@hono/zod-openapi';
import { except } from 'hono/combine';
import { cors } from 'hono/cors';
import { createAccountRoutes } from './account/routes.js';
import { createAuthRoutes } from './auth/routes.js';
import type { Dependencies } from './dependencies.js';
import { createDocumentRoutes } from './documents/routes.js';
import { createEntitlementRoutes } from './entitlement/routes.js';
import { createHealthRoutes } from './health/routes.js';
import { createErrorHandler, formatValidationError } from './http/error-handler.js';
import { limitBodySize, logRequests, rejectForeignOrigins } from './http/middleware.js';
import { ApiError } from './http/responses.js';
import { createSessionRoutes } from './sessions/routes.js';

/** For every route but the documents, which set their own limit. */
const MAX_BODY_BYTES = 32 * 1024;

export function createApp(dependencies: Dependencies): OpenAPIHono {
  const { allowedOrigin, logger } = dependencies;
  const app = new OpenAPIHono({
    defaultHook: (result) => {
      if (!result.success) {
        throw new ApiError(400, 'invalidRequest', formatValidationError(result.error));
      }
    },
  });
  for (const name of ['accountToken', 'operatorToken']) {
    app.openAPIRegistry.registerComponent('securitySchemes', name, {
      type: 'http',
      scheme: 'bearer',
    });
  }

  app.use(logRequests(logger), rejectForeignOrigins(allowedOrigin));
  if (allowedOrigin !== undefined) {
    app.use(cors({ origin: allowedOrigin }));
  }
  app.use(except('/documents/*', limitBodySize(MAX_BODY_BYTES)));

  app.route('/', createHealthRoutes(dependencies));
  app.route('/', createAuthRoutes(dependencies));
  app.route('/', createAccountRoutes(dependencies));
  app.route('/', createEntitlementRoutes(dependencies));
  app.route('/', createDocumentRoutes(dependencies));
  app.route('/', createSessionRoutes(dependencies));

  app.notFound((context) =>
    context.json(new ApiError(404, 'notFound', 'No such route').toBody(), 404),
  );
  app.onError(createErrorHandler(logger));

  return app;
}

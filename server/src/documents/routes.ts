import { createRoute, OpenAPIHono } from '@hono/zod-openapi';
import {
  ACCOUNT_ERRORS,
  ACCOUNT_SECURITY,
  requireAccount,
  type AccountEnvironment,
} from '../auth/tokens.js';
import type { Dependencies } from '../dependencies.js';
import { limitBodySize } from '../http/middleware.js';
import { describeError, describeJson, describeJsonBody } from '../http/responses.js';
import {
  createDocumentSaver,
  deleteDocument,
  getDocument,
  listDocuments,
} from './document-store.js';
import {
  deleteQuerySchema,
  documentBackupSchema,
  documentPageSchema,
  documentParametersSchema,
  documentSummarySchema,
  documentUploadSchema,
  listQuerySchema,
} from './schemas.js';
import { MAX_UPLOAD_BYTES, parseUpload } from './upload.js';

const conflictResponse = describeError('revisionConflict: another device saved or deleted first');

const listRoute = createRoute({
  method: 'get',
  path: '/documents',
  operationId: 'listDocuments',
  security: ACCOUNT_SECURITY,
  request: { query: listQuerySchema },
  responses: {
    200: describeJson(documentPageSchema, 'Summaries in id order, deleted documents included'),
    ...ACCOUNT_ERRORS,
  },
});

const getRoute = createRoute({
  method: 'get',
  path: '/documents/{id}',
  operationId: 'getDocument',
  security: ACCOUNT_SECURITY,
  request: { params: documentParametersSchema },
  responses: {
    200: describeJson(documentBackupSchema, 'The document and its thumbnail'),
    404: describeError('notFound: the document is unknown or deleted'),
    ...ACCOUNT_ERRORS,
  },
});

const saveRoute = createRoute({
  method: 'put',
  path: '/documents/{id}',
  operationId: 'saveDocument',
  security: ACCOUNT_SECURITY,
  request: { params: documentParametersSchema, body: describeJsonBody(documentUploadSchema) },
  responses: {
    200: describeJson(documentSummarySchema, 'The document is stored at this revision'),
    403: describeError('documentLimitReached: the account holds 1,000 documents'),
    409: conflictResponse,
    413: describeError('payloadTooLarge: the document exceeds 1 MiB or the thumbnail 512 KiB'),
    ...ACCOUNT_ERRORS,
  },
});

const deleteRoute = createRoute({
  method: 'delete',
  path: '/documents/{id}',
  operationId: 'deleteDocument',
  security: ACCOUNT_SECURITY,
  request: { params: documentParametersSchema, query: deleteQuerySchema },
  responses: {
    200: describeJson(documentSummarySchema, 'The document is deleted, now or earlier'),
    404: describeError('notFound: the document is unknown'),
    409: conflictResponse,
    ...ACCOUNT_ERRORS,
  },
});

export function createDocumentRoutes(dependencies: Dependencies): OpenAPIHono<AccountEnvironment> {
  const { database } = dependencies;
  const saveDocument = createDocumentSaver(dependencies);
  const routes = new OpenAPIHono<AccountEnvironment>();
  // Authentication comes first, so that only an account can make the server buffer an upload.
  routes.use('/documents/*', requireAccount(database), limitBodySize(MAX_UPLOAD_BYTES));

  routes.openapi(listRoute, async (context) => {
    const page = await listDocuments(database, context.var.userId, context.req.valid('query'));
    return context.json(page, 200);
  });

  routes.openapi(getRoute, async (context) => {
    const key = { userId: context.var.userId, id: context.req.valid('param').id };
    return context.json(await getDocument(database, key), 200);
  });

  routes.openapi(saveRoute, async (context) => {
    const key = { userId: context.var.userId, id: context.req.valid('param').id };
    const upload = context.req.valid('json');
    const columns = parseUpload(key.id, upload);
    return context.json(await saveDocument(key, upload.baseRevision, columns), 200);
  });

  routes.openapi(deleteRoute, async (context) => {
    const key = { userId: context.var.userId, id: context.req.valid('param').id };
    const { baseRevision } = context.req.valid('query');
    return context.json(await deleteDocument(database, key, baseRevision), 200);
  });

  return routes;
}

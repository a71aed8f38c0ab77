import { createApiClient, hasErrorCode, type ApiSchemas } from './api-client';

const PAGE_SIZE = 1000;

export interface DocumentApi {
  /** Returns the summaries of all pages. */
  listDocuments(): Promise<ApiSchemas['DocumentSummary'][]>;
  /** Returns null if the document is deleted or was never stored. */
  getDocument(id: string): Promise<ApiSchemas['DocumentBackup'] | null>;
  saveDocument(upload: ApiSchemas['DocumentUpload']): Promise<ApiSchemas['DocumentSummary']>;
  /** Succeeds if the document is absent. */
  deleteDocument(id: string, baseRevision: number): Promise<void>;
}

function ignoreNotFound(error: unknown): null {
  if (hasErrorCode(error, 'notFound')) {
    return null;
  }
  throw error;
}

export function createDocumentApi(apiUrl: string, token: string): DocumentApi {
  const client = createApiClient(apiUrl, token);
  return {
    async listDocuments() {
      const summaries: ApiSchemas['DocumentSummary'][] = [];
      let cursor: string | null = null;
      do {
        const page: ApiSchemas['DocumentPage'] = (
          await client.get('/documents', { params: { cursor, limit: PAGE_SIZE } })
        ).data;
        summaries.push(...page.documents);
        cursor = page.nextCursor;
      } while (cursor !== null);
      return summaries;
    },
    getDocument: (id) => client.get(`/documents/${id}`).then(({ data }) => data, ignoreNotFound),
    saveDocument: async (upload) =>
      (await client.put(`/documents/${upload.document.id}`, upload)).data,
    async deleteDocument(id, baseRevision) {
      await client.delete(`/documents/${id}`, { params: { baseRevision } }).catch(ignoreNotFound);
    },
  };
}

import { z } from '@hono/zod-openapi';

const MAX_PAGE_SIZE = 1000;

const revisionSchema = z.int().nonnegative();

const showDocumentSchema = z
  .looseObject({
    id: z.guid(),
    // The app enforces the visible length; 60 emoji can take several hundred UTF-16 units.
    name: z
      .string()
      .min(1)
      .max(1024)
      .refine((name) => !name.includes('\0'), 'must not contain U+0000'),
    formatVersion: z.int().nonnegative(),
  })
  .openapi('ShowDocument', { description: 'Other properties are stored without validation' });

export const documentSummarySchema = z
  .object({
    id: z.guid(),
    name: z.string().openapi({ description: 'Empty for a deleted document' }),
    revision: revisionSchema,
    savedAt: z.iso.datetime(),
    deleted: z.boolean(),
  })
  .openapi('DocumentSummary');

export const documentPageSchema = z
  .object({ documents: z.array(documentSummarySchema), nextCursor: z.string().nullable() })
  .openapi('DocumentPage');

export const documentBackupSchema = z
  .object({
    revision: revisionSchema,
    savedAt: z.iso.datetime(),
    document: showDocumentSchema,
    thumbnail: z.string().nullable().openapi({ description: 'A JPEG in base64' }),
  })
  .openapi('DocumentBackup');

export const documentUploadSchema = z
  .object({
    baseRevision: revisionSchema.openapi({
      description: 'The revision that this save replaces, or 0 for a new document',
    }),
    document: showDocumentSchema,
    // `parseUpload` checks the encoding while it decodes, at a fraction of the cost of `z.base64`.
    thumbnail: z.string().nullable().optional().openapi({
      description: 'A JPEG in base64. null removes the stored one; omitting it keeps it',
    }),
  })
  .openapi('DocumentUpload');

export const documentParametersSchema = z.object({ id: z.guid() });

export const listQuerySchema = z.object({
  cursor: z.guid().optional().openapi({ description: 'nextCursor of the previous page' }),
  limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(200),
});

export const deleteQuerySchema = z.object({
  baseRevision: z.coerce.number<number>().int().min(1).optional().openapi({
    description: 'Delete only if this is still the current revision',
  }),
});

export type DocumentSummary = z.infer<typeof documentSummarySchema>;
export type DocumentPage = z.infer<typeof documentPageSchema>;
export type DocumentBackup = z.infer<typeof documentBackupSchema>;
export type DocumentUpload = z.infer<typeof documentUploadSchema>;
export type ListQuery = z.infer<typeof listQuerySchema>;

import { z } from 'zod';
import { documentSchema, FORMAT_VERSION, type ShowDocument } from './document-schema';

export type DocumentErrorCode = 'damaged' | 'newerVersion';
export type ParsedDocument = { document: ShowDocument } | { errorCode: DocumentErrorCode };

const newerVersionSchema = z.object({ formatVersion: z.number().gt(FORMAT_VERSION) });

export function parseDocument(json: unknown): ParsedDocument {
  const result = documentSchema.safeParse(json);
  if (result.success) {
    return { document: result.data };
  }
  return { errorCode: newerVersionSchema.safeParse(json).success ? 'newerVersion' : 'damaged' };
}

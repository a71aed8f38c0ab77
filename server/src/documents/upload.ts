import { ApiError } from '../http/responses.js';
import type { DocumentUpload } from './schemas.js';

const MAX_DOCUMENT_BYTES = 1024 * 1024;
const MAX_THUMBNAIL_BYTES = 512 * 1024;

/** Holds the largest document together with the largest thumbnail in base64. */
export const MAX_UPLOAD_BYTES = 2 * 1024 * 1024;

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

export interface DocumentColumns {
  name: string;
  content: string;
  /** Undefined keeps the stored thumbnail. */
  thumbnail: Buffer | null | undefined;
}

function assertSize(field: string, byteCount: number, maxBytes: number): void {
  if (byteCount > maxBytes) {
    const message = `${field} must be at most ${maxBytes} bytes, received ${byteCount}`;
    throw new ApiError(413, 'payloadTooLarge', message);
  }
}

function serializeDocument(document: DocumentUpload['document']): string {
  try {
    return JSON.stringify(document);
  } catch {
    // JSON.parse accepts nesting that overflows the stack of JSON.stringify.
    throw new ApiError(400, 'invalidRequest', 'document is nested too deeply');
  }
}

function decodeThumbnail(base64: string): Buffer {
  const thumbnail = Buffer.from(base64, 'base64');
  // The decoder skips characters that are not base64, which shortens its result.
  if (thumbnail.length !== Buffer.byteLength(base64, 'base64')) {
    throw new ApiError(400, 'invalidRequest', 'thumbnail must be base64');
  }
  assertSize('thumbnail', thumbnail.length, MAX_THUMBNAIL_BYTES);
  if (!thumbnail.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new ApiError(400, 'invalidRequest', 'thumbnail must be a JPEG');
  }
  return thumbnail;
}

/** Checks the rules that the schema cannot express, and returns the values to store. */
export function parseUpload(id: string, { document, thumbnail }: DocumentUpload): DocumentColumns {
  if (document.id.toLowerCase() !== id.toLowerCase()) {
    throw new ApiError(400, 'invalidRequest', 'document.id must equal the id in the path');
  }
  const content = serializeDocument(document);
  assertSize('document', Buffer.byteLength(content), MAX_DOCUMENT_BYTES);
  return {
    name: document.name,
    content,
    thumbnail: typeof thumbnail === 'string' ? decodeThumbnail(thumbnail) : thumbnail,
  };
}

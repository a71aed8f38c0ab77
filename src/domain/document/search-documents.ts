import type { ShowDocument } from './document-schema';
import { normalizeName } from './fields';

function foldText(text: string): string {
  return normalizeName(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Returns the shows whose name contains `query`, ignoring case and accents, newest first. */
export function searchDocuments(documents: readonly ShowDocument[], query: string): ShowDocument[] {
  const foldedQuery = foldText(query);
  return documents
    .filter(({ name }) => foldText(name).includes(foldedQuery))
    .sort((left, right) => Date.parse(right.updatedAt) - Date.parse(left.updatedAt));
}

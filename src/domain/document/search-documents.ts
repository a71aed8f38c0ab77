import type { ShowDocument } from './document-schema';
import { normalizeName } from './fields';

function foldText(text: string): string {
  return normalizeName(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** UTC timestamps of one format sort as text, which is much faster than parsing them. */
function compareNewestFirst(left: ShowDocument, right: ShowDocument): number {
  return Number(left.updatedAt < right.updatedAt) - Number(left.updatedAt > right.updatedAt);
}

/** Returns the shows whose name contains `query`, ignoring case and accents, newest first. */
export function searchDocuments(documents: readonly ShowDocument[], query: string): ShowDocument[] {
  const foldedQuery = foldText(query);
  return documents
    .filter(({ name }) => foldedQuery === '' || foldText(name).includes(foldedQuery))
    .sort(compareNewestFirst);
}

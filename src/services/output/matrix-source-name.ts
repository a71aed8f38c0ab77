import type { ShowDocument } from '../../domain/document/document-schema';
import { MATRIX_FEEDS } from '../../domain/output/output-schema';
import { findSource } from '../../domain/source/source-edits';
import { i18n } from '../../i18n';

export function getMatrixSourceName(document: ShowDocument, matrixSource: string): string {
  const feed = MATRIX_FEEDS.find((candidate) => candidate === matrixSource);
  if (feed) {
    return i18n.t(`outputs.feeds.${feed}`);
  }
  return findSource(document, matrixSource)?.name ?? i18n.t('common.black');
}

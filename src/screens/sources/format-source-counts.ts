import { MAX_INPUT_COUNT_PER_KIND } from '../../domain/entitlement/gates';
import { MAX_SOURCE_COUNT, type Source } from '../../domain/source/source-schema';
import { i18n } from '../../i18n';

/** Returns a text such as `5 of 64 sources · Phones 2 of 4`. */
export function formatSourceCounts(sources: readonly Source[]): string {
  const inputCounts = (['camera', 'ndi'] as const).flatMap((kind) => {
    const count = sources.filter((source) => source.kind === kind).length;
    return count > 0
      ? i18n.t(`phones.inputCounts.${kind}`, { count, limit: MAX_INPUT_COUNT_PER_KIND })
      : [];
  });
  const total = i18n.t('sources.count', { count: sources.length, limit: MAX_SOURCE_COUNT });
  return [total, ...inputCounts].join(' · ');
}

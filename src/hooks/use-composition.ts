import { useTranslation } from 'react-i18next';
import { findComposition } from '../domain/source/source-edits';
import { getTally, type Tally } from '../domain/switcher/tally';
import { isRoutedToStream } from '../services/source/source-tally';
import { useAppStore, useShow } from './use-runtime';

/** Returns the name of a source or layout, or "Black". */
export function useCompositionName(compositionId: string): string {
  const { t } = useTranslation();
  return useShow((document) => findComposition(document, compositionId)?.name) ?? t('common.black');
}

export function useTally(compositionId: string): Tally {
  const transition = useAppStore('switcher', (state) => state.transition);
  const statuses = useAppStore('outputs', (state) => state.statuses);
  return useShow((document) =>
    isRoutedToStream(document, { statuses }, compositionId)
      ? 'program'
      : getTally(document, transition, compositionId),
  );
}

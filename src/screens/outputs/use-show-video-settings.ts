import { useShallow } from 'zustand/react/shallow';
import type { ShowDocument } from '../../domain/document/document-schema';
import type { VideoSettings } from '../../domain/document/video-settings';
import { getShowVideoSettings } from '../../domain/entitlement/gates';
import { useAppStore, useShow } from '../../hooks/use-runtime';

export function useShowVideoSettings(): VideoSettings {
  const allowance = useAppStore('account', (state) => state);
  return useShow(useShallow((document: ShowDocument) => getShowVideoSettings(document, allowance)));
}

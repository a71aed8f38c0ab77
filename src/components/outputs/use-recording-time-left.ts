import { getShowVideoSettings } from '../../domain/entitlement/gates';
import { getRecordingTimeLeftMs } from '../../domain/output/free-space';
import { useAppStore, useShow } from '../../hooks/use-runtime';
import { getActiveOutputIds } from '../../stores/output-store';
import { formatTimeLeft } from './format-output-values';

/** Returns text such as "5 h left" for the running recorders, or else for the show's first one. */
export function useRecordingTimeLeft(): string | null {
  const document = useShow((show) => show);
  const allowance = useAppStore('account', (state) => state);
  return useAppStore('outputs', (state) => {
    const recorders = document.outputs.filter(({ kind }) => kind === 'record');
    if (state.freeByteCount === null || recorders.length === 0) {
      return null;
    }
    const activeRecorders = recorders.filter(({ id }) => getActiveOutputIds(state).includes(id));
    return formatTimeLeft(
      getRecordingTimeLeftMs(
        state.freeByteCount,
        activeRecorders.length > 0 ? activeRecorders : recorders.slice(0, 1),
        getShowVideoSettings(document, allowance),
      ),
    );
  });
}

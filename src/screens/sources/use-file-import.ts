import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlayControls } from '../../components/overlay/overlay-context';
import { useRuntime } from '../../hooks/use-runtime';
import { useTask } from '../../hooks/use-task';
import type { MediaPicker, PickedFile } from '../../platform/media-picker';
import { getUserMessage } from '../../services/user-error';

export interface FileImport {
  /** Opens the system's picker above the sheet, and closes the sheet once `importFile` succeeds. */
  pickAndImport(
    request: Parameters<MediaPicker['pickFile']>,
    importFile: (file: PickedFile) => Promise<unknown>,
  ): void;
  isBusy: boolean;
  /** Progress or failure, for a `Notice`. */
  notice: { tone: 'accent' | 'danger'; message: string } | null;
}

export function useFileImport(): FileImport {
  const { t } = useTranslation();
  const { platform, stores } = useRuntime();
  const { closeOverlay } = useOverlayControls();
  const { runTask, isRunning, errorMessage } = useTask();
  const isSheetOpen = useRef(true);
  const [fileName, setFileName] = useState<string>();
  const progress =
    isRunning && fileName
      ? ({ tone: 'accent', message: t('sources.importing', { name: fileName }) } as const)
      : null;

  useEffect(() => {
    isSheetOpen.current = true;
    return () => void (isSheetOpen.current = false);
  }, []);

  /** A long import outlasts a sheet that the operator closes, so its failure becomes a toast. */
  function reportFailure(error: unknown): void {
    if (isSheetOpen.current) {
      throw error;
    }
    stores.toasts.getState().showToast({ tone: 'danger', message: getUserMessage(error) });
  }

  return {
    isBusy: isRunning,
    notice: errorMessage ? { tone: 'danger', message: errorMessage } : progress,
    pickAndImport: (request, importFile) =>
      void runTask(async () => {
        setFileName(undefined);
        const file = await platform.mediaPicker.pickFile(...request);
        if (file) {
          setFileName(file.name);
          await importFile(file).then(() => closeOverlay(), reportFailure);
        }
      }),
  };
}

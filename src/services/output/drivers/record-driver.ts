import { getFreeSpaceLevel } from '../../../domain/output/free-space';
import type { RecordOutput } from '../../../domain/output/output-schema';
import { buildRecordingName } from '../../../domain/output/recording-name';
import { i18n } from '../../../i18n';
import { getOutputStatus } from '../../../stores/output-store';
import type { ServiceContext } from '../../service-context';
import { UserError } from '../../user-error';
import { getMatrixSourceName } from '../matrix-source-name';
import { getRecordingPath, type RecordingService } from '../recording-service';
import { startEngineRun } from './engine-run';
import type { OutputDriver, OutputRun, RunListener, RunSettings } from './output-driver';

export function createRecordDriver(
  { platform, stores }: ServiceContext,
  recordings: RecordingService,
): OutputDriver<RecordOutput> {
  async function checkFreeSpace(listener: RunListener): Promise<void> {
    if (getFreeSpaceLevel(await recordings.loadFreeByteCount()) === 'critical') {
      listener.onFailure(i18n.t('outputs.errors.spaceRanOut'));
    }
  }

  /** The app also stops a run that has failed, which leaves its output in error and not idle. */
  function announceSavedFile(outputId: string): void {
    if (getOutputStatus(stores.outputs.getState(), outputId).state === 'idle') {
      const message = i18n.t('outputs.alerts.recordingSaved');
      stores.toasts.getState().showToast({ tone: 'success', message });
    }
  }

  function startRecording(
    outputId: string,
    fileName: string,
    settings: RunSettings,
    listener: RunListener,
  ): OutputRun {
    stores.outputs.setState(({ openRecordingNames }) => ({
      openRecordingNames: [...openRecordingNames, fileName],
    }));
    const path = platform.fileSystem.resolvePath(getRecordingPath(fileName));
    let hasContent = false;
    return startEngineRun(platform.engine, { kind: 'file', path }, settings, {
      ...listener,
      onLive() {
        hasContent = true;
        listener.onLive();
      },
      // The engine's reports pace the check, because Android stops timers in the background.
      onStats(stats) {
        listener.onStats(stats);
        checkFreeSpace(listener).catch(console.warn);
      },
      onClosed(status) {
        stores.outputs.setState(({ openRecordingNames }) => ({
          openRecordingNames: openRecordingNames.filter((name) => name !== fileName),
        }));
        if (status === 'stopped' && hasContent) {
          announceSavedFile(outputId);
        }
      },
    });
  }

  return {
    recovery: 'fail',
    async prepareRun(output, document) {
      const existingNames = (await recordings.loadRecordings()).map(({ name }) => name);
      if (getFreeSpaceLevel(await recordings.loadFreeByteCount()) === 'critical') {
        throw new UserError(i18n.t('outputs.errors.noSpace'));
      }
      return (settings, listener) => {
        const source = getMatrixSourceName(document, settings.feed);
        const fileName = buildRecordingName(
          output.fileNamePattern,
          { show: document.name, source, startedAt: new Date() },
          [...existingNames, ...stores.outputs.getState().openRecordingNames],
        );
        return startRecording(output.id, fileName, settings, listener);
      };
    },
  };
}

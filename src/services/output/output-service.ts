import type { ShowDocument } from '../../domain/document/document-schema';
import {
  MAX_OUTPUT_COUNT,
  type Output,
  type StreamOutput,
} from '../../domain/output/output-schema';
import { findSrtLatencyMs } from '../../domain/output/srt-latency';
import { getPublicUrl, normalizeStreamAddress } from '../../domain/output/stream-address';
import { i18n } from '../../i18n';
import { getActiveOutputIds } from '../../stores/output-store';
import { deleteDocumentSecrets } from '../document-secrets';
import type { ServiceContext } from '../service-context';
import { UserError } from '../user-error';
import { startDeviceWarnings } from './device-warnings';
import { createDrivers } from './drivers/create-drivers';
import { findGoLiveWarning } from './go-live-warning';
import { trackRunningOutputs } from './interrupted-show';
import { startOutputAlerts } from './output-alerts';
import { createOutputSupervisor } from './output-supervisor';
import { createRecordingService, type RecordingService } from './recording-service';
import { writeStreamAddress } from './stream-secrets';

/** The lock refuses every method except `resumeOutputs` and `resetOutputs`. */
export interface OutputService extends RecordingService {
  /** Adds the output, or replaces the one with its id. */
  saveOutput(output: Exclude<Output, StreamOutput>): void;
  /** `output.url` is as it was typed or pasted. The document gets only its public part. */
  saveStreamOutput(output: StreamOutput, streamKey: string, passphrase?: string): Promise<void>;
  /** A running output follows at once. Throws a `UserError` at the device's encoder limit. */
  setMatrixSource(outputId: string, matrixSource: string): void;
  setOutputEnabled(outputId: string, isEnabled: boolean): void;
  removeOutput(outputId: string): Promise<void>;
  /** An output that cannot start stays idle, with a validation message in its status. */
  startOutput(outputId: string): Promise<void>;
  /** "Go live": starts the enabled outputs, and reports those that could not start in a toast. */
  startEnabledOutputs(): Promise<void>;
  /** Restarts the outputs that a crash interrupted, also in a show that was saved locked. */
  resumeOutputs(outputIds: string[]): Promise<void>;
  /** Skips the countdown of a reconnecting output. */
  retryOutput(outputId: string): void;
  /** Also clears an error or a validation message. */
  stopOutput(outputId: string): void;
  stopAllOutputs(): void;
  /** Stops every output, in spite of the lock, and forgets their errors. */
  resetOutputs(): void;
}

function assertOutputFits({ outputs }: ShowDocument, output: Output): void {
  const otherOutputs = outputs.filter(({ id }) => id !== output.id);
  if (otherOutputs.length >= MAX_OUTPUT_COUNT) {
    throw new UserError(i18n.t('outputs.errors.outputLimit', { limit: MAX_OUTPUT_COUNT }));
  }
  if (output.kind === 'hdmi' && otherOutputs.some(({ kind }) => kind === 'hdmi')) {
    throw new UserError(i18n.t('outputs.errors.hdmiLimit'));
  }
}

export function createOutputService(context: ServiceContext): OutputService {
  const { platform, stores } = context;
  const { editDocument, getEditableDocument } = stores.document.getState();
  const { showToast } = stores.toasts.getState();
  const recordings = createRecordingService(context);
  const supervisor = createOutputSupervisor(context, createDrivers(context, recordings));
  /** Incremented by "Stop all", which also cancels the starts that "Go live" has yet to make. */
  let resetCount = 0;
  startOutputAlerts(context);
  startDeviceWarnings(context);
  trackRunningOutputs(context);

  function isActive(outputId: string): boolean {
    return getActiveOutputIds(stores.outputs.getState()).includes(outputId);
  }

  function findEditableOutput(outputId: string): Output | undefined {
    return getEditableDocument()?.outputs.find(({ id }) => id === outputId);
  }

  function saveOutput(output: Output): void {
    const document = getEditableDocument();
    if (!document) {
      return;
    }
    assertOutputFits(document, output);
    if (isActive(output.id)) {
      supervisor.assertEncoderAvailable(document, output);
    } else {
      supervisor.stop(output.id);
    }
    editDocument(({ outputs }) => {
      const index = outputs.findIndex(({ id }) => id === output.id);
      outputs[index === -1 ? outputs.length : index] = output;
    });
  }

  function changeOutput(
    outputId: string,
    changes: Partial<Pick<Output, 'matrixSource' | 'isEnabled'>>,
  ): void {
    const output = findEditableOutput(outputId);
    if (output) {
      saveOutput({ ...output, ...changes });
    }
  }

  /** One at a time, so that an output that is refused takes no encoder from the next. */
  async function startOutputs(outputIds: string[]): Promise<void> {
    const initialResetCount = resetCount;
    const refusals: string[] = [];
    for (const outputId of outputIds) {
      // The operator may have changed or removed the output while an earlier one was starting.
      const { document } = stores.document.getState();
      const output = document?.outputs.find(({ id }) => id === outputId);
      if (!document || !output) {
        continue;
      }
      const message = await supervisor.start(document, output);
      if (resetCount !== initialResetCount) {
        return;
      }
      if (message) {
        refusals.push(i18n.t('outputs.alerts.notStarted', { name: output.name, message }));
      }
    }
    if (refusals.length > 0) {
      showToast({ tone: 'danger', message: refusals.join('\n') });
    }
  }

  function resetOutputs(): void {
    resetCount += 1;
    Object.keys(stores.outputs.getState().statuses).forEach(supervisor.stop);
  }

  return {
    ...recordings,
    saveOutput,
    resetOutputs,
    setMatrixSource: (outputId, matrixSource) => changeOutput(outputId, { matrixSource }),
    setOutputEnabled: (outputId, isEnabled) => changeOutput(outputId, { isEnabled }),
    async saveStreamOutput(typedOutput, streamKey, passphrase = '') {
      const document = getEditableDocument();
      if (!document) {
        return;
      }
      assertOutputFits(document, typedOutput);
      const address = normalizeStreamAddress({ url: typedOutput.url, streamKey, passphrase });
      const output = { ...typedOutput, url: getPublicUrl(address.url) };
      if (output.kind === 'srt') {
        output.latencyMs = findSrtLatencyMs(typedOutput.url) ?? output.latencyMs;
      }
      await writeStreamAddress(platform.secureStorage, document.id, output, address);
      if (getEditableDocument()?.id === document.id) {
        saveOutput(output);
      }
    },
    async removeOutput(outputId) {
      const document = getEditableDocument();
      if (document) {
        supervisor.stop(outputId);
        editDocument((draft) => {
          draft.outputs = draft.outputs.filter(({ id }) => id !== outputId);
        });
        await deleteDocumentSecrets(platform.secureStorage, document.id, 'output', outputId);
      }
    },
    async startOutput(outputId) {
      const document = getEditableDocument();
      const output = findEditableOutput(outputId);
      if (document && output) {
        await supervisor.start(document, output);
      }
    },
    async startEnabledOutputs() {
      const document = getEditableDocument();
      if (!document) {
        return;
      }
      const enabledOutputs = document.outputs.filter(({ isEnabled }) => isEnabled);
      const warning = findGoLiveWarning(document.outputs, stores.outputs.getState());
      if (warning) {
        showToast({ tone: 'warning', message: i18n.t(`outputs.alerts.${warning}`) });
      }
      await startOutputs(enabledOutputs.map(({ id }) => id));
    },
    resumeOutputs: startOutputs,

    retryOutput(outputId) {
      if (getEditableDocument()) {
        supervisor.retry(outputId);
      }
    },
    stopOutput(outputId) {
      if (getEditableDocument()) {
        supervisor.stop(outputId);
      }
    },
    stopAllOutputs() {
      if (getEditableDocument()) {
        resetOutputs();
      }
    },
  };
}

import type { EngineEvent } from '../../domain/engine/protocol';
import { getEffectiveVideoSettings } from '../../domain/entitlement/gates';
import { getVideoBitrateKbps } from '../../domain/output/bitrate';
import {
  MAX_OUTPUT_COUNT,
  type Output,
  type StreamOutput,
} from '../../domain/output/output-schema';
import { normalizeStreamAddress } from '../../domain/output/stream-address';
import { i18n } from '../../i18n';
import { getOutputStatus, isOutputActive, type OutputStatus } from '../../stores/output-store';
import { createId } from '../../utils/create-id';
import type { ServiceContext } from '../service-context';
import { getUserMessage, UserError } from '../user-error';
import { buildDestination } from './build-destination';
import { deleteStreamKeys, writeStreamKey } from './stream-keys';

export interface OutputService {
  /** Adds the output, or replaces the one with its id. */
  saveOutput(output: Output): void;
  saveStreamOutput(output: StreamOutput, streamKey: string): Promise<void>;
  removeOutput(outputId: string): Promise<void>;
  /** An incomplete output stays idle, with a validation message in its status. */
  startOutput(outputId: string): Promise<void>;
  stopOutput(outputId: string): void;
  /** Stops every output, in spite of the lock, and forgets their errors. */
  resetOutputs(): void;
}

export function createOutputService({ platform, stores }: ServiceContext): OutputService {
  const { editDocument, getEditableDocument } = stores.document.getState();

  function getStatus(outputId: string): OutputStatus {
    return getOutputStatus(stores.outputs.getState(), outputId);
  }

  function setStatus(outputId: string, status: OutputStatus): void {
    stores.outputs.setState(({ statuses }) => ({ statuses: { ...statuses, [outputId]: status } }));
  }

  function findOutputId(runId: string): string | undefined {
    return Object.entries(stores.outputs.getState().statuses).find(
      ([, status]) => 'runId' in status && status.runId === runId,
    )?.[0];
  }

  function stopRun(outputId: string): void {
    const status = getStatus(outputId);
    setStatus(outputId, { state: 'idle' });
    if ('runId' in status) {
      platform.engine.sendCommand({ type: 'stopOutput', runId: status.runId });
    }
  }

  function applyEngineEvent(event: EngineEvent): void {
    const outputId = event.type === 'outputStatus' && findOutputId(event.runId);
    if (!outputId) {
      return;
    }
    if (event.status === 'live') {
      setStatus(outputId, { state: 'live', runId: event.runId, startedAtMs: Date.now() });
    } else if (event.status === 'failed') {
      setStatus(outputId, { state: 'error', message: i18n.t(`outputs.errors.${event.errorCode}`) });
    }
  }
  platform.engine.subscribeToEvents(applyEngineEvent);

  const service: OutputService = {
    saveOutput(output) {
      editDocument(({ outputs }) => {
        const index = outputs.findIndex(({ id }) => id === output.id);
        if (index === -1 && outputs.length >= MAX_OUTPUT_COUNT) {
          throw new UserError(i18n.t('outputs.errors.outputLimit', { limit: MAX_OUTPUT_COUNT }));
        }
        outputs[index === -1 ? outputs.length : index] = output;
      });
      if (!isOutputActive(getStatus(output.id))) {
        setStatus(output.id, { state: 'idle' });
      }
    },
    async saveStreamOutput(output, typedKey) {
      const document = getEditableDocument();
      if (document) {
        const { url, streamKey } = normalizeStreamAddress({ url: output.url, streamKey: typedKey });
        service.saveOutput({ ...output, url });
        await writeStreamKey(platform.secureStorage, document.id, { ...output, url }, streamKey);
      }
    },
    async removeOutput(outputId) {
      const document = getEditableDocument();
      if (document) {
        stopRun(outputId);
        editDocument((draft) => {
          draft.outputs = draft.outputs.filter(({ id }) => id !== outputId);
        });
        await deleteStreamKeys(platform.secureStorage, document.id, outputId);
      }
    },
    async startOutput(outputId) {
      const document = getEditableDocument();
      const output = document?.outputs.find(({ id }) => id === outputId);
      if (!document || !output || isOutputActive(getStatus(outputId))) {
        return;
      }
      const runId = createId();
      setStatus(outputId, { state: 'starting', runId });
      try {
        const destination = await buildDestination(platform, document, output);
        const videoSettings = getEffectiveVideoSettings(
          document,
          stores.account.getState().entitlement,
        );
        if (findOutputId(runId)) {
          platform.engine.sendCommand({
            type: 'startOutput',
            runId,
            feed: output.matrixSource,
            destination,
            videoBitrateKbps: getVideoBitrateKbps(output, videoSettings),
          });
        }
      } catch (error) {
        setStatus(outputId, { state: 'idle', validationMessage: getUserMessage(error) });
      }
    },
    stopOutput(outputId) {
      if (getEditableDocument()) {
        stopRun(outputId);
      }
    },
    resetOutputs() {
      Object.keys(stores.outputs.getState().statuses).forEach(stopRun);
    },
  };
  return service;
}

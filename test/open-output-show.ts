import type { OutputErrorCode, OutputStats } from '../src/domain/engine/output-protocol';
import { createRtmpOutput, type StreamOutput } from '../src/domain/output/output-schema';
import { getOutputStatus } from '../src/stores/output-store';
import { createColorSource, createShow } from './factories';
import { openTestShow } from './test-runtime';

/** Opens a show with a source and a recorder. Its `report` methods answer for the latest run. */
export async function openOutputShow() {
  const runtime = await openTestShow(createShow([createColorSource({ name: 'Red' })]));
  const { engine } = runtime.platform;
  const { outputs } = runtime.services;
  const getRunId = () => engine.getLastCommand('startOutput')!.runId;

  const show = {
    ...runtime,
    engine,
    outputs,
    getRunId,
    recorderId: runtime.getDocument().outputs[0].id,
    getStatus: (outputId: string) => getOutputStatus(runtime.stores.outputs.getState(), outputId),
    getToast: () => runtime.stores.toasts.getState().toast?.message,
    getRunCount: () => engine.getCommands('startOutput').length,

    reportLive: () => engine.emitEvent({ type: 'outputStatus', runId: getRunId(), status: 'live' }),
    reportFailure: (errorCode: OutputErrorCode = 'connectionLost') =>
      engine.emitEvent({ type: 'outputStatus', runId: getRunId(), status: 'failed', errorCode }),
    reportStats: (stats: Partial<OutputStats> = {}) =>
      engine.emitEvent({
        type: 'outputStats',
        runId: getRunId(),
        ...{ bitrateKbps: 3100, droppedFrameCount: 0, congestion: 0, writtenByteCount: 0 },
        ...stats,
      }),
    reportLoad: (lateFrameRatio: number) =>
      engine.emitEvent({
        type: 'engineStats',
        frameCount: 0,
        lateFrameCount: 0,
        lateFrameRatio,
        renderLoad: 0.5,
      }),

    async addStream(fields: Partial<Omit<StreamOutput, 'kind'>> = {}, streamKey = 'key') {
      const output = { ...createRtmpOutput('Stream'), url: 'rtmp://host.test/live', ...fields };
      await outputs.saveStreamOutput(output, streamKey);
      return output.id;
    },
    async startUntilLive(outputId: string) {
      await outputs.startOutput(outputId);
      show.reportLive();
      return outputId;
    },
  };
  return show;
}

export type OutputShow = Awaited<ReturnType<typeof openOutputShow>>;

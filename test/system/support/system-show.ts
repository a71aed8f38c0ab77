import { readdirSync } from 'node:fs';
import path from 'node:path';
import { startHostEngine } from '../../../dev/engine/host-engine';
import { createNodeFileSystem } from '../../../dev/node-file-system';
import type { EngineEvent } from '../../../src/domain/engine/protocol';
import { createRtmpOutput } from '../../../src/domain/output/output-schema';
import type { MediaEngine } from '../../../src/platform/media-engine';
import { createAppRuntime } from '../../../src/services/create-app-runtime';
import { RECORDING_DIRECTORY } from '../../../src/services/library/storage-paths';
import { getOutputStatus } from '../../../src/stores/output-store';
import { createFakePlatform } from '../../fakes/fake-platform';
import { openNewShow } from '../../open-new-show';
import { waitUntil } from '../../wait-until';
import { addCleanup, createTemporaryDirectory } from './cleanup';

/** Software GL and x264 keep up with this size on two busy cores. */
const FRAME_SIZE = { width: 640, height: 360 };

/** Opens an empty Pro show with the app's own stores and services on the real engine. */
export async function openSystemShow(environment: NodeJS.ProcessEnv = {}) {
  const fileSystem = createNodeFileSystem(createTemporaryDirectory());
  const host = startHostEngine(environment);
  const events: EngineEvent[] = [];
  host.subscribeToEvents((event) => events.push(event));
  const engine: MediaEngine = {
    subscribeToEvents: host.subscribeToEvents,
    sendCommand: (command) =>
      host.sendCommand(
        command.type === 'setFormat'
          ? { ...command, format: { ...command.format, ...FRAME_SIZE } }
          : command,
      ),
  };
  const platform = { ...createFakePlatform(), engine, fileSystem };
  const runtime = createAppRuntime(platform);
  const { stores, services } = runtime;
  await openNewShow(runtime);
  addCleanup(async () => {
    stores.document.getState().forceEdit((draft) => (draft.locked = false));
    await services.show.closeShow();
    await host.stop();
  });

  const getDocument = () => stores.document.getState().document!;
  const getStatus = (outputId: string) => getOutputStatus(stores.outputs.getState(), outputId);

  return {
    ...runtime,
    platform,
    host,
    events,
    getDocument,
    getStatus,
    recorderId: getDocument().outputs[0].id,

    async addClip(filePath: string) {
      const sourceId = await services.sources.addFileSource('media', {
        name: path.basename(filePath),
        uri: filePath,
      });
      await waitUntil(() => stores.sources.getState().mediaPositions[sourceId]);
      return sourceId;
    },
    async addStream(url: string, streamKey: string) {
      const output = createRtmpOutput('Stream');
      await services.outputs.saveStreamOutput({ ...output, url }, streamKey);
      return output.id;
    },
    async startOutput(outputId: string) {
      await services.outputs.startOutput(outputId);
      await waitUntil(() => getStatus(outputId).state === 'live');
    },
    /** Resolves when the engine has closed the connection or file. */
    async stopOutput(outputId: string) {
      const { runId } = getStatus(outputId) as { runId: string };
      services.outputs.stopOutput(outputId);
      await waitUntil(() =>
        events.some(
          (event) =>
            event.type === 'outputStatus' && event.runId === runId && event.status === 'stopped',
        ),
      );
    },
    getRecordingPath() {
      const directory = fileSystem.resolvePath(RECORDING_DIRECTORY);
      return path.join(directory, readdirSync(directory)[0]);
    },
  };
}

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { addCleanup } from '../../system/support/cleanup';
import { attachProgramMonitor } from '../../system/support/program-monitor';
import { openSystemShow } from '../../system/support/system-show';
import { waitUntil } from '../../wait-until';

const CAMERA_PATH = path.resolve(__dirname, '../../../engine/build/tests/ndi-test-camera');
const MAX_COLOR_ERROR = 16;

export const CAMERA_SENDER_NAME = 'TEST (Camera)';
export const CAMERA_COLOR = [200, 60, 30];

function assertNetworkIsolation() {
  if (Object.keys(networkInterfaces()).some((name) => name !== 'lo')) {
    throw new Error('NDI tests must run in a loopback-only namespace. Use .ci/run-ndi-tests');
  }
}

/** Starts a real PTZ sender. `state` holds what it has received. */
export function startTestCamera() {
  assertNetworkIsolation();
  const cameraProcess = spawn(CAMERA_PATH, { stdio: ['pipe', 'pipe', 'inherit'] });
  const closed = once(cameraProcess, 'close');
  const state = { isOnProgram: false, isOnPreview: false, commandXml: '' };
  createInterface(cameraProcess.stdout).on('line', (line) =>
    Object.assign(state, JSON.parse(line)),
  );

  async function stop() {
    cameraProcess.stdin.destroy();
    await closed;
  }
  addCleanup(stop);
  return { state, stop };
}

/** Opens an empty show on the real engine with the real NDI runtime. */
export async function openNdiShow() {
  assertNetworkIsolation();
  const show = await openSystemShow();
  const readProgramColor = attachProgramMonitor(show.host);
  const getSourceStatus = (sourceId: string) =>
    show.stores.sources.getState().statuses[sourceId]?.status;

  return {
    ...show,
    getSourceStatus,
    hasProgramColor: (expectedColor: number[]) =>
      readProgramColor(0.5, 0.5).every(
        (value, index) => Math.abs(value - expectedColor[index]) <= MAX_COLOR_ERROR,
      ),
    /** Discovers and adds a sender, and resolves to the source's id once it is live. */
    async addSender(senderName: string) {
      show.services.ndi.setDiscovery(true);
      await waitUntil(() => show.stores.ndi.getState().senderNames.includes(senderName));
      show.services.ndi.addSender(senderName, 'full');
      const sourceId = show.getDocument().sources.at(-1)!.id;
      await waitUntil(() => getSourceStatus(sourceId) === 'live');
      return sourceId;
    },
  };
}

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { findFreePort } from '../../../dev/find-free-port';
import { waitUntil } from '../../wait-until';
import { addCleanup, createTemporaryDirectory } from './cleanup';

/** Starts MediaMTX on loopback. It records every stream that it receives. */
export async function startReceiver() {
  const directory = createTemporaryDirectory();
  const rtmpPort = await findFreePort();
  const configPath = path.join(directory, 'mediamtx.yml');
  const config = {
    rtsp: false,
    hls: false,
    webrtc: false,
    srt: false,
    rtmpAddress: `127.0.0.1:${rtmpPort}`,
    paths: {
      all_others: {
        record: true,
        recordPath: `${directory}/received/%path/%s-%f`,
        recordPartDuration: '100ms',
      },
    },
  };
  writeFileSync(configPath, JSON.stringify(config));

  const receiverProcess = spawn('mediamtx', [configPath], { cwd: directory });
  const closed = once(receiverProcess, 'close');
  let log = '';
  receiverProcess.stdout.on('data', (chunk) => (log += chunk));
  addCleanup(() => receiverProcess.kill('SIGKILL') && closed);
  await waitUntil(() => log.includes('[RTMP]'));

  return {
    rtmpUrl: `rtmp://127.0.0.1:${rtmpPort}/live`,
    /** Waits for the publisher to disconnect, and returns the file of what it sent. */
    async getReceivedFile(streamKey: string) {
      await waitUntil(() => log.includes('recording stopped'));
      const streamDirectory = path.join(directory, 'received/live', streamKey);
      return path.join(streamDirectory, readdirSync(streamDirectory)[0]);
    },
  };
}

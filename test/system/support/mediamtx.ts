import { execFileSync, spawn } from 'node:child_process';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { findFreePort } from '../../../dev/find-free-port';
import { waitUntil } from '../../wait-until';

export interface ReceiverOptions {
  /** Rejects every other key. By default all are accepted. */
  acceptedStreamKey?: string;
  srtPassphrase?: string;
  /** The certificate's subjectAltName. The default matches `rtmpsUrl`. */
  certificateName?: string;
}

async function findFreeUdpPort() {
  const socket = createSocket('udp4').bind(0, '127.0.0.1');
  await once(socket, 'listening');
  const { port } = socket.address();
  await once(socket.close(), 'close');
  return port;
}

function createSelfSignedCertificate(directory: string, subjectAltName: string) {
  const command =
    'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -days 1 -subj /CN=receiver ' +
    `-keyout server.key -out server.crt -addext subjectAltName=${subjectAltName}`;
  execFileSync('openssl', command.split(' '), { cwd: directory, stdio: 'pipe' });
  return path.join(directory, 'server.crt');
}

/**
 * Starts MediaMTX on loopback with RTMP, RTMPS and SRT. It records every stream in `directory`.
 * The caller must call `kill`; tests use `startReceiver`, which does.
 */
export async function startMediaMtx(directory: string, options: ReceiverOptions = {}) {
  const caFilePath = createSelfSignedCertificate(
    directory,
    options.certificateName ?? 'IP:127.0.0.1',
  );
  const [rtmpPort, rtmpsPort, srtPort] = await Promise.all([
    findFreePort(),
    findFreePort(),
    findFreeUdpPort(),
  ]);
  const pathName = options.acceptedStreamKey ? `live/${options.acceptedStreamKey}` : 'all_others';
  const config = {
    rtsp: false,
    hls: false,
    webrtc: false,
    rtmpEncryption: 'optional',
    rtmpAddress: `127.0.0.1:${rtmpPort}`,
    rtmpsAddress: `127.0.0.1:${rtmpsPort}`,
    srtAddress: `127.0.0.1:${srtPort}`,
    paths: {
      [pathName]: {
        record: true,
        recordPath: `${directory}/received/%path/%s-%f`,
        recordPartDuration: '100ms',
        srtPublishPassphrase: options.srtPassphrase,
      },
    },
  };
  writeFileSync(path.join(directory, 'mediamtx.yml'), JSON.stringify(config));

  let log = '';
  let killProcess: () => Promise<unknown>;

  async function startProcess() {
    const receiverProcess = spawn('mediamtx', ['mediamtx.yml'], { cwd: directory });
    const closed = once(receiverProcess, 'close');
    log = '';
    receiverProcess.stdout.on('data', (chunk) => (log += chunk));
    killProcess = () => {
      receiverProcess.kill('SIGKILL');
      return closed;
    };
    await waitUntil(() => log.includes('[SRT]') || receiverProcess.exitCode !== null);
    if (receiverProcess.exitCode !== null) {
      throw new Error(`MediaMTX did not start: ${log}`);
    }
  }

  await startProcess();

  return {
    rtmpPort,
    rtmpUrl: `rtmp://127.0.0.1:${rtmpPort}/live`,
    rtmpsUrl: `rtmps://127.0.0.1:${rtmpsPort}/live`,
    srtUrl: `srt://127.0.0.1:${srtPort}`,
    /** The engine host trusts `rtmpsUrl` when this is its SSL_CERT_FILE. */
    caFilePath,
    /** Returns the SRT stream id that publishes under `streamKey`. */
    getSrtStreamId: (streamKey: string) => `#!::r=live/${streamKey},m=publish`,
    kill: () => killProcess(),
    /** Starts again on the same ports after `kill`. */
    restart: startProcess,
    /** Waits for the publisher to disconnect, and returns the file of its last connection. */
    async getReceivedFile(streamKey: string) {
      const countLines = (text: string) =>
        log.split(`[path live/${streamKey}] [recorder] ${text}`).length - 1;
      // Each connection logs "recording N tracks" and then "recording stopped".
      await waitUntil(() => {
        const stoppedCount = countLines('recording stopped');
        return stoppedCount > 0 && countLines('recording') === 2 * stoppedCount;
      });
      const streamDirectory = path.join(directory, 'received/live', streamKey);
      return path.join(streamDirectory, ...readdirSync(streamDirectory).sort().slice(-1));
    },
  };
}

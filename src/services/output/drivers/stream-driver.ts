import type { Destination } from '../../../domain/engine/output-protocol';
import type { StreamOutput } from '../../../domain/output/output-schema';
import { findStreamAddressError, type StreamAddress } from '../../../domain/output/stream-address';
import { i18n } from '../../../i18n';
import type { ServiceContext } from '../../service-context';
import { UserError } from '../../user-error';
import { readStreamAddress } from '../stream-secrets';
import { startEngineRun } from './engine-run';
import type { OutputDriver } from './output-driver';

function buildDestination(
  output: StreamOutput,
  { url, streamKey, passphrase }: StreamAddress,
): Destination {
  if (output.kind === 'rtmp') {
    return { kind: 'rtmp', url, streamKey };
  }
  const { latencyMs } = output;
  return { kind: 'srt', url, streamId: streamKey, passphrase: passphrase || null, latencyMs };
}

/** RTMP, RTMPS and SRT. */
export function createStreamDriver({ platform }: ServiceContext): OutputDriver<StreamOutput> {
  const { engine, network, secureStorage } = platform;
  return {
    recovery: 'retry',
    availability: {
      getUnavailableReason: () => (network.isOnline() ? null : i18n.t('outputs.errors.offline')),
      subscribe: network.subscribeToOnline,
    },
    async prepareRun(output, document) {
      const address = await readStreamAddress(secureStorage, document.id, output);
      const errorCode = findStreamAddressError(output.kind, address);
      if (errorCode) {
        throw new UserError(i18n.t(`outputs.errors.${errorCode}`));
      }
      return (settings, listener) =>
        startEngineRun(engine, buildDestination(output, address), settings, listener);
    },
  };
}

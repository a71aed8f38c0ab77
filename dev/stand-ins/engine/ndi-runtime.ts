import { hasNdiSdk, SIMULATED_SENDERS, stoppedSenderNames } from '../simulated-ndi-network';
import type { FindSource } from './source-registry';
import type { StandInContext } from './stand-in-context';

/** Answers like the standard SDK on iOS. An output reports that it is live and sends nothing. */
export function startNdiRuntime(
  { emitEvent, onCommand }: StandInContext,
  findSource: FindSource,
): void {
  let isDiscovering = false;

  function reportCapabilities(): void {
    const isAvailable = hasNdiSdk.getValue();
    emitEvent({
      type: 'ndiCapabilities',
      isAvailable,
      canReceiveHx3: isAvailable,
      canSendHx3: false,
    });
  }

  function reportSenders(): void {
    if (isDiscovering) {
      const senderNames = SIMULATED_SENDERS.map(({ name }) => name).filter(
        (name) => !stoppedSenderNames.getValue().includes(name),
      );
      emitEvent({ type: 'ndiSenders', senderNames });
    }
  }

  hasNdiSdk.subscribe(reportCapabilities);
  stoppedSenderNames.subscribe(reportSenders);
  onCommand('getNdiCapabilities', reportCapabilities);
  onCommand('setNdiDiscovery', ({ isActive }) => {
    isDiscovering = isActive;
    reportSenders();
  });
  onCommand('controlPtz', (command) => findSource(command.sourceId)?.controlPtz?.(command));
  onCommand('startNdiOutput', ({ runId }) =>
    emitEvent({ type: 'ndiOutputStatus', runId, status: 'live', mode: 'full' }),
  );
  onCommand('stopNdiOutput', ({ runId }) =>
    emitEvent({ type: 'ndiOutputStatus', runId, status: 'stopped' }),
  );
}

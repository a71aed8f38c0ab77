import type { ShowDocument } from '../../domain/document/document-schema';
import { getShowVideoSettings } from '../../domain/entitlement/gates';
import { countEncoders } from '../../domain/output/encoder-count';
import type { Output } from '../../domain/output/output-schema';
import { getNdiOutputMode } from '../../stores/ndi-store';
import { getActiveOutputIds } from '../../stores/output-store';
import { assertEncoderCount } from '../account/gate-checks';
import type { ServiceContext } from '../service-context';
import { getUserMessage } from '../user-error';
import type { OutputDrivers } from './drivers/create-drivers';
import { trackForeground } from './foreground-tracker';
import { OutputRunner, setOutputStatus } from './output-runner';

/** Owns the runners of the open show. It does not check the lock. */
export interface OutputSupervisor {
  /** Resolves to the reason of a refusal, which is also in the output's status, or to null. */
  start(document: ShowDocument, output: Output): Promise<string | null>;
  /** Also clears an error or a validation message. */
  stop(outputId: string): void;
  retry(outputId: string): void;
  /** Throws a `UserError` if the device cannot encode `output` beside the other active outputs. */
  assertEncoderAvailable(document: ShowDocument, output: Output): void;
}

export function createOutputSupervisor(
  { platform, stores }: ServiceContext,
  drivers: OutputDrivers,
): OutputSupervisor {
  const runners = new Map<string, OutputRunner>();
  const foreground = trackForeground(platform.lifecycle, () =>
    runners.forEach((runner) => runner.restartReconnection()),
  );

  function getOutputs(): Output[] {
    return stores.document.getState().document?.outputs ?? [];
  }

  stores.document.subscribe(() =>
    getOutputs().forEach((output) => runners.get(output.id)?.updateOutput(output)),
  );

  // Android stops JavaScript's timers in the background, while the engine still reports each second.
  platform.engine.subscribeToEvents(({ type }) => {
    if (type === 'engineStats' && !foreground.isForeground()) {
      runners.forEach((runner) => runner.runOverdueTimers());
    }
  });

  for (const [kind, { availability }] of Object.entries(drivers)) {
    const applyAvailability = (): void => {
      stores.outputs.setState(({ unavailableReasons }) => ({
        unavailableReasons: { ...unavailableReasons, [kind]: availability?.getUnavailableReason() },
      }));
      getOutputs()
        .filter((output) => output.kind === kind)
        .forEach(({ id }) => runners.get(id)?.handleAvailabilityChange());
    };
    applyAvailability();
    availability?.subscribe(applyAvailability);
  }

  function assertEncoderAvailable(document: ShowDocument, output: Output): void {
    const activeIds = getActiveOutputIds(stores.outputs.getState());
    const otherOutputs = document.outputs.filter(
      ({ id }) => id !== output.id && activeIds.includes(id),
    );
    const videoSettings = getShowVideoSettings(document, stores.account.getState());
    const ndiMode = getNdiOutputMode(stores.ndi.getState());
    assertEncoderCount(stores, countEncoders([...otherOutputs, output], videoSettings, ndiMode));
  }

  return {
    assertEncoderAvailable,
    async start(document, output) {
      if (getActiveOutputIds(stores.outputs.getState()).includes(output.id)) {
        return null;
      }
      try {
        assertEncoderAvailable(document, output);
        const runner = new OutputRunner(stores, foreground, drivers[output.kind], document, output);
        runners.set(output.id, runner);
        await runner.start();
        return null;
      } catch (error) {
        const validationMessage = getUserMessage(error);
        setOutputStatus(stores, output.id, { state: 'idle', validationMessage });
        return validationMessage;
      }
    },
    stop(outputId) {
      runners.get(outputId)?.stop();
      runners.delete(outputId);
      setOutputStatus(stores, outputId, { state: 'idle' });
    },
    retry: (outputId) => runners.get(outputId)?.retry(),
  };
}

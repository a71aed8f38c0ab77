import type { ShowDocument } from '../../domain/document/document-schema';
import { getShowVideoSettings } from '../../domain/entitlement/gates';
import { countEncoders } from '../../domain/output/encoder-count';
import type { Output, OutputKind } from '../../domain/output/output-schema';
import { i18n } from '../../i18n';
import { getNdiOutputMode } from '../../stores/ndi-store';
import { getActiveOutputIds, getOutputStatus } from '../../stores/output-store';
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

  /** An output that was refused for `reason` stays marked as not started, without the old cause. */
  function updateRefusal(outputId: string, reason: string): void {
    const status = getOutputStatus(stores.outputs.getState(), outputId);
    if (status.state === 'idle' && status.validationMessage === reason) {
      const validationMessage = i18n.t('outputs.errors.availableAgain');
      setOutputStatus(stores, outputId, { state: 'idle', validationMessage });
    }
  }

  function applyAvailability(kind: OutputKind): void {
    const { unavailableReasons } = stores.outputs.getState();
    const previousReason = unavailableReasons[kind];
    const reason = drivers[kind].availability?.getUnavailableReason();
    stores.outputs.setState({ unavailableReasons: { ...unavailableReasons, [kind]: reason } });
    for (const { id } of getOutputs().filter((output) => output.kind === kind)) {
      runners.get(id)?.handleAvailabilityChange();
      if (previousReason && !reason) {
        updateRefusal(id, previousReason);
      }
    }
  }

  for (const kind of Object.keys(drivers) as OutputKind[]) {
    applyAvailability(kind);
    drivers[kind].availability?.subscribe(() => applyAvailability(kind));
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

import type { ShowDocument } from '../../domain/document/document-schema';
import { getShowVideoSettings } from '../../domain/entitlement/gates';
import { getVideoBitrateKbps } from '../../domain/output/bitrate';
import type { Output } from '../../domain/output/output-schema';
import { appendStats, resetLinkStats, type OutputStatus } from '../../domain/output/output-status';
import { i18n } from '../../i18n';
import type { Stores } from '../../stores/create-stores';
import { getOutputStatus } from '../../stores/output-store';
import { createId } from '../../utils/create-id';
import { omitKey } from '../../utils/omit-key';
import { getUserMessage, UserError } from '../user-error';
import type { OutputDriver, OutputRun, RunListener } from './drivers/output-driver';
import type { ForegroundTracker } from './foreground-tracker';
import { createReconnectTimers } from './reconnect-timers';

export function setOutputStatus(stores: Stores, outputId: string, status: OutputStatus): void {
  stores.outputs.setState(({ statuses }) => ({ statuses: { ...statuses, [outputId]: status } }));
}

/** The state machine of one output, from Start until it is stopped or in error. */
export class OutputRunner {
  /** Null between runs. Callbacks of any other run are ignored. */
  private runId: string | null = null;
  private run: OutputRun | null = null;
  private readonly timers = createReconnectTimers(
    () => this.retry(),
    () => this.handleTimeout(),
  );

  constructor(
    private readonly stores: Stores,
    private readonly foreground: ForegroundTracker,
    private readonly driver: OutputDriver,
    private readonly document: ShowDocument,
    private output: Output,
  ) {}

  /** Resolves once the first run has been requested. Rejects if the output cannot start. */
  async start(): Promise<void> {
    const runId = createId();
    this.stores.outputs.setState(({ health }) => ({ health: omitKey(health, this.output.id) }));
    this.setStatus({ state: 'starting', runId });
    await this.startRun(runId);
  }

  stop(): void {
    this.finish({ state: 'idle' });
  }

  /** Applies the matrix source at once, and other settings from the next run. */
  updateOutput(output: Output): void {
    if (output.matrixSource !== this.output.matrixSource) {
      this.run?.setFeed(output.matrixSource);
    }
    this.output = output;
  }

  /** Starts an attempt now if the output is reconnecting and none is under way. */
  retry(): void {
    const status = this.getStatus();
    if (status.state === 'reconnecting' && this.runId === null) {
      this.timers.cancelRetry();
      this.setStatus({ ...status, retryAtMs: null });
      this.startRun(createId()).catch((error) => this.handleFailure(getUserMessage(error)));
    }
  }

  handleAvailabilityChange(): void {
    const reason = this.driver.availability?.getUnavailableReason();
    if (!reason) {
      this.retry();
    } else if (this.runId !== null) {
      this.handleFailure(reason);
    }
  }

  /** Retries now, with the reconnect schedule and its timeout starting over. */
  restartReconnection(): void {
    if (this.getStatus().state === 'reconnecting' && this.driver.recovery === 'retry') {
      this.timers.restart();
    }
    this.retry();
  }

  runOverdueTimers(): void {
    this.timers.runOverdue();
  }

  private getStatus(): OutputStatus {
    return getOutputStatus(this.stores.outputs.getState(), this.output.id);
  }

  private setStatus(status: OutputStatus): void {
    setOutputStatus(this.stores, this.output.id, status);
  }

  private async startRun(runId: string): Promise<void> {
    const unavailableReason = this.driver.availability?.getUnavailableReason();
    if (unavailableReason) {
      throw new UserError(unavailableReason);
    }
    this.runId = runId;
    try {
      const startRun = await this.driver.prepareRun(this.output, this.document);
      if (this.runId === runId) {
        const videoSettings = getShowVideoSettings(this.document, this.stores.account.getState());
        const videoBitrateKbps = getVideoBitrateKbps(this.output, videoSettings);
        const settings = { runId, feed: this.output.matrixSource, videoBitrateKbps };
        this.run = startRun(settings, this.createListener(runId));
      }
    } catch (error) {
      if (this.runId === runId) {
        this.runId = null;
        throw error;
      }
    }
  }

  private createListener(runId: string): RunListener {
    const outputId = this.output.id;
    const earlierDropCount =
      this.stores.outputs.getState().health[outputId]?.droppedFrameCount ?? 0;
    return {
      onLive: () => this.runId === runId && this.handleLive(runId),
      onFailure: (message) => this.runId === runId && this.handleFailure(message),
      onStats: (stats) => {
        if (this.runId === runId) {
          const droppedFrameCount = earlierDropCount + stats.droppedFrameCount;
          this.stores.outputs.setState(({ health }) => ({
            health: {
              ...health,
              [outputId]: appendStats(health[outputId], { ...stats, droppedFrameCount }),
            },
          }));
        }
      },
    };
  }

  private handleLive(runId: string): void {
    const status = this.getStatus();
    const startedAtMs = status.state === 'reconnecting' ? status.startedAtMs : Date.now();
    const { health } = this.stores.outputs.getState();
    const previousHealth = health[this.output.id];
    if (previousHealth) {
      this.stores.outputs.setState({
        health: { ...health, [this.output.id]: resetLinkStats(previousHealth) },
      });
    }
    this.timers.cancelAll();
    this.setStatus({ state: 'live', runId, startedAtMs });
  }

  private handleFailure(message: string): void {
    const status = this.getStatus();
    if (status.state === 'idle' || status.state === 'error') {
      return;
    }
    if (status.state === 'starting' || !this.canRecover(status.state)) {
      this.finish({ state: 'error', message });
      return;
    }
    this.endRun();
    const { recovery } = this.driver;
    if (recovery === 'retry' && status.state === 'live') {
      this.timers.restart();
    }
    const retryAtMs = recovery === 'retry' ? this.timers.scheduleRetry() : null;
    this.setStatus({ state: 'reconnecting', startedAtMs: status.startedAtMs, message, retryAtMs });
    if (recovery === 'fail' && this.foreground.isForeground()) {
      this.retry();
    }
  }

  /** Every kind gets one new run after the operating system has interrupted it. */
  private canRecover(state: 'live' | 'reconnecting'): boolean {
    return (
      this.driver.recovery !== 'fail' ||
      (state === 'live' && this.foreground.isInterruptionLikely())
    );
  }

  private handleTimeout(): void {
    const status = this.getStatus();
    if (!this.foreground.isForeground()) {
      // Nobody can act on an error while the app is in the background.
      this.restartReconnection();
    } else if (status.state === 'reconnecting') {
      const message = i18n.t('outputs.errors.reconnectTimeout', { cause: status.message });
      this.finish({ state: 'error', message });
    }
  }

  private endRun(): void {
    const { run } = this;
    this.runId = null;
    this.run = null;
    run?.stop();
  }

  private finish(status: OutputStatus): void {
    this.endRun();
    this.timers.cancelAll();
    this.setStatus(status);
  }
}

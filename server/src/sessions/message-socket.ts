import type { WebSocket } from 'ws';
import type { SocketLimits } from '../limits.js';
import { CLOSE_CODES, type CameraEvent, type CloseReason, type OperatorEvent } from './protocol.js';

const MAX_BUFFERED_BYTES = 256 * 1024;

export interface SocketHandler {
  handleOpen(): Promise<void>;
  handleMessage(text: string): Promise<void>;
  handleClose(): Promise<void>;
  /** Maps an error that one of the other methods threw to the reason for closing. */
  handleError(error: unknown): CloseReason;
}

/**
 * Wraps a WebSocket with heartbeats and bounds on message rate and buffering. It calls its
 * handler serially, so messages take effect in the order in which they were sent.
 */
export class MessageSocket {
  /** Messages allowed per heartbeat interval, and also in the queue. */
  maxMessageCount: number;

  private queue = Promise.resolve();
  private queuedMessageCount = 0;
  private recentMessageCount = 0;
  private unansweredPingCount = 0;
  private isClosedByServer = false;

  constructor(
    private readonly socket: WebSocket,
    private readonly limits: SocketLimits,
  ) {
    this.maxMessageCount = limits.maxCameraMessages;
  }

  /** Resolves once the socket is closed and `handler` has finished. Never rejects. */
  async serveMessages(handler: SocketHandler): Promise<void> {
    const heartbeatTimer = setInterval(() => this.sendHeartbeat(), this.limits.heartbeatIntervalMs);
    this.enqueueTask(handler, () => handler.handleOpen());
    this.socket.on('message', (data) => this.enqueueMessage(handler, data.toString()));
    this.socket.on('ping', () => this.countMessage());
    this.socket.on('pong', () => {
      this.unansweredPingCount = 0;
      this.countMessage();
    });

    await new Promise((resolve) => this.socket.once('close', resolve));
    clearInterval(heartbeatTimer);
    this.enqueueTask(handler, () => handler.handleClose());
    await this.queue;
  }

  sendEvent(event: CameraEvent | OperatorEvent): void {
    if (this.socket.bufferedAmount > MAX_BUFFERED_BYTES) {
      this.socket.terminate();
    } else if (this.socket.readyState === this.socket.OPEN) {
      this.socket.send(JSON.stringify(event));
    }
  }

  /** Discards queued messages. After a close by the peer they still run, `leave` included. */
  close(reason: CloseReason): void {
    this.isClosedByServer = true;
    this.socket.close(CLOSE_CODES[reason], reason);
  }

  private enqueueMessage(handler: SocketHandler, text: string): void {
    this.countMessage();
    if (this.isClosedByServer) {
      return;
    }
    this.queuedMessageCount++;
    this.enqueueTask(handler, async () => {
      this.queuedMessageCount--;
      if (!this.isClosedByServer) {
        await handler.handleMessage(text);
      }
    });
  }

  private enqueueTask(handler: SocketHandler, task: () => Promise<void>): void {
    this.queue = this.queue
      .then(task)
      .catch((error: unknown) => this.close(handler.handleError(error)));
  }

  private countMessage(): void {
    this.recentMessageCount++;
    if (Math.max(this.recentMessageCount, this.queuedMessageCount) > this.maxMessageCount) {
      this.close('rateLimited');
    }
  }

  /** The ping detects a dead peer. The event is for clients, whose API does not expose pings. */
  private sendHeartbeat(): void {
    if (this.unansweredPingCount * this.limits.heartbeatIntervalMs >= this.limits.pongTimeoutMs) {
      this.socket.terminate();
      return;
    }
    this.unansweredPingCount++;
    this.recentMessageCount = 0;
    this.socket.ping();
    this.sendEvent({ type: 'heartbeat' });
  }
}

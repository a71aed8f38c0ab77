import pg from 'pg';
import type { Logger } from 'pino';
import { CONNECTION_TIMEOUT_MS, QUERY_TIMEOUT_MS } from '../db/database.js';
import { CHANGE_CHANNEL, type ParticipantChange } from './participant-store.js';
import { CloseError } from './protocol.js';

export interface ChangeSubscriber {
  handleChange(change: ParticipantChange): void;
  /** The LISTEN connection failed, so changes may be missed from here on. */
  handleInterruption(): void;
}

interface ListenConnection {
  client: pg.Client;
  listening: Promise<void>;
}

/** Delivers the changes of all instances by session, over one connection opened on demand. */
export class ChangeListener {
  private readonly subscribersBySessionId = new Map<string, Set<ChangeSubscriber>>();
  private connection: ListenConnection | undefined;

  constructor(
    private readonly databaseUrl: string,
    private readonly logger: Logger,
  ) {}

  /** Every change committed after this resolves reaches `subscriber`. Returns `unsubscribe`. */
  async subscribeToSession(sessionId: string, subscriber: ChangeSubscriber): Promise<() => void> {
    const connection = (this.connection ??= this.openConnection());
    await connection.listening;
    if (this.connection !== connection) {
      throw new CloseError('unavailable');
    }

    const subscribers = this.subscribersBySessionId.get(sessionId) ?? new Set();
    this.subscribersBySessionId.set(sessionId, subscribers.add(subscriber));
    return () => {
      if (subscribers.delete(subscriber) && subscribers.size === 0) {
        this.subscribersBySessionId.delete(sessionId);
      }
    };
  }

  /** Detects a connection that died silently, which LISTEN alone never notices. */
  async checkConnection(): Promise<void> {
    const { connection } = this;
    await connection?.listening;
    if (connection && connection === this.connection) {
      const { client } = connection;
      await client.query('select 1').catch((error: unknown) => this.handleFailure(client, error));
    }
  }

  async close(): Promise<void> {
    const { connection } = this;
    this.connection = undefined;
    await connection?.client.end();
  }

  private openConnection(): ListenConnection {
    const client = new pg.Client({
      connectionString: this.databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      query_timeout: QUERY_TIMEOUT_MS,
    });
    client.on('error', (error) => this.handleFailure(client, error));
    client.on('notification', ({ payload }) => this.dispatchChange(client, payload ?? ''));
    return { client, listening: this.startListening(client) };
  }

  private async startListening(client: pg.Client): Promise<void> {
    try {
      await client.connect();
      await client.query(`listen ${CHANGE_CHANNEL}`);
    } catch (error) {
      this.handleFailure(client, error);
    }
  }

  private dispatchChange(client: pg.Client, payload: string): void {
    try {
      const change: ParticipantChange = JSON.parse(payload);
      const subscribers = this.subscribersBySessionId.get(change.participant.sessionId);
      subscribers?.forEach((subscriber) => subscriber.handleChange(change));
    } catch (error) {
      this.handleFailure(client, error);
    }
  }

  private handleFailure(client: pg.Client, error: unknown): void {
    if (this.connection?.client !== client) {
      return;
    }
    this.logger.warn({ err: error }, 'LISTEN connection failed');
    void this.close();
    for (const subscribers of this.subscribersBySessionId.values()) {
      subscribers.forEach((subscriber) => subscriber.handleInterruption());
    }
  }
}

import type { WebSocket } from 'ws';
import { createDatabase } from '../db/database.js';
import { ChangeListener } from './change-listener.js';
import { releaseExpiredLeases, renewLeases } from './lease-store.js';
import { MessageSocket } from './message-socket.js';
import { CLOSE_CODES } from './protocol.js';
import {
  SessionConnection,
  type ConnectionDependencies,
  type ConnectionRequest,
} from './session-connection.js';

/**
 * Tally has its own pool, so that it never waits behind document saves, and does not wait for the
 * disk. A database crash can lose the latest values; it also closes every socket, and the operator
 * sends tally again on reconnecting.
 */
const TALLY_POOL_CONFIG = { max: 4, options: '-c synchronous_commit=off' };

interface OpenConnection {
  socket: MessageSocket;
  completion: Promise<void>;
}

/** Owns the session sockets of this instance. Connects to nothing before its first use. */
export class SessionRelay {
  private readonly dependencies: ConnectionDependencies;
  private readonly connectionsById = new Map<string, OpenConnection>();
  private isClosing = false;

  constructor(
    databaseUrl: string,
    dependencies: Omit<ConnectionDependencies, 'tallyDatabase' | 'changeListener'>,
  ) {
    this.dependencies = {
      ...dependencies,
      tallyDatabase: createDatabase(databaseUrl, dependencies.logger, TALLY_POOL_CONFIG),
      changeListener: new ChangeListener(databaseUrl, dependencies.logger),
    };
  }

  addSocket(webSocket: WebSocket, request: ConnectionRequest): void {
    if (this.isClosing) {
      webSocket.close(CLOSE_CODES.restarting, 'restarting');
      return;
    }
    const socket = new MessageSocket(webSocket, this.dependencies.socketLimits);
    const connection = new SessionConnection(this.dependencies, socket, request);
    const completion = socket.serveMessages(connection).then(() => {
      this.connectionsById.delete(connection.id);
    });
    this.connectionsById.set(connection.id, { socket, completion });
  }

  /** Keeps this instance's leases alive and releases those of dead instances. */
  async maintainConnections(): Promise<void> {
    const { changeListener, database } = this.dependencies;
    await changeListener.checkConnection();
    await renewLeases(database, [...this.connectionsById.keys()]);
    await releaseExpiredLeases(database);
  }

  async close(): Promise<void> {
    this.isClosing = true;
    const connections = [...this.connectionsById.values()];
    connections.forEach(({ socket }) => socket.close('restarting'));
    await Promise.all(connections.map(({ completion }) => completion));
    await this.dependencies.changeListener.close();
    await this.dependencies.tallyDatabase.$client.end();
  }
}

import type { OpenSocket } from '../../src/platform/socket';

export interface FakeSocket {
  url: string;
  /** What the app has sent, parsed. */
  messages: Record<string, unknown>[];
  isClosed: boolean;
  /** Completes the connection. */
  open(): void;
  receive(...events: object[]): void;
  /** Closes it from the server's side. 1006 is a network failure. */
  drop(closeCode?: number): void;
}

/** Records each WebSocket that the app opens. The test plays the server. */
export function createFakeSockets() {
  const sockets: FakeSocket[] = [];
  const openSocket: OpenSocket = (url, { onOpen, onText, onClose }) => {
    const socket: FakeSocket = {
      url,
      messages: [],
      isClosed: false,
      open: onOpen,
      receive: (...events) => events.forEach((event) => onText(JSON.stringify(event))),
      drop: (closeCode = 1006) => onClose(closeCode),
    };
    sockets.push(socket);
    return {
      send: (text) => void socket.messages.push(JSON.parse(text)),
      close: () => void (socket.isClosed = true),
    };
  };
  return { sockets, openSocket };
}

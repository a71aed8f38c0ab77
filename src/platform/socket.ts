export interface SocketListeners {
  onOpen(): void;
  onText(text: string): void;
  /** Also follows a failure to connect. */
  onClose(closeCode: number | undefined): void;
}

export interface Socket {
  /** Call it only between `onOpen` and `onClose`. */
  send(text: string): void;
  close(): void;
}

/** Opens a WebSocket. */
export type OpenSocket = (url: string, listeners: SocketListeners) => Socket;

/** Uses the standard `WebSocket`, which React Native and browsers both have. */
export const openWebSocket: OpenSocket = (url, { onOpen, onText, onClose }) => {
  const socket = new WebSocket(url);
  socket.onopen = onOpen;
  socket.onmessage = ({ data }) => onText(String(data));
  socket.onclose = ({ code }) => onClose(code);
  return socket;
};

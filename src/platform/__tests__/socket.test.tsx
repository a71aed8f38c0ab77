import { DeviceEventEmitter, NativeModules } from 'react-native';
import { openWebSocket } from '../socket';

// React Native's own WebSocket runs, over the Jest preset's mock of its native module.
// eslint-disable-next-line @react-native/no-deep-imports -- It has no top-level export.
global.WebSocket = require('react-native/Libraries/WebSocket/WebSocket').default;

function openSocket() {
  const listeners = { onOpen: jest.fn(), onText: jest.fn(), onClose: jest.fn() };
  const socket = openWebSocket('ws://server.test/socket', listeners);
  const id = NativeModules.WebSocketModule.connect.mock.lastCall[3];
  const emitEvent = (name: string, fields = {}) => DeviceEventEmitter.emit(name, { id, ...fields });
  return { ...listeners, socket, id, emitEvent };
}

it('sends text once it has opened', () => {
  const { socket, id, onOpen, emitEvent } = openSocket();
  onOpen.mockImplementation(() => socket.send('hello'));
  emitEvent('websocketOpen');
  expect(NativeModules.WebSocketModule.send).toHaveBeenCalledWith('hello', id);
});

it('reports a text message', () => {
  const { onText, emitEvent } = openSocket();
  emitEvent('websocketMessage', { type: 'text', data: '{"type":"ready"}' });
  expect(onText).toHaveBeenCalledWith('{"type":"ready"}');
});

it('reports the server’s close code', () => {
  const { onClose, emitEvent } = openSocket();
  emitEvent('websocketClosed', { code: 4001, reason: '' });
  expect(onClose).toHaveBeenCalledWith(4001);
});

it('reports a failure to connect as a close', () => {
  const { onClose, emitEvent } = openSocket();
  emitEvent('websocketFailed', { message: 'Connection refused' });
  expect(onClose).toHaveBeenCalledTimes(1);
});

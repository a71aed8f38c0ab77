import NativeMediaEngine from '../../../../specs/NativeMediaEngine';
import { createDeviceEngine } from '../device-engine';

jest.mock('react-native', () => ({
  TurboModuleRegistry: { getEnforcing: () => ({ sendCommand: jest.fn(), onEvent: jest.fn() }) },
}));

it('sends a command as JSON', () => {
  createDeviceEngine().sendCommand({ type: 'stopOutput', runId: 'run' });
  expect(NativeMediaEngine.sendCommand).toHaveBeenCalledWith('{"type":"stopOutput","runId":"run"}');
});

it('parses an event for its subscribers', () => {
  const listener = jest.fn();
  createDeviceEngine().subscribeToEvents(listener);
  const [emitEvent] = jest.mocked(NativeMediaEngine.onEvent).mock.lastCall!;
  emitEvent('{"type":"error","message":"A frame failed"}');
  expect(listener).toHaveBeenCalledWith({ type: 'error', message: 'A frame failed' });
});

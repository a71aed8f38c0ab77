import { expect, it, vi } from 'vitest';
import { buildCameraSettings } from '../../../test/socket-client.js';
import type { Participant } from '../participant-store.js';
import { SessionView } from '../session-view.js';

const camera: Participant = {
  id: 'camera',
  sessionId: 'session',
  role: 'camera',
  name: 'Phone',
  settings: buildCameraSettings(),
  status: null,
  tally: 'preview',
  connectionId: 'connection',
  version: 5,
};

function createCameraView() {
  const output = { sendEvent: vi.fn(), close: vi.fn() };
  const view = new SessionView(
    { participantId: camera.id, role: 'camera', connectionId: 'connection', token: 'token' },
    output,
  );
  const applyUpdate = (update: Partial<Participant>) =>
    view.applyChange({ participant: { ...camera, ...update }, deletionReason: null });
  return { view, output, applyUpdate };
}

it('applies a change that arrives while the snapshot is loading', () => {
  const { view, output, applyUpdate } = createCameraView();
  applyUpdate({ tally: 'program', version: 6 });
  view.applySnapshot([camera]);
  expect(output.sendEvent).toHaveBeenLastCalledWith({ type: 'tally', state: 'program' });
});

it('ignores a change that is older than the snapshot', () => {
  const { view, output, applyUpdate } = createCameraView();
  view.applySnapshot([camera]);
  applyUpdate({ tally: 'idle', connectionId: null, version: 4 });
  expect(output.sendEvent).toHaveBeenLastCalledWith({ type: 'tally', state: 'preview' });
  expect(output.close).not.toHaveBeenCalled();
});

it('closes a camera that was removed before the snapshot', () => {
  const { view, output } = createCameraView();
  view.applySnapshot([]);
  expect(output.close).toHaveBeenCalledWith('removed');
});

it('asks a camera whose lease expired to reconnect', () => {
  const { view, output, applyUpdate } = createCameraView();
  view.applySnapshot([camera]);
  applyUpdate({ connectionId: null, version: 6 });
  expect(output.close).toHaveBeenCalledWith('unavailable');
});

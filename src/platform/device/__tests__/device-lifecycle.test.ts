import { deviceLifecycle } from '../device-lifecycle';

const mockListeners = new Set<(state: string) => void>();

jest.mock('react-native', () => ({
  AppState: {
    addEventListener(_type: string, listener: (state: string) => void) {
      mockListeners.add(listener);
      return { remove: () => mockListeners.delete(listener) };
    },
  },
}));

it.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
])('reports the state %s as foreground: %s', (state, expected) => {
  const listener = jest.fn();
  deviceLifecycle.subscribeToForeground(listener);
  mockListeners.forEach((emit) => emit(state));
  expect(listener.mock.calls).toEqual([[expected]]);
});

it('reports nothing after the subscription ends', () => {
  const listener = jest.fn();
  deviceLifecycle.subscribeToForeground(listener)();
  mockListeners.forEach((emit) => emit('active'));
  expect(listener).not.toHaveBeenCalled();
});

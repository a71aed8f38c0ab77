import { deviceExternalDisplay } from '../device-external-display';

const mockListeners = new Set<(isAttached: boolean) => void>();

jest.mock('react-native', () => ({
  TurboModuleRegistry: {
    getEnforcing: () => ({
      onAttachmentChange(listener: (isAttached: boolean) => void) {
        mockListeners.add(listener);
        return { remove: () => mockListeners.delete(listener) };
      },
    }),
  },
}));

it('reports attachment changes until the subscription ends', () => {
  const listener = jest.fn();
  const unsubscribe = deviceExternalDisplay.subscribeToAttachment(listener);
  mockListeners.forEach((emit) => emit(true));
  unsubscribe();
  mockListeners.forEach((emit) => emit(false));
  expect(listener.mock.calls).toEqual([[true]]);
});

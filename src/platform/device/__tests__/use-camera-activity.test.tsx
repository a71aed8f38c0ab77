import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createObservableValue } from '../../../utils/observable-value';
import { useCameraActivity } from '../use-camera-activity';

let mockVisibilityModule: object | null;

jest.mock('../../../../specs/NativeAppVisibility', () => ({
  __esModule: true,
  get default() {
    return mockVisibilityModule;
  },
}));

describe('on Android', () => {
  const isVisible = createObservableValue(true);

  beforeEach(() => {
    isVisible.setValue(true);
    mockVisibilityModule = {
      isVisible: isVisible.getValue,
      onVisibilityChange: (listener: () => void) => ({ remove: isVisible.subscribe(listener) }),
    };
  });

  it('keeps the camera running while a system dialog pauses the activity', () => {
    AppState.currentState = 'background';
    expect(renderHook(useCameraActivity).result.current).toBe(true);
  });

  it('stops the camera when the app leaves the screen', () => {
    const { result } = renderHook(useCameraActivity);
    act(() => isVisible.setValue(false));
    expect(result.current).toBe(false);
  });
});

describe('on iOS', () => {
  beforeEach(() => {
    mockVisibilityModule = null;
  });

  it.each([
    ['active', true],
    ['inactive', true],
    ['background', false],
  ] as const)('in the state %s, returns %s', (state, expected) => {
    AppState.currentState = state;
    expect(renderHook(useCameraActivity).result.current).toBe(expected);
  });
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createNdiSource, createShow } from '../../../../test/factories';
import { createTestLayer, createTestLayout } from '../../../../test/layout-factories';
import { press, renderApp } from '../../../../test/render-app';
import { openTestShow } from '../../../../test/test-runtime';

const camera = createNdiSource();
const layout = createTestLayout([createTestLayer({ sourceId: camera.id })], { name: 'Inset' });

async function renderEditor() {
  const runtime = await openTestShow(createShow([camera], { layouts: [layout] }));
  await renderApp(runtime);
  await press('Layouts');
  await press('Edit Inset');
  fireEvent(screen.getByTestId('layer-overlay'), 'layout', {
    nativeEvent: { layout: { width: 800, height: 450 } },
  });
  return runtime;
}

async function dragFromCenter(to: { x: number; y: number }) {
  const center = { x: 400, y: 225 };
  // The library attaches the last render's callbacks in a `setImmediate`.
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(async () =>
    fireGestureHandler(getByGestureTestId('layer-drag'), [
      { state: State.BEGAN, ...center },
      { state: State.ACTIVE, ...center },
      { state: State.ACTIVE, ...to },
      { state: State.END, ...to },
    ]),
  );
}

it('pans a 4:3 camera to its top edge in crop mode', async () => {
  const { platform, stores } = await renderEditor();
  const info = { width: 640, height: 480, frameRate: 30 };
  act(() =>
    platform.engine.emitEvent({ type: 'liveStatus', sourceId: camera.id, status: 'live', info }),
  );
  await press('Crop', 'switch');

  await dragFromCenter({ x: 400, y: 450 });

  expect(stores.layoutEditor.getState().draft?.layers[0]).toMatchObject({ cropT: 0, cropB: 0.25 });
});

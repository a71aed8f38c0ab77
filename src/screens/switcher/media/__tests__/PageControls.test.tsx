import { act, screen } from '@testing-library/react-native';
import { createColorSource, createShow } from '../../../../../test/factories';
import { createWebSource } from '../../../../../test/graphics-factories';
import { activate, press, renderApp } from '../../../../../test/render-app';
import { openTestShow } from '../../../../../test/test-runtime';

beforeEach(() => jest.useFakeTimers());

/** Opens the Media panel with a web page on Preview. */
async function renderPagePanel(callbackName: 'onLoad' | 'onFail' = 'onLoad') {
  const page = createWebSource();
  const runtime = await openTestShow(createShow([createColorSource(), page]));
  await renderApp(runtime);
  const { webPages, keyboard } = runtime.platform;
  act(() => webPages.mountedPages.get(page.id)![callbackName]());
  act(() => jest.advanceTimersByTime(1000));
  await press('Media', 'tab');
  return { pressedKeys: webPages.pressedKeys, pressKey: keyboard.pressKey };
}

it('steps the page on Preview with its buttons', async () => {
  const { pressedKeys } = await renderPagePanel();
  activate('Next slide');
  activate('Previous slide');
  expect(pressedKeys).toEqual(['ArrowRight', 'ArrowLeft']);
});

it('steps the page once while an arrow key is held', async () => {
  const { pressedKeys, pressKey } = await renderPagePanel();
  pressKey('Right');
  pressKey('Right', { isRepeat: true });
  expect(pressedKeys).toEqual(['ArrowRight']);
});

it('leaves the page alone after it is taken to Program', async () => {
  const { pressedKeys, pressKey } = await renderPagePanel();
  activate('CUT');
  act(() => pressKey('Right'));
  expect(pressedKeys).toEqual([]);
});

it('says how to control the page on Program', async () => {
  await renderPagePanel();
  activate('CUT');
  expect(screen.getByText(/^“Slides” is on air.*choose Program/)).toBeOnTheScreen();
});

it('steps the page on Program once that bus is chosen', async () => {
  const { pressedKeys } = await renderPagePanel();
  activate('CUT');
  await press('Program', 'radio');
  activate('Next slide');
  expect(pressedKeys).toEqual(['ArrowRight']);
});

it('offers no steps for a page that failed to load', async () => {
  await renderPagePanel('onFail');
  expect(screen.queryByRole('button', { name: 'Next slide' })).toBeNull();
});

it('opens the page’s screen', async () => {
  await renderPagePanel();
  await press('Control page');
  expect(screen.getByRole('heading', { name: 'Slides' })).toBeOnTheScreen();
});

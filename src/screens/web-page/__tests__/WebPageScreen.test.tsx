import { act, screen } from '@testing-library/react-native';
import { createShow } from '../../../../test/factories';
import { createWebSource } from '../../../../test/graphics-factories';
import { press, renderApp, typeText } from '../../../../test/render-app';
import { openTestShow } from '../../../../test/test-runtime';

async function renderWebShow() {
  const source = createWebSource();
  const runtime = await openTestShow(createShow([source]));
  await renderApp(runtime);
  await press('Sources');
  const { webPages } = runtime.platform;
  const getPage = () => webPages.mountedPages.get(source.id)!;

  function report(...callbackNames: ('onLoad' | 'onFail')[]) {
    callbackNames.forEach((name) => act(() => getPage()[name]()));
    act(() => jest.advanceTimersByTime(1000));
  }
  return { ...runtime, source, webPages, getPage, report };
}

it('captures a page only once it has loaded', async () => {
  const { getPage, report } = await renderWebShow();
  expect(getPage().isCapturing).toBe(false);
  report('onLoad');
  expect(getPage().isCapturing).toBe(true);
});

it.each([
  ['onLoad', 'onFail'],
  ['onFail', 'onLoad'],
] as const)('never captures an error page that reports %s and then %s', async (first, second) => {
  const { getPage, report } = await renderWebShow();
  report(first, second);
  expect(getPage().isCapturing).toBe(false);
  expect(screen.getAllByText('Can’t load page')).not.toHaveLength(0);
});

it('loads a failed page again on Reload', async () => {
  const { getPage, report } = await renderWebShow();
  report('onFail');
  await press('More for Slides');
  await press('Reload');
  report('onLoad');
  expect(getPage().isCapturing).toBe(true);
});

it('keeps a page loaded across screens', async () => {
  const { webPages, source } = await renderWebShow();
  await press('Back to Switcher');
  await press('Settings');
  expect(webPages.loadedUrls).toEqual([source.url]);
});

it('unloads a page when its show closes', async () => {
  const { webPages, services } = await renderWebShow();
  await act(services.show.closeShow);
  expect(webPages.mountedPages.size).toBe(0);
});

it('advances a presentation with Next', async () => {
  const { webPages, report } = await renderWebShow();
  report('onLoad');
  await press('More for Slides');
  await press('Control page');
  await press('Next');
  expect(webPages.pressedKeys).toEqual(['ArrowRight']);
});

it('refuses an address with a password', async () => {
  const { getDocument } = await renderWebShow();
  await press('Add source');
  await press('Web page');
  typeText('Web address', 'https://user:secret@slides.example');
  await press('Add');
  expect(screen.getByRole('alert')).toHaveTextContent(/^Remove the password/);
  expect(getDocument().sources).toHaveLength(1);
});

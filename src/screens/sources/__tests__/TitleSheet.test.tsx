import { screen } from '@testing-library/react-native';
import { createColorSource, createShow } from '../../../../test/factories';
import { createTitleSource } from '../../../../test/graphics-factories';
import { press, renderApp, typeText } from '../../../../test/render-app';
import { openTestShow } from '../../../../test/test-runtime';

async function renderTitleSheet(name = 'Opening talk') {
  const title = { ...createTitleSource(), name };
  const runtime = await openTestShow(createShow([title, createColorSource()]));
  await renderApp(runtime);
  await press('Sources');
  await press(`More for ${name}`);
  await press('Edit');
  return { ...runtime, title, getTitle: () => runtime.getDocument().sources[0] };
}

it('changes nothing on air before Save', async () => {
  const { getTitle, title } = await renderTitleSheet();
  typeText('Main text', 'Questions');
  expect(screen.getByText(/This title is on air/)).toBeOnTheScreen();
  expect(getTitle()).toEqual(title);
});

it('names a title after its new main text', async () => {
  const { getTitle } = await renderTitleSheet();
  typeText('Main text', ' Questions ');
  await press('Save');
  expect(getTitle()).toMatchObject({ name: 'Questions', content: { heading: 'Questions' } });
});

it('keeps a name that the operator chose', async () => {
  const { getTitle } = await renderTitleSheet('Speaker');
  typeText('Main text', 'Questions');
  await press('Save');
  expect(getTitle().name).toBe('Speaker');
});

it.each([
  [' ', 'Type the main text.'],
  ['a'.repeat(121), 'Use 120 characters or fewer.'],
])('refuses invalid main text %#', async (text, expectedMessage) => {
  const { getTitle, title } = await renderTitleSheet();
  typeText('Main text', text);
  await press('Save');
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(getTitle()).toEqual(title);
});

it('does not cut on Space while a sheet is open', async () => {
  const { platform, getDocument, title } = await renderTitleSheet();
  platform.keyboard.pressKey('Space');
  expect(getDocument().programSourceId).toBe(title.id);
});

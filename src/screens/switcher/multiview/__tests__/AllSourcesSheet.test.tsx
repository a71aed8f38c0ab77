import { screen } from '@testing-library/react-native';
import { createColorSource, createShow } from '../../../../../test/factories';
import { press, renderApp } from '../../../../../test/render-app';
import { openTestShow } from '../../../../../test/test-runtime';

it('offers to add a source while every tile is filled', async () => {
  const sources = Array.from({ length: 4 }, () => createColorSource());
  await renderApp(await openTestShow(createShow(sources)));
  await press('All sources');
  await press('Add source');
  expect(screen.getByRole('heading', { name: 'Add source' })).toBeOnTheScreen();
});
